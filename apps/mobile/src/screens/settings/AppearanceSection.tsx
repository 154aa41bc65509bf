import type { ReactElement } from 'react';
import { usePreference } from '../../storage/usePreference';
import type { ThemeMode } from '../../theme/themeMode';
import { THEME_PREFERENCE } from '../../theme/ThemeProvider';
import type { ChoiceOption } from '../../ui/choice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';

const THEME_OPTIONS: readonly ChoiceOption<ThemeMode>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const [themeMode, setThemeMode] = usePreference(THEME_PREFERENCE);
  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={themeMode}
        onChange={setThemeMode}
      />
    </Section>
  );
}
