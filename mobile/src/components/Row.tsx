import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { InkText } from './InkText';
import { tints, type Tint } from './tints';

interface Props {
  label: string;
  detail?: string;
  /** The current choice, shown at the right. */
  value?: string;
  icon?: IconName;
  tint?: Tint;
  /** In place of the icon's tile. */
  leading?: ReactNode;
  onPress?: () => unknown;
  /** Shows that the row leads on to a screen or sheet. */
  chevron?: boolean;
  /** Makes the row one choice of several. */
  checked?: boolean;
  disabled?: boolean;
  /** Controls at the right, which drop below the label when room is short. */
  children?: ReactNode;
}

const MAIN = 'min-h-row shrink grow basis-28 flex-row items-center gap-3 py-2';

export function Row({
  label,
  detail,
  value,
  icon,
  tint = 'accent',
  leading,
  onPress,
  chevron,
  checked,
  disabled,
  children,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      {icon && (
        <View
          className={clsx(
            'h-tile w-tile items-center justify-center rounded-md',
            tints[tint],
          )}
        >
          <Icon name={icon} tone={tint} size={18} />
        </View>
      )}
      <View className="min-w-0 flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <InkText>{label}</InkText>
          {detail ? (
            <InkText variant="caption" tone="muted">
              {detail}
            </InkText>
          ) : null}
        </View>
        {value ? (
          <InkText variant="small" tone="soft">
            {value}
          </InkText>
        ) : null}
      </View>
      {checked && <Icon name="checkmark" tone="good" />}
      {chevron && <Icon name="chevron-forward" tone="muted" size={16} />}
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 border-t border-line px-3.5">
      {onPress ? (
        <Pressable
          role={checked === undefined ? 'button' : 'radio'}
          aria-label={[label, value, detail].filter(Boolean).join(', ')}
          aria-checked={checked}
          disabled={disabled}
          onPress={() => void onPress()}
          className={clsx(MAIN, 'active:opacity-60', disabled && 'opacity-40')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={MAIN}>{content}</View>
      )}
      {children ? (
        <View className="max-w-full flex-row items-center py-1.5">
          {children}
        </View>
      ) : null}
    </View>
  );
}
