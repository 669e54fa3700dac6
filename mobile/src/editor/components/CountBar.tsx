import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { InkText } from '@/components/InkText';
import type { DraftText } from '../domain/DraftText';
import { LiveCount } from './LiveCount';

const SHOWN = ['charsWithSpaces', 'charsNoSpaces', 'words', 'lines'] as const;

export function CountBar({ text }: { text: DraftText }): ReactNode {
  const { t } = useTranslation();
  const defaultUnit = useStore(text.state, ({ tally }) => tally.defaultUnit);
  return (
    <View className="flex-1 flex-row py-1.5">
      {SHOWN.map((name) => {
        const isDefaultUnit = name === defaultUnit;
        return (
          <View key={name} accessible className="min-w-0 flex-1 items-center">
            <InkText
              testID={`count-${name}`}
              variant={isDefaultUnit ? 'figureStrong' : 'figure'}
              tone={isDefaultUnit ? 'ink' : 'soft'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              <LiveCount text={text} countName={name} />
            </InkText>
            <InkText
              variant={isDefaultUnit ? 'captionStrong' : 'caption'}
              tone={isDefaultUnit ? 'ink' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`editor.counts.${name}`)}
            </InkText>
          </View>
        );
      })}
    </View>
  );
}
