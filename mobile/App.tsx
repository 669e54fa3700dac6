import './global.css';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useTypefaces } from '@/design-system/hooks/useTypefaces';
import type { Services } from '@/device/types';
import { ServicesContext } from '@/device/useServices';
import { AppShell } from '@/navigation/AppShell';
import {
  openPreferences,
  type PreferencesStore,
} from '@/preferences/domain/openPreferences';
import { PreferencesContext } from '@/preferences/hooks/usePreferences';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [preferences, setPreferences] = useState<PreferencesStore | null>(null);
  const ready = useTypefaces() && preferences !== null;

  useEffect(() => {
    void openPreferences(services.storage).then(setPreferences);
  }, [services]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesContext value={preferences}>
              {ready && <AppShell />}
            </PreferencesContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
