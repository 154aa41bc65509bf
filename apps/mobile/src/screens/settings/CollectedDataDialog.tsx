import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';

const COLLECTED_DATA = [
  {
    label: 'A random account ID',
    description:
      'Sent when the app checks your membership, syncs or sends feedback. Our logs record it with your IP address.',
  },
  {
    label: 'Your purchases',
    description:
      'The plan, its dates and the store’s reference. We never see your name or payment details.',
  },
  {
    label: 'Your documents, only with cloud sync',
    description:
      'Including their pictures. They’re deleted when you ask, or 90 days after your membership ends.',
  },
  {
    label: 'Feedback that you send',
    description:
      'Your message, and your contact if you give one, are emailed to our support inbox with your account ID.',
  },
];

export function CollectedDataDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  return (
    <Dialog
      title="What is collected"
      actions={[{ label: 'Done', onPress: onClose }]}
      onClose={onClose}
    >
      <AppText color="secondaryText">There are no adverts, analytics or tracking.</AppText>
      <View>
        {COLLECTED_DATA.map((row) => (
          <ListRow key={row.label} {...row} />
        ))}
      </View>
    </Dialog>
  );
}
