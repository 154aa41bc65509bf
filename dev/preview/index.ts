import { openSqliteConnection } from '@app/mobile/src/adapters/sqliteConnection';
import { computeSha256 } from '@app/mobile/src/adapters/sha256';
import { registerApp } from '@app/mobile/src/registerApp';
import { systemClock } from '@app/mobile/src/services/systemClock';
import { browserFilePicker, browserFileSharer, browserPdfPrinter } from './browserFileServices';
import { browserPhotoPicker } from './browserPhotoPicker';
import { IframeWebView } from './IframeWebView';

registerApp({
  clock: systemClock,
  createId: () => crypto.randomUUID(),
  computeSha256,
  openDatabase: (name) => openSqliteConnection(name),
  filePicker: browserFilePicker,
  fileSharer: browserFileSharer,
  pdfPrinter: browserPdfPrinter,
  photoPicker: browserPhotoPicker,
  acquireWakeLock: () => () => undefined,
  playSelectionHaptic: () => undefined,
  WebView: IframeWebView,
});
