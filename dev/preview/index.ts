import { copyText, readClipboardText } from '@app/mobile/src/adapters/clipboard';
import { openUrl } from '@app/mobile/src/adapters/openUrl';
import { openSqliteConnection } from '@app/mobile/src/adapters/sqliteConnection';
import { computeSha256 } from '@app/mobile/src/adapters/sha256';
import { createXhrTransport } from '@app/mobile/src/adapters/xhrTransport';
import { systemClock } from '@app/mobile/src/services/systemClock';
import { registerAppWithFakeStore } from '../fakes/store/registerAppWithFakeStore';
import {
  browserSecureStorage,
  getDevServerUrl,
  subscribeToBrowserReconnect,
} from './browserCloudServices';
import { browserFilePicker, browserFileSharer, browserPdfPrinter } from './browserFileServices';
import { browserPhotoPicker } from './browserPhotoPicker';
import { IframeWebView } from './IframeWebView';
import { addCoveredScreenStyle } from './coveredScreenStyle';
import { cancelLongPressClicks } from './longPressClick';

const sendHttpRequest = createXhrTransport(getDevServerUrl(), systemClock);

addCoveredScreenStyle();
cancelLongPressClicks();
registerAppWithFakeStore({
  clock: systemClock,
  createId: () => crypto.randomUUID(),
  computeSha256,
  openDatabase: (name) => openSqliteConnection(name),
  createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  secureStorage: browserSecureStorage,
  sendHttpRequest,
  subscribeToReconnect: subscribeToBrowserReconnect,
  openUrl,
  copyText,
  readClipboardText,
  filePicker: browserFilePicker,
  fileSharer: browserFileSharer,
  pdfPrinter: browserPdfPrinter,
  photoPicker: browserPhotoPicker,
  acquireWakeLock: () => () => undefined,
  playSelectionHaptic: () => undefined,
  setNativeColorScheme: () => undefined,
  WebView: IframeWebView,
});
