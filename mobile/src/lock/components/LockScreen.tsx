import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { InkText } from '@/components/InkText';
import { LogoTile } from '@/components/LogoTile';
import type { AppLock } from '../domain/AppLock';

export function LockScreen({ lock }: { lock: AppLock }): ReactNode {
  const { t } = useTranslation();
  const refused = useStore(lock.state, (state) => state.refused);

  // Neither keys nor Android's back button may reach the screens beneath.
  useEffect(() => {
    Keyboard.dismiss();
    const watches: { remove(): void }[] = [
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
    ];
    if (Platform.OS === 'android') {
      watches.push(
        BackHandler.addEventListener('hardwareBackPress', () => true),
      );
    }
    return () => watches.forEach((watch) => watch.remove());
  }, []);

  return (
    <View className="absolute inset-0 bg-page">
      <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-16">
        <View className="w-full max-w-dialog gap-2">
          <LogoTile />
          <InkText
            role="heading"
            variant="headline"
            className="mt-3 text-center"
          >
            {t('lock.locked')}
          </InkText>
          <InkText
            aria-live="polite"
            variant="small"
            tone="muted"
            className="mb-4 text-center"
          >
            {t(refused ? 'lock.refused' : 'lock.hint')}
          </InkText>
          <Button
            icon="lock-open-outline"
            label={t('lock.unlock')}
            onPress={() => lock.ask(t('lock.prompt'))}
          />
        </View>
      </ScrollView>
    </View>
  );
}
