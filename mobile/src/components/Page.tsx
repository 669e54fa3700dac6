import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/design-system/tokens/metrics';
import { TopBar } from './TopBar';

interface Props {
  title: string;
  subtitle?: string;
  onBack: () => unknown;
  children: ReactNode;
}

/** A screen of one scrolling column, clear of the keyboard and the home bar. */
export function Page({ children, ...bar }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <TopBar {...bar} />
      <KeyboardAwareScrollView
        bottomOffset={sizes.row}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <View className="w-full max-w-column gap-5 self-center p-4">
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
