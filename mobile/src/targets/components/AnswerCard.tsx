import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { InkText } from '@/components/InkText';
import { useCopy } from '@/components/useCopy';
import { sectionText } from '@/counting/domain/sections';
import type { Section, TextRange } from '@/counting/types';
import { useTargetWords } from '../hooks/useTargetWords';
import { Reading } from './Reading';
import { SectionGauge } from './SectionGauge';

interface Props {
  /** The whole note. */
  text: string;
  section: Section;
  index: number;
  onSelect: (range: TextRange) => void;
}

export function AnswerCard({
  text,
  section,
  index,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const copy = useCopy();
  const title = words.title(section, index);
  return (
    <View
      className="rounded-card border border-line bg-page px-3.5 pb-2.5 pt-1"
      testID="answer"
    >
      <View className="flex-row items-center gap-1 border-b border-line pb-1">
        <Pressable
          role="button"
          aria-label={t('targets.goTo', { title })}
          onPress={() => onSelect({ start: section.end, end: section.end })}
          className="min-h-touch min-w-0 flex-1 flex-row items-center gap-1 py-1 active:opacity-60"
        >
          <InkText variant="heading" numberOfLines={2} className="shrink">
            {title}
          </InkText>
          <Icon name="chevron-forward" tone="muted" size={16} />
        </Pressable>
        <Button
          compact
          kind="quiet"
          icon="copy-outline"
          label={t('common.copy')}
          spokenLabel={t('targets.copyAnswer', { title })}
          disabled={section.start === section.end}
          onPress={() => copy(sectionText(text, section))}
          className="-mr-3"
        />
      </View>
      <SectionGauge
        name="answer"
        text={text}
        section={section}
        onSelect={onSelect}
      >
        <Reading
          value={section.progress ?? section.count}
          caption={words.unit(section.rule)}
          testID="answer-count"
        />
      </SectionGauge>
    </View>
  );
}
