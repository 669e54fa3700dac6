import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { InkText } from '@/components/InkText';
import { Row } from '@/components/Row';
import type { Choice } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import type { Tint } from '@/components/tints';
import { useTheme } from '@/design-system/hooks/useTheme';
import { sizes } from '@/design-system/tokens/metrics';
import { typefaces, typeScale } from '@/design-system/tokens/typography';

interface Props<T> {
  label: string;
  hint?: string;
  icon: IconName;
  tint?: Tint;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => unknown;
}

/** A row that opens the system's picker in a sheet. */
export function PickerRow<T extends string | number>({
  label,
  hint,
  icon,
  tint,
  choices,
  value,
  onChange,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const look = {
    color: colors.ink,
    backgroundColor: colors.inset,
    fontFamily: typefaces.sans,
    fontSize: typeScale.heading[0],
  };

  return (
    <>
      <Row
        chevron
        label={label}
        icon={icon}
        tint={tint}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={close}>
          {hint ? (
            <InkText variant="small" tone="soft">
              {hint}
            </InkText>
          ) : null}
          <View className="overflow-hidden rounded-lg border border-line-field bg-inset px-2">
            <Picker
              accessibilityLabel={label}
              mode="dropdown"
              dropdownIconColor={colors.soft}
              selectedValue={value}
              onValueChange={(_, index) => void onChange(choices[index].value)}
              style={[look, { minHeight: sizes.button, borderWidth: 0 }]}
              itemStyle={look}
            >
              {choices.map((choice) => (
                <Picker.Item
                  key={choice.value}
                  {...choice}
                  color={colors.ink}
                  style={look}
                />
              ))}
            </Picker>
          </View>
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
