import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../services/appServices';
import { systemClock } from '../services/systemClock';
import { copyText, readClipboardText } from './clipboard';
import { playSelectionHaptic } from './haptics';
import { getLegalUrls } from './legalUrls';
import { setNativeColorScheme } from './nativeColorScheme';
import { openNativeDatabase } from './nativeDatabase';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSharer } from './nativeFileSharer';
import { nativePdfPrinter } from './nativePdfPrinter';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeStoreClient } from './nativeStoreClient';
import { NativeWebView } from './NativeWebView';
import { subscribeToReconnect } from './networkState';
import { openUrl } from './openUrl';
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
    storeClient: nativeStoreClient,
    legalUrls: getLegalUrls(),
    openUrl,
    copyText,
    readClipboardText,
    filePicker: nativeFilePicker,
    fileSharer: nativeFileSharer,
    pdfPrinter: nativePdfPrinter,
    photoPicker: nativePhotoPicker,
    acquireWakeLock,
    playSelectionHaptic,
    setNativeColorScheme,
    WebView: NativeWebView,
  };
}
