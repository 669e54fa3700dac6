import type { ReactNode } from 'react';
import { overflowRange } from '@/counting/domain/overflow';
import type { Tally, TextRange } from '@/counting/types';
import { useTargetCaption } from '../hooks/useTargetCaption';
import { Gauge } from './Gauge';
import { Reading } from './Reading';

interface Props {
  tally: Tally;
  /** Given the text past the limit when "+n over" is pressed. */
  onSelect: (range: TextRange) => void;
}

export function TargetBar({ tally, onSelect }: Props): ReactNode {
  const caption = useTargetCaption(tally);
  const { progress } = tally;
  if (!progress) return null;

  const selectOverflow = (): void => {
    const range = overflowRange(tally);
    if (range) onSelect(range);
  };
  return (
    <Gauge name="target" progress={progress} onPressOver={selectOverflow}>
      <Reading value={progress} caption={caption} testID="target-count" />
    </Gauge>
  );
}
