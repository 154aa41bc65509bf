import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../services/appServices';
import { systemClock } from '../services/systemClock';
import { playSelectionHaptic } from './haptics';
import { openNativeDatabase } from './nativeDatabase';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSharer } from './nativeFileSharer';
import { nativePdfPrinter } from './nativePdfPrinter';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSecureStorage } from './nativeSecureStorage';
import { NativeWebView } from './NativeWebView';
import { subscribeToReconnect } from './networkState';
import { createRandomBytes } from './randomBytes';
import { getServerUrl } from './serverUrl';
import { computeSha256 } from './sha256';
import { acquireWakeLock } from './wakeLock';
import { createXhrTransport } from './xhrTransport';

export function createNativeServices(): AppServices {
  const serverUrl = getServerUrl();
  return {
    clock: systemClock,
    createId: randomUUID,
    computeSha256,
    openDatabase: openNativeDatabase,
    createRandomBytes,
    secureStorage: nativeSecureStorage,
    sendHttpRequest: serverUrl
      ? createXhrTransport(serverUrl, systemClock)
      : () => Promise.resolve(undefined),
    subscribeToReconnect,
    filePicker: nativeFilePicker,
    fileSharer: nativeFileSharer,
    pdfPrinter: nativePdfPrinter,
    photoPicker: nativePhotoPicker,
    acquireWakeLock,
    playSelectionHaptic,
    WebView: NativeWebView,
  };
}
