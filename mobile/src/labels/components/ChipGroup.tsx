import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { InkText } from '@/components/InkText';

interface Props {
  title: string;
  /** Chips. With none, the group is left out. */
  children: ReactElement[];
}

const AT_FIRST = 30;

export function ChipGroup({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (children.length === 0) return null;

  const shown = showsAll ? children : children.slice(0, AT_FIRST);
  return (
    <View className="gap-0.5">
      <InkText role="heading" variant="overline" tone="muted">
        {title}
      </InkText>
      <View className="flex-row flex-wrap gap-x-2">
        {shown}
        {shown.length < children.length && (
          <Button
            compact
            kind="quiet"
            label={t('labels.showAll', { n: children.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
    </View>
  );
}
