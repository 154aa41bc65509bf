import { createCloud } from '@app/mobile/src/cloud/createCloud';
import { createSyncedDevices } from '@app/mobile/src/cloud/test/syncTestDevices';
import { openStorage } from '@app/mobile/src/storage/openStorage';
import { act, screen } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTestServices, renderApp } from './renderApp';

export function getBadge(title: string, badge: string) {
  return screen.getByLabelText(new RegExp(`^${title}, .*, ${badge}$`));
}

/** Renders a member's app that shares the graph "Lesson" (`y=1`) with `tablet`, on a fake clock. */
export async function renderSyncedApp(backendOptions = {}) {
  const { backend, tablet, documentId, credential, storeAccount } =
    await createSyncedDevices(backendOptions);
  const services = { ...createTestServices(backend), clock: createFakeClock() };
  const advanceTime = (durationMs: number) => act(() => services.clock.advanceTime(durationMs));
  await createCloud(services, (await openStorage(services)).sync).sync.linkAccount(credential);

  await renderApp(services);
  await advanceTime(1000);
  return {
    backend,
    tablet,
    documentId,
    storeAccount,
    advanceTime,
    setConnected: (isConnected: boolean) =>
      act(async () => services.network.setConnected(isConnected)),
  };
}
