import type { Conflict, ConflictChoice, ResolutionOutcome } from '@app/core/sync/conflicts';
import { useMutation, useQuery } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOCUMENTS_QUERY_KEY } from '../documents/documentQueries';
import { useServices } from '../services/appServices';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { useCloud } from './CloudProvider';
import { VersionPreview } from './VersionPreview';

/** The dialog opens by itself, so a tap that was aimed at the keyboard below must not choose. */
const CHOICE_DELAY_MS = 1000;

const CHOICES = [
  { choice: 'mine', label: 'Keep mine', variant: 'secondary' },
  { choice: 'cloud', label: 'Keep cloud', variant: 'secondary' },
  { choice: 'both', label: 'Keep both', variant: 'primary' },
] as const;

const FAILURE_MESSAGES: Readonly<Record<ResolutionOutcome | 'failed', string | undefined>> = {
  resolved: undefined,
  outdated: 'The cloud version has just changed again. Check it, then choose.',
  deferred: 'Close this and finish what you were editing, then choose.',
  failed: 'Your choice wasn’t saved. Check that this device has free space.',
};

/** Returns true from `delayMs` after the mount. */
function useHasDelayElapsed(delayMs: number): boolean {
  const { clock } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.startTimer(() => setHasElapsed(true), delayMs), [clock, delayMs]);
  return hasElapsed;
}

interface ConflictDialogProps {
  readonly documentId: string;
  /** Called when the user leaves the choice for later. */
  readonly onClose: () => void;
}

/** Renders nothing while the document has no conflict. */
export function ConflictDialog({ documentId, onClose }: ConflictDialogProps): ReactElement | null {
  const { sync } = useCloud();
  const canChoose = useHasDelayElapsed(CHOICE_DELAY_MS);
  const { data: conflict, refetch } = useQuery({
    queryKey: [DOCUMENTS_QUERY_KEY, 'conflict', documentId],
    queryFn: async () => (await sync.findConflict(documentId)) ?? null,
  });
  const resolution = useMutation({
    mutationFn: (request: { conflict: Conflict; choice: ConflictChoice }) =>
      sync.resolveConflict(request.conflict, request.choice).catch(() => 'failed' as const),
    onSettled: () => refetch(),
  });
  if (!conflict) return null;

  const { local, cloud } = conflict;
  const failureMessage = resolution.data && FAILURE_MESSAGES[resolution.data];
  return (
    <Dialog
      title="Which version do you want to keep?"
      onClose={() => {
        if (!resolution.isPending) onClose();
      }}
      actions={CHOICES.map(({ choice, label, variant }) => ({
        label,
        variant,
        isDisabled: !canChoose || resolution.isPending,
        onPress: () => resolution.mutate({ conflict, choice }),
      }))}
    >
      {failureMessage && <Notice tone="error" message={failureMessage} />}
      <View style={styles.previews}>
        <VersionPreview
          key={`local-${local.localRevision}`}
          label="Mine"
          icon={Smartphone}
          version={local}
        />
        <VersionPreview key={`cloud-${cloud.version}`} label="Cloud" icon={Cloud} version={cloud} />
      </View>
      <AppText variant="caption" color="secondaryText">
        This document was also changed on another device. A version that you don’t keep goes to
        Recently Deleted.
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', gap: 8 },
});
