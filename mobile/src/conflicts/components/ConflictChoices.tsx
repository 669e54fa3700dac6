import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { ConflictChoice } from '@/notes/types';

interface Props {
  hasOriginal: boolean;
  /** The choice that is being stored. */
  busy: ConflictChoice | null;
  onChoose: (keep: ConflictChoice) => unknown;
}

export function ConflictChoices({
  hasOriginal,
  busy,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {hasOriginal && (
        <View className="flex-row flex-wrap gap-2">
          {(['original', 'copy'] as const).map((keep) => (
            <Button
              key={keep}
              compact
              kind="secondary"
              label={t(`conflicts.keep.${keep}`)}
              busy={busy === keep}
              disabled={busy !== null}
              onPress={() => onChoose(keep)}
              className="grow basis-28"
            />
          ))}
        </View>
      )}
      <Button
        label={t(hasOriginal ? 'conflicts.keep.both' : 'conflicts.keepAsNote')}
        busy={busy === 'both'}
        disabled={busy !== null}
        onPress={() => onChoose('both')}
      />
    </>
  );
}
