import type { FilePicker } from '@app/mobile/src/services/filePicker';
import type { FileSharer } from '@app/mobile/src/services/fileSharer';
import type { PdfPrinter } from '@app/mobile/src/services/pdfPrinter';
import { toUint8Array } from 'js-base64';
import { openFileDialog } from './openFileDialog';

/** Downloads the file. An empty file comes from `browserPdfPrinter`, which has delivered it. */
export const browserFileSharer: FileSharer = {
  shareFile: ({ fileName, mimeType, data, encoding }) => {
    if (data !== '') {
      const blobPart = encoding === 'base64' ? new Uint8Array(toUint8Array(data)) : data;
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
      link.download = fileName;
      link.click();
    }
    return Promise.resolve();
  },
};

export const browserFilePicker: FilePicker = {
  pickFile: async () => {
    const file = await openFileDialog();
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};

/** A page cannot obtain a PDF from the browser, so this opens the print dialog to save one. */
export const browserPdfPrinter: PdfPrinter = {
  printHtml: (html) =>
    new Promise((resolve) => {
      const frame = document.createElement('iframe');
      frame.title = 'pdf';
      frame.hidden = true;
      frame.srcdoc = html;
      frame.onload = () => {
        frame.contentWindow?.print();
        resolve('');
      };
      document.querySelector('iframe[title="pdf"]')?.remove();
      document.body.append(frame);
    }),
};
