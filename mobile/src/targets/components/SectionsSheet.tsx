import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Tally, TextRange } from '@/counting/types';
import { NoSections } from './NoSections';
import { QuestionSheet } from './QuestionSheet';
import { AnswerCard } from './AnswerCard';
import { SectionsTotal } from './SectionsTotal';

interface Props {
  tally: Tally;
  /** Given the end of an answer to go to, or the text past a limit. */
  onSelect: (range: TextRange) => void;
  onAddHeadings: (lines: string[]) => void;
  onClose: () => void;
}

export function SectionsSheet({
  tally,
  onSelect,
  onAddHeadings,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const { text, sections } = tally;

  const select = (range: TextRange): void => {
    onClose();
    onSelect(range);
  };
  const add = (line: string): void => {
    onClose();
    onAddHeadings([line]);
  };

  if (isAdding)
    return (
      <QuestionSheet
        sections={sections}
        onAdd={add}
        onClose={() => setAdding(false)}
      />
    );
  return (
    <Sheet
      title={t('targets.questions')}
      scrolls={false}
      onClose={onClose}
      footer={
        <>
          {sections.length > 0 && (
            <SectionsTotal tally={tally} onSelect={select} />
          )}
          <Button
            icon="add"
            label={t('targets.addQuestion')}
            onPress={() => setAdding(true)}
          />
        </>
      }
    >
      <FlatList
        data={sections}
        keyExtractor={({ headingStart }) => String(headingStart)}
        renderItem={({ item, index }) => (
          <AnswerCard
            text={text}
            section={item}
            index={index}
            onSelect={select}
          />
        )}
        ListEmptyComponent={NoSections}
        windowSize={5}
        tabIndex={0}
        contentContainerClassName="gap-2.5 px-5 pb-5 pt-1"
      />
    </Sheet>
  );
}
