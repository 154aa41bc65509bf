import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../services/pdfPrinter';

export const nativePdfPrinter: PdfPrinter = {
  printHtml: async (html, { width, height }) => {
    // Without `textZoom`, Android's WebView scales the labels by the system font size.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    const file = new File(uri);
    const base64 = await file.base64();
    file.delete();
    return base64;
  },
};
