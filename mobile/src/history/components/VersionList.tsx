import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { countText } from '@/counting/domain/countText';
import { useDates } from '@/i18n/useDates';
import { isRoutine } from '../domain/thinning';
import { useDefaultCountUnit } from '@/preferences/hooks/useDefaultCountUnit';
import type { Version, VersionReason } from '../types';
import { VersionRow } from './VersionRow';

const ICONS: Record<VersionReason, IconName> = {
  left: 'bookmark-outline',
  writing: 'time-outline',
  removal: 'cut-outline',
  cleanUp: 'sparkles-outline',
  pull: 'cloud-download-outline',
  restore: 'arrow-undo-outline',
  resolve: 'git-compare-outline',
};
const PAGE_ROWS = 40;

interface Props {
  /** Newest first. */
  versions: readonly Version[];
  currentText: string;
  onChoose: (version: Version) => void;
}

export function VersionList({
  versions,
  currentText,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const unit = useDefaultCountUnit();
  const current = useMemo(() => countText(currentText), [currentText]);
  const [rows, setRows] = useState(PAGE_ROWS);

  if (versions.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('history.empty')}
        hint={t('history.when')}
      />
    );
  }
  return (
    <RowGroup footnote={t('history.when')}>
      <VersionRow
        icon="create-outline"
        tone="good"
        title={t('history.current')}
        detail={t('history.inEditor')}
        count={current[unit]}
        previousCount={versions[0][unit]}
      />
      {versions.slice(0, rows).map((version, index) => (
        <VersionRow
          key={version.name}
          icon={ICONS[version.reason]}
          tone={isRoutine(version.reason) ? 'muted' : 'accent'}
          title={dayAndTime(version.keptAt)}
          detail={t(`history.reasons.${version.reason}`)}
          count={version[unit]}
          previousCount={versions.at(index + 1)?.[unit]}
          onPress={() => onChoose(version)}
        />
      ))}
      {versions.length > rows && (
        <Row
          label={t('history.older')}
          onPress={() => setRows(rows + PAGE_ROWS)}
        />
      )}
    </RowGroup>
  );
}
