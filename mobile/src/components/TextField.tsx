import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/design-system/hooks/useTheme';
import { TEXT_INPUT_STYLE } from '@/design-system/tokens/typography';
import { InkText } from './InkText';

// `value` and `maxLength` break Korean composition on iOS. Use `defaultValue`,
// and a new `key` to replace the text.
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  error?: string;
  hint?: string;
  /** Sits beside the input: a button or a unit. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  className,
  ...input
}: Props): ReactNode {
  const { colors } = useTheme();
  const remark = error ?? hint;
  return (
    <View className={clsx('gap-1', className)}>
      <InkText variant="small" tone="soft" aria-hidden>
        {label}
      </InkText>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          accessibilityHint={remark}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          textAlignVertical="center"
          className={clsx(
            'min-h-12 min-w-0 flex-1 rounded-lg border bg-inset px-3.5 py-2 font-sans text-heading text-ink',
            error ? 'border-danger' : 'border-line-field',
          )}
          style={TEXT_INPUT_STYLE}
          {...input}
        />
        {trailing}
      </View>
      {remark ? (
        <InkText
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {remark}
        </InkText>
      ) : null}
    </View>
  );
}
