import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InkText } from '@/components/InkText';
import { countText } from '@/counting/domain/countText';
import { measure } from '@/counting/domain/measure';
import { sectionAt } from '@/counting/domain/sections';
import { useTargetWords } from '@/targets/hooks/useTargetWords';
import type { DraftText } from '../domain/DraftText';

export function SelectionCount({ text }: { text: DraftText }): ReactNode {
  const { t } = useTranslation();
  const { amount } = useTargetWords();
  const state = useStore(text.state, (all) =>
    all.selection.end > all.selection.start ? all : null,
  );
  if (!state) return null;

  const { tally, selection } = state;
  const section = sectionAt(tally.sections, selection.start);
  const { rule } = section && selection.end <= section.end ? section : tally;
  const selected = tally.text.slice(selection.start, selection.end);
  const counts = countText(selected);
  const amounts = [amount(measure(selected, rule, counts), rule.unit)];
  if (rule.unit !== 'words') amounts.push(amount(counts.words, 'words'));
  return (
    <InkText
      testID="selection-count"
      variant="smallStrong"
      tone="accent"
      className="border-t border-line bg-accent-tint px-4 py-0.5 text-center"
    >
      {t('editor.selected', { amounts: amounts.join(' · ') })}
    </InkText>
  );
}
