import type { ReactNode } from 'react';
import { sectionOverflowRange } from '@/counting/domain/overflow';
import type { Section, TextRange } from '@/counting/types';
import { Gauge } from './Gauge';

interface Props {
  /** The whole note. */
  text: string;
  section: Section | null;
  name: string;
  onSelect: (range: TextRange) => void;
  children: ReactNode;
}

/** An answer's reading, against its limit if it has one. */
export function SectionGauge({
  text,
  section,
  name,
  onSelect,
  children,
}: Props): ReactNode {
  const selectOverflow = (): void => {
    const range = section && sectionOverflowRange(text, section);
    if (range) onSelect(range);
  };
  return (
    <Gauge
      name={name}
      progress={section?.progress ?? null}
      onPressOver={selectOverflow}
    >
      {children}
    </Gauge>
  );
}
