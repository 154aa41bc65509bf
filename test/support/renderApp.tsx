import type { DocumentBody } from '@app/core/document/documentBody';
import { App } from '@app/mobile/src/App';
import { systemClock } from '@app/mobile/src/services/systemClock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { Dimensions } from 'react-native';
import { createFakeBackend } from '../../dev/fakes/backend/fakeBackend';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import {
  createFakeFilePicker,
  createFakeFileSharer,
  fakePdfPrinter,
} from '../../dev/fakes/fakeFileServices';
import { createFakePhotoPicker } from '../../dev/fakes/fakePhotoPicker';
import { createFakeWebViews } from '../../dev/fakes/fakeWebViews';
import { createMemoryDatabases } from '../../dev/fakes/memoryDatabases';
import { computeNodeSha256 } from '../../dev/fakes/nodeSha256';
import { createFakeStoreClient } from '../../dev/fakes/store/fakeStoreClient';
import { SAMPLE_LEGAL_URLS } from '../../dev/fakes/store/sampleLegalUrls';
import { createScriptedStoreUser } from '../../dev/fakes/store/scriptedStoreUser';
import { layoutCanvas } from './canvas';
import { createDocumentFileText } from './documentFile';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Returns `AppServices` with stand-ins. Render the app with the same value again to restart it. */
export function createTestServices(backend = createFakeBackend()) {
  const webViews = createFakeWebViews();
  const device = createFakeDevice(backend);
  const storeUser = createScriptedStoreUser();
  return {
    ...device,
    backend,
    clock: systemClock,
    computeSha256: computeNodeSha256,
    openDatabase: createMemoryDatabases(),
    storeClient: createFakeStoreClient({ ...device, clock: backend.clock }, storeUser),
    storeAnswers: storeUser.answers,
    legalUrls: SAMPLE_LEGAL_URLS,
    openUrl: jest.fn(async () => undefined),
    copyText: jest.fn(async () => true),
    readClipboardText: jest.fn(async () => ''),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    pdfPrinter: fakePdfPrinter,
    photoPicker: createFakePhotoPicker(),
    acquireWakeLock: jest.fn(() => jest.fn()),
    playSelectionHaptic: jest.fn(),
    setNativeColorScheme: jest.fn(),
    WebView: webViews.WebView,
    webViews,
  };
}

/** Waits for the control, presses it, and lets the resulting storage and API calls finish. */
export async function pressControl(name: string | RegExp, role: string | RegExp = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await setImmediate();
  });
}

/** Renders the full app and waits for the Library. */
export async function renderApp(services = createTestServices()) {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'New' });
  return services;
}

/** Renders the app, imports `body` and waits for its editor. */
export async function openDocument(body: DocumentBody, services = createTestServices()) {
  await renderApp(services);
  services.filePicker.setFile(createDocumentFileText(body));
  await pressControl('Import a file');
  await layoutCanvas();
  return services;
}
