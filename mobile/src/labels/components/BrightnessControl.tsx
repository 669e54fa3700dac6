import { colord, type HsvColor } from 'colord';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { InkText } from '@/components/InkText';
import { Stepper } from '@/components/Stepper';
import { sizes } from '@/design-system/tokens/metrics';
import { DragArea } from './DragArea';

interface Props {
  hsv: HsvColor;
  hex: string;
  onChange: (change: Partial<HsvColor>, settled: boolean) => void;
}

const WIDTH = 248;
const TRACK = 14;

export function BrightnessControl({ hsv, hex, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('labels.palette.brightness');
  const percent = Math.round(hsv.v);
  return (
    <View style={{ width: WIDTH }}>
      <DragArea
        testID="brightness-bar"
        width={WIDTH}
        height={sizes.touch}
        thumb={{ x: hsv.v / 100, y: 0.5 }}
        thumbColor={hex}
        onDrag={({ x }, settled) =>
          onChange({ v: Math.min(1, Math.max(0, x)) * 100 }, settled)
        }
      >
        <Svg width={WIDTH} height={TRACK}>
          <Defs>
            <LinearGradient id="brightness">
              <Stop offset={0} stopColor="black" />
              <Stop offset={1} stopColor={colord({ ...hsv, v: 100 }).toHex()} />
            </LinearGradient>
          </Defs>
          <Rect
            width={WIDTH}
            height={TRACK}
            rx={TRACK / 2}
            fill="url(#brightness)"
          />
        </Svg>
      </DragArea>
      <View className="flex-row flex-wrap items-center justify-between">
        <InkText variant="small" tone="soft">
          {label}
        </InkText>
        <Stepper
          label={label}
          value={percent}
          shown={`${percent}%`}
          min={0}
          max={100}
          step={5}
          onChange={(v) => onChange({ v }, true)}
        />
      </View>
    </View>
  );
}
