import type { FilePicker, PickedFile } from '@app/mobile/src/services/filePicker';
import type { FileSharer, SharedFile } from '@app/mobile/src/services/fileSharer';
import type { PdfPrinter } from '@app/mobile/src/services/pdfPrinter';
import { encode } from 'js-base64';

export interface FakeFileSharer extends FileSharer {
  readonly sharedFiles: readonly SharedFile[];
}

export interface FakeFilePicker extends FilePicker {
  /** Sets the file that the user picks. Until then, the user cancels. */
  readonly setFile: (text: string, sizeBytes?: number) => void;
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: (file) => {
      sharedFiles.push(file);
      return Promise.resolve();
    },
  };
}

export function createFakeFilePicker(): FakeFilePicker {
  let file: PickedFile | undefined;
  return {
    setFile: (text, sizeBytes = text.length) => {
      file = { sizeBytes, readText: () => Promise.resolve(text) };
    },
    pickFile: () => Promise.resolve(file),
  };
}

/** Returns the HTML itself in place of a PDF, so that a test can read what was printed. */
export const fakePdfPrinter: PdfPrinter = {
  printHtml: (html) => Promise.resolve(encode(html)),
};
