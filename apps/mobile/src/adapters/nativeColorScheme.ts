import { Appearance } from 'react-native';
import type { ThemeMode } from '../theme/themeMode';

export function setNativeColorScheme(themeMode: ThemeMode): void {
  Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
}
