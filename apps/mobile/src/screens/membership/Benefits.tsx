import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Files from 'lucide-react-native/icons/files';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function Benefits(): ReactElement {
  return (
    <Section title="Members get">
      <ListRow
        icon={Files}
        label="Unlimited documents"
        description="A lesson for every class and topic"
      />
      <ListRow
        icon={CloudCheck}
        label="Cloud sync"
        description="Prepare on a phone, teach on a tablet"
      />
      <ListRow
        icon={LockOpen}
        label="No lock-in"
        description="If you leave, your documents stay editable"
      />
    </Section>
  );
}
