import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ProgressBar';
import type { Progress } from '@/counting/types';
import { minimumMark, STATUS_TONES } from '../domain/gauge';

interface Props {
  progress: Progress;
  thick?: boolean;
  testID?: string;
}

/** Progress as a bar alone: thin, as a list row shows it, unless `thick`. */
export function TargetLine({ progress, thick, testID }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('targets.progress')}
      fraction={progress.fraction}
      tone={STATUS_TONES[progress.status]}
      mark={minimumMark(progress)}
      thin={!thick}
      testID={testID}
    />
  );
}
