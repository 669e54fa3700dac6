import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/design-system/hooks/useTheme';
import { FoldersScreen } from '@/labels/components/FoldersScreen';
import { PaletteScreen } from '@/labels/components/PaletteScreen';
import { TagsScreen } from '@/labels/components/TagsScreen';
import { SyncScreen } from '@/sync/components/SyncScreen';
import { linking } from './linking';
import { BackupRoute } from './routes/BackupRoute';
import { EditorRoute } from './routes/EditorRoute';
import { HomeRoute } from './routes/HomeRoute';
import { SettingsRoute } from './routes/SettingsRoute';
import { SplitLayout } from './SplitLayout';
import type { Routes } from './types';
import { useIsWide } from './useIsWide';

const Stack = createNativeStackNavigator<Routes>();

export function AppStack(): ReactNode {
  const { t } = useTranslation();
  const { name, colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  const still = useReducedMotion();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [name, colors],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        layout={(props) => <SplitLayout {...props} />}
        screenOptions={{
          headerShown: false,
          animation: still ? 'none' : 'default',
          contentStyle: { paddingLeft: isWide ? 0 : left, paddingRight: right },
        }}
      >
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen
          name="Editor"
          component={EditorRoute}
          getId={({ params }) => params.noteId}
        />
        <Stack.Screen name="Settings" component={SettingsRoute} />
        <Stack.Screen name="Backup" component={BackupRoute} />
        <Stack.Screen name="Palette">
          {({ navigation }) => <PaletteScreen onBack={navigation.goBack} />}
        </Stack.Screen>
        <Stack.Screen name="Folders">
          {({ navigation }) => <FoldersScreen onBack={navigation.goBack} />}
        </Stack.Screen>
        <Stack.Screen name="Tags">
          {({ navigation }) => <TagsScreen onBack={navigation.goBack} />}
        </Stack.Screen>
        <Stack.Screen name="Sync">
          {({ navigation }) => <SyncScreen onBack={navigation.goBack} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
