import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import * as z from 'zod';
import type { Preference } from '../storage/preferenceRepository';
import { usePreference } from '../storage/usePreference';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { ThemeContext } from './useTheme';

const themeModeSchema = z.enum(['system', 'light', 'dark']);

export type ThemeMode = z.infer<typeof themeModeSchema>;

export const THEME_PREFERENCE: Preference<ThemeMode> = {
  key: 'theme',
  schema: themeModeSchema,
  defaultValue: 'system',
};

export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [themeMode] = usePreference(THEME_PREFERENCE);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
