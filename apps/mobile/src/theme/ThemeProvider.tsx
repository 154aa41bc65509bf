import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/appServices';
import type { Preference } from '../storage/preferenceRepository';
import { usePreference } from '../storage/usePreference';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { themeModeSchema, type ThemeMode } from './themeMode';
import { ThemeContext } from './useTheme';

export const THEME_PREFERENCE: Preference<ThemeMode> = {
  key: 'theme',
  schema: themeModeSchema,
  defaultValue: 'system',
};

export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { setNativeColorScheme } = useServices();
  const [themeMode] = usePreference(THEME_PREFERENCE);
  const nativeScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? nativeScheme : themeMode) === 'dark';

  useEffect(() => {
    setNativeColorScheme(themeMode);
  }, [setNativeColorScheme, themeMode]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
