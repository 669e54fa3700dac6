import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { InkText } from './InkText';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-xl border border-line bg-inset">
        <Icon name={icon} tone="accent" size={28} />
      </View>
      <InkText variant="banner" className="text-center">
        {title}
      </InkText>
      <InkText
        variant="small"
        tone="muted"
        className="max-w-dialog text-center"
      >
        {hint}
      </InkText>
      {children}
    </View>
  );
}
