import { EXAMPLES } from '@app/core/examples/exampleCatalog';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { useCreateDocument } from '../../documents/useCreateDocument';
import { useShareDocument } from '../../documents/useShareDocument';
import { useStorageAction } from '../../documents/useStorageAction';
import { InitialTabContext } from '../../editors/common/initialTabContext';
import { FramedEditor } from '../../editors/FramedEditor';
import type { StackScreenProps } from '../../navigation/routes';
import { ExampleBar } from './ExampleBar';
import { LeavePrompt } from './LeavePrompt';
import { useExampleSession } from './useExampleSession';

export function ExampleScreen({ route, navigation }: StackScreenProps<'Example'>): ReactElement {
  const example = EXAMPLES[route.params.exampleId];
  const { type, title, hint, tabLabel } = example;
  const { session, handleCanvasSize } = useExampleSession(example);
  const createDocument = useCreateDocument();
  const runStorageAction = useStorageAction();
  const { shareDocument } = useShareDocument();
  const [copyId, setCopyId] = useState<string>();

  // An effect, because LeavePrompt would block the navigation until it has unmounted.
  useEffect(() => {
    if (copyId !== undefined) navigation.replace('Document', { documentId: copyId });
  }, [copyId, navigation]);

  /** At the free limit there is no copy: Membership opens over this screen, which stays mounted. */
  function saveCopy(): void {
    runStorageAction(async () =>
      setCopyId(await createDocument({ type, title, bodyText: session.serializeBody() })),
    );
  }

  const saveItems = [
    { label: 'Save a copy', icon: CopyPlus, onPress: saveCopy },
    {
      label: 'Share as editable file',
      icon: Share,
      onPress: () => shareDocument({ title, readBodyText: session.serializeBody }, 'json'),
    },
  ];

  return (
    <InitialTabContext value={tabLabel}>
      <FramedEditor
        session={session}
        title={title}
        menuItems={saveItems}
        banner={<ExampleBar hint={hint} onSaveCopy={saveCopy} />}
        onBack={() => navigation.goBack()}
        onCanvasSize={handleCanvasSize}
      />
      {copyId === undefined && <LeavePrompt store={session.store} saveItems={saveItems} />}
    </InitialTabContext>
  );
}
