import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SnapshotRequest } from '../../../webview/plot3d/protocol';
import { useServices } from '../../services/appServices';
import { createRequiredContext } from '../../ui/createRequiredContext';
import { usePendingJobs, type PendingJob } from '../../ui/usePendingJobs';
import { usePlot3dPage } from './viewport/usePlot3dPage';

const SNAPSHOT_TIMEOUT_MS = 30_000;

/** Resolves to a PNG data URI. Rejects without WebGL, or after `SNAPSHOT_TIMEOUT_MS`. */
type RenderSnapshot = (request: SnapshotRequest) => Promise<string>;

const [RenderSnapshotContext, useRenderSnapshot] =
  createRequiredContext<RenderSnapshot>('RenderSnapshotContext');

export { useRenderSnapshot };

function SnapshotPage({
  job,
}: {
  readonly job: PendingJob<SnapshotRequest, string>;
}): ReactElement {
  const { clock } = useServices();
  const { webView, connection } = usePlot3dPage((message) => {
    if (message.type === 'snapshotRendered' && message.requestId === job.id) {
      job.resolve(message.dataUri);
    }
    if (message.type === 'webGlUnavailable' || message.type === 'contextLost') {
      job.reject(new Error(`Snapshot ${job.id} failed: ${message.type}`));
    }
  });

  useEffect(() => {
    connection?.sendMessage({ type: 'requestSnapshot', requestId: job.id, ...job.input });
  }, [connection, job]);

  useEffect(() => {
    const error = new Error(`Snapshot ${job.id} timed out after ${SNAPSHOT_TIMEOUT_MS} ms`);
    return clock.startTimer(() => job.reject(error), SNAPSHOT_TIMEOUT_MS);
  }, [clock, job]);

  return (
    <View aria-hidden style={styles.host}>
      {webView}
    </View>
  );
}

/** Draws any 3D content for `useRenderSnapshot`, in a page that exists only while a request does. */
export function SnapshotRenderer({ children }: { readonly children: ReactNode }): ReactElement {
  const { jobs, submitJob } = usePendingJobs<SnapshotRequest, string>();
  return (
    <RenderSnapshotContext value={submitJob}>
      {jobs[0] && <SnapshotPage key={jobs[0].id} job={jobs[0]} />}
      {children}
    </RenderSnapshotContext>
  );
}

const styles = StyleSheet.create({
  // The request gives the bitmap's size, and the page draws without waiting to be visible.
  host: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
