import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { useCopy } from '@/components/useCopy';
import { useDates } from '@/i18n/useDates';
import { useHistory } from '../hooks/useHistory';
import { useLoaded } from '../hooks/useLoaded';
import type { Version } from '../types';
import { Comparison } from './Comparison';
import { WhenLoaded } from './WhenLoaded';

const VIEWS = ['differences', 'text'] as const;

interface Props {
  version: Version;
  currentText: string;
  onRestore: (text: string) => void;
  onClose: () => void;
}

/** One version, marked up with what restoring it would change. */
export function VersionSheet({
  version,
  currentText,
  onRestore,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const history = useHistory();
  const copy = useCopy();
  const [view, setView] = useState<(typeof VIEWS)[number]>('differences');
  const loaded = useLoaded(
    useCallback(() => history.textOf(version), [history, version]),
  );

  const footer = loaded.phase === 'ready' && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        kind="secondary"
        icon="copy-outline"
        label={t('common.copy')}
        onPress={() => copy(loaded.value)}
        className="grow basis-28"
      />
      <Button
        label={t('history.restore')}
        disabled={loaded.value === currentText}
        onPress={() => onRestore(loaded.value)}
        className="grow basis-28"
      />
    </View>
  );

  return (
    <Sheet title={dayAndTime(version.keptAt)} onClose={onClose} footer={footer}>
      <WhenLoaded loaded={loaded} failure={t('history.readFailed')}>
        {(text) => (
          <>
            {text === currentText ? (
              <Notice message={t('history.sameAsCurrent')} />
            ) : (
              <Segments
                label={t('history.show')}
                choices={VIEWS.map((value) => ({
                  value,
                  label: t(`history.views.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            )}
            <Comparison
              key={view}
              before={view === 'differences' ? currentText : text}
              after={text}
              names={{
                added: t('history.onlyInVersion'),
                removed: t('history.onlyInCurrent'),
              }}
            />
          </>
        )}
      </WhenLoaded>
    </Sheet>
  );
}
