import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { sectionAt } from '@/counting/domain/sections';
import type { Tally, TextRange } from '@/counting/types';
import { useTargetWords } from '../hooks/useTargetWords';
import { Reading } from './Reading';
import { SectionGauge } from './SectionGauge';

interface Props {
  tally: Tally;
  caret: number;
  /** Opens the list of questions. */
  onOpen: () => void;
  /** Given the text past the answer's limit when "+n over" is pressed. */
  onSelect: (range: TextRange) => void;
}

const LIST_ICON = <Icon name="list-outline" tone="accent" size={18} />;

/** The caret's answer against its limit; above the first question, the answers' total. */
export function SectionBar({
  tally: { text, sections, sectionsTotal },
  caret,
  onOpen,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  if (sections.length === 0) return null;

  const section = sectionAt(sections, caret);
  return (
    <SectionGauge
      name="section"
      text={text}
      section={section}
      onSelect={onSelect}
    >
      <Pressable
        role="button"
        accessibilityHint={t('targets.openQuestions')}
        onPress={onOpen}
        className="min-h-touch min-w-0 shrink grow flex-row items-center gap-2 active:opacity-60"
        testID="section-bar"
      >
        {LIST_ICON}
        <Reading
          value={section ? (section.progress ?? section.count) : sectionsTotal}
          caption={
            section
              ? words.title(section, sections.indexOf(section))
              : t('targets.total', { count: sections.length })
          }
          testID="section-count"
        />
      </Pressable>
    </SectionGauge>
  );
}
