import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/design-system/hooks/useTheme';
import { TEXT_INPUT_STYLE } from '@/design-system/tokens/typography';

interface Props {
  ref: Ref<TextInput>;
  isEmpty: boolean;
  onChange: (query: string) => void;
  onClear: () => void;
  onFocus: () => void;
  onOpenFilters: () => void;
}

/** Uncontrolled, since a `value` breaks Korean composition on iOS. */
export function SearchField({
  ref,
  isEmpty,
  onChange,
  onClear,
  onFocus,
  onOpenFilters,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="mx-4 flex-row items-center rounded-lg border border-line-field bg-inset pl-3">
      <Icon name="search-outline" size={18} />
      <TextInput
        ref={ref}
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChange}
        onFocus={onFocus}
        className="min-h-touch min-w-0 flex-1 px-2 py-0 font-sans text-heading text-ink outline-none"
        style={TEXT_INPUT_STYLE}
      />
      {!isEmpty && (
        <IconButton
          icon="close-circle"
          size={18}
          tone="muted"
          label={t('library.clearSearch')}
          onPress={onClear}
        />
      )}
      <IconButton
        icon="options-outline"
        size={20}
        label={t('library.filters')}
        onPress={onOpenFilters}
      />
    </View>
  );
}
