import type { SendHttpRequest } from '@app/core/api/client/httpTransport';
import type { SecureStorage } from '@app/core/api/client/identityStore';
import type { Clock } from '@app/core/common/clock';
import type { CreateId } from '@app/core/common/id';
import type { StoreClient } from '@app/core/membership/storeClient';
import type { ComputeSha256 } from '../storage/assetRepository';
import type { ThemeMode } from '../theme/themeMode';
import { createRequiredContext } from '../ui/createRequiredContext';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { LegalUrls } from './legalUrls';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { OpenDatabase } from './sqlConnection';
import type { WebViewComponent } from './webView';

/** All that the app needs from the platform. An entry point passes adapters or stand-ins. */
export interface AppServices {
  readonly clock: Clock;
  readonly createId: CreateId;
  readonly computeSha256: ComputeSha256;
  readonly openDatabase: OpenDatabase;
  /** Cryptographically secure. */
  readonly createRandomBytes: (byteCount: number) => Uint8Array;
  readonly secureStorage: SecureStorage;
  readonly sendHttpRequest: SendHttpRequest;
  /** Reports that the network has become available. Returns the function that unsubscribes. */
  readonly subscribeToReconnect: (listener: () => void) => () => void;
  readonly storeClient: StoreClient;
  /** Undefined only in a build without a server, which can sell and collect nothing. */
  readonly legalUrls: LegalUrls | undefined;
  /** Rejects when no app can open `url`, as on a school device without a browser. */
  readonly openUrl: (url: string) => Promise<void>;
  /** Resolves to false when the clipboard refuses `text`. */
  readonly copyText: (text: string) => Promise<boolean>;
  readonly readClipboardText: () => Promise<string>;
  readonly filePicker: FilePicker;
  readonly fileSharer: FileSharer;
  readonly pdfPrinter: PdfPrinter;
  readonly photoPicker: PhotoPicker;
  /** Keeps the screen on until the returned function is called. */
  readonly acquireWakeLock: () => () => void;
  readonly playSelectionHaptic: () => void;
  /** Applies the theme to keyboards, pickers and other system views. */
  readonly setNativeColorScheme: (themeMode: ThemeMode) => void;
  readonly WebView: WebViewComponent;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
