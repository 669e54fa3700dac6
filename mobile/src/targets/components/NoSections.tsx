import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { InkText } from '@/components/InkText';

/** Teaches the heading that opens a question. */
export function NoSections(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View className="-m-5">
        <EmptyState
          icon="list-outline"
          title={t('targets.noQuestions')}
          hint={t('targets.noQuestionsHint')}
        />
      </View>
      <View className="rounded-lg border border-line bg-inset px-3.5 py-2.5">
        <InkText variant="smallStrong">{t('targets.example')}</InkText>
        <InkText variant="small" tone="muted">
          {t('targets.exampleAnswer')}
        </InkText>
      </View>
    </View>
  );
}
