import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../Button';
import { InkText } from '../InkText';
import { Overlay } from '../overlay/Overlay';
import { useQuestions } from './ask';

export function Dialog(): ReactNode {
  const { t } = useTranslation();
  const question = useQuestions((all) => all.at(0));
  if (!question) return null;

  const { title, message, answers, dismissLabel } = question;
  const dismiss = (): void => question.settle(null);
  return (
    <Overlay
      label={title}
      role="alertdialog"
      align="center"
      onDismiss={dismiss}
    >
      <View className="my-8 w-11/12 max-w-dialog shrink rounded-xl border border-line bg-card">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <View className="gap-2 pb-2">
            <InkText role="heading" variant="title" className="text-center">
              {title}
            </InkText>
            {message ? (
              <InkText variant="small" tone="soft" className="text-center">
                {message}
              </InkText>
            ) : null}
          </View>
          {answers.map(({ value, label, kind }) => (
            <Button
              key={value}
              label={label}
              kind={kind}
              onPress={() => question.settle(value)}
            />
          ))}
          <Button
            kind="secondary"
            label={dismissLabel ?? t('common.cancel')}
            onPress={dismiss}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
