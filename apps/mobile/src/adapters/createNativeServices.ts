import { randomUUID } from 'expo-crypto';
import type { AppServices } from '../services/appServices';
import { systemClock } from '../services/systemClock';
import { playSelectionHaptic } from './haptics';
import { openNativeDatabase } from './nativeDatabase';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSharer } from './nativeFileSharer';
import { nativePdfPrinter } from './nativePdfPrinter';
import { nativePhotoPicker } from './nativePhotoPicker';
import { NativeWebView } from './NativeWebView';
import { computeSha256 } from './sha256';
import { acquireWakeLock } from './wakeLock';

export function createNativeServices(): AppServices {
  return {
    clock: systemClock,
    createId: randomUUID,
    computeSha256,
    openDatabase: openNativeDatabase,
    filePicker: nativeFilePicker,
    fileSharer: nativeFileSharer,
    pdfPrinter: nativePdfPrinter,
    photoPicker: nativePhotoPicker,
    acquireWakeLock,
    playSelectionHaptic,
    WebView: NativeWebView,
  };
}
