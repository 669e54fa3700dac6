import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeContext } from '../hooks/useTheme';
import { themes, type ThemeName } from '../tokens/colors';

interface Props {
  choice: ThemeName | 'system';
  children: ReactNode;
}

export function ThemeRoot({ choice, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = choice === 'system' ? system : choice;
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(themes[name]).map(([role, value]) => [
            `--${role}`,
            value,
          ]),
        ),
      ),
    [name],
  );

  // The keyboard, pickers and share dialog follow the choice too.
  useEffect(() => colorScheme.set(choice), [choice]);
  useEffect(() => {
    void setBackgroundColorAsync(themes[name].page);
  }, [name]);

  return (
    <ThemeContext value={name}>
      <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-page" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
