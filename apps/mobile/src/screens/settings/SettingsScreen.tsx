import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { FeedbackForm } from '../../feedback/FeedbackForm';
import { FeedbackList } from '../../feedback/FeedbackList';
import { LegalLinks } from '../../membership/LegalLinks';
import { useEntitlementService } from '../../membership/MembershipProvider';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { CloudSection } from './CloudSection';
import { MembershipSection } from './MembershipSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen(): ReactElement {
  const { refreshEntitlement } = useEntitlementService();
  useFocusEffect(useCallback(() => void refreshEntitlement(), [refreshEntitlement]));

  return (
    <Screen>
      <AppText role="heading" variant="largeTitle">
        Settings
      </AppText>
      <MembershipSection />
      <CloudSection />
      <AccountSection />
      <AppearanceSection />
      <Section title="Feedback">
        <FeedbackForm />
        <FeedbackList />
      </Section>
      <PrivacySection />
      <LegalLinks />
    </Screen>
  );
}
