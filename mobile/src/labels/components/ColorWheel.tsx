import type { HsvColor } from 'colord';
import type { ReactNode } from 'react';
import { pointOfShade, shadeAtPoint } from '../domain/wheel';
import { DragArea } from './DragArea';
import { HueDisc } from './HueDisc';

interface Props {
  hsv: HsvColor;
  hex: string;
  onChange: (change: Partial<HsvColor>, settled: boolean) => void;
}

const SIZE = 196;

export function ColorWheel({ hsv, hex, onChange }: Props): ReactNode {
  return (
    <DragArea
      testID="color-wheel"
      width={SIZE}
      height={SIZE}
      thumb={pointOfShade(hsv)}
      thumbColor={hex}
      onDrag={(point, settled) => onChange(shadeAtPoint(point), settled)}
    >
      <HueDisc size={SIZE} />
    </DragArea>
  );
}
