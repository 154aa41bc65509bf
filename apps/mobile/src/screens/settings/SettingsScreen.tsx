import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { AppearanceSection } from './AppearanceSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <AppText role="heading" variant="largeTitle">
        Settings
      </AppText>
      <AppearanceSection />
    </Screen>
  );
}
