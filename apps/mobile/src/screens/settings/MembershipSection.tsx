import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useEntitlement } from '../../membership/useEntitlement';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function MembershipSection(): ReactElement {
  const navigation = useAppNavigation();
  const { statusReport } = useEntitlement();
  return (
    <Section title="Your plan">
      <ListRow
        icon={BadgeCheck}
        label="Membership"
        description={statusReport.title}
        accessory={<Icon icon={ChevronRight} color="secondaryText" />}
        onPress={() => navigation.navigate('Membership')}
      />
    </Section>
  );
}
