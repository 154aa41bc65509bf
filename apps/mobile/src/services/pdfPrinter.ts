import type { Size } from '@app/core/math/viewport';

export interface PdfPrinter {
  /** `pageSize` is in points of 1/72 inch. Resolves to the PDF file in base64. */
  readonly printHtml: (html: string, pageSize: Size) => Promise<string>;
}
