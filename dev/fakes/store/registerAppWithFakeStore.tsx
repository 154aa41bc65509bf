import { App } from '@app/mobile/src/App';
import type { AppServices } from '@app/mobile/src/services/appServices';
import { registerRootComponent } from 'expo';
import { createFakeStoreClient } from './fakeStoreClient';
import { FakeStoreSheet } from './FakeStoreSheet';
import { SAMPLE_LEGAL_URLS } from './sampleLegalUrls';
import { createSheetController } from './sheetController';

/** Starts the app with a store that is operated by touch and takes no money. */
export function registerAppWithFakeStore(
  otherServices: Omit<AppServices, 'storeClient' | 'legalUrls'>,
): void {
  const controller = createSheetController(otherServices);
  const services: AppServices = {
    ...otherServices,
    storeClient: createFakeStoreClient(otherServices, controller),
    legalUrls: SAMPLE_LEGAL_URLS,
  };

  registerRootComponent(() => (
    <>
      <App services={services} />
      <FakeStoreSheet sheetStore={controller.sheetStore} />
    </>
  ));
}
