import type { ComponentProps, ReactNode } from 'react';
import { InkText } from '@/components/InkText';
import type { MarkedText } from '../types';

interface Props extends ComponentProps<typeof InkText> {
  content: MarkedText;
}

export function MarkedLine({
  content: { text, marks },
  ...look
}: Props): ReactNode {
  return (
    <InkText {...look}>
      {marks.flatMap(({ start, end }, index) => [
        text.slice(marks[index - 1]?.end, start),
        <InkText
          key={start}
          testID="search-match"
          variant={look.variant}
          className="bg-highlight"
        >
          {text.slice(start, end)}
        </InkText>,
      ])}
      {text.slice(marks[marks.length - 1]?.end)}
    </InkText>
  );
}
