import type { Result } from '@app/core/common/result';
import { findAssetHashes } from '@app/core/document/assetReferences';
import type { DocumentBody } from '@app/core/document/documentBody';
import { serializeDocumentFile } from '@app/core/document/documentFile';
import { toFileName } from '@app/core/document/documentTitle';
import type { DocumentFailure } from '@app/core/document/migrateBody';
import { parseDocument } from '@app/core/document/parseDocument';
import { createPrintPage } from '@app/core/document/printPage';
import type { Size } from '@app/core/math/viewport';
import { LIGHT_SCENE_THEME } from '@app/core/scene/sceneTheme';
import { serializeSvg } from '@app/core/scene/serializeSvg';
import type { SharedFile } from '../services/fileSharer';
import type { PdfPrinter } from '../services/pdfPrinter';
import type { AssetRepository } from '../storage/assetRepository';
import type { PictureRenderer } from './usePictureRenderer';

/** Also the file name extension. `json` is the editable file. */
export type ExportFormat = 'png' | 'svg' | 'pdf' | 'json';

const FILE_TYPES: Readonly<Record<ExportFormat, Pick<SharedFile, 'mimeType' | 'encoding'>>> = {
  png: { mimeType: 'image/png', encoding: 'base64' },
  svg: { mimeType: 'image/svg+xml', encoding: 'utf8' },
  pdf: { mimeType: 'application/pdf', encoding: 'base64' },
  json: { mimeType: 'application/json', encoding: 'utf8' },
};

interface ExportRequest {
  readonly title: string;
  readonly bodyText: string;
  readonly format: ExportFormat;
  /** Known only while the document is open. */
  readonly canvasSize?: Size;
}

interface ExportDependencies {
  readonly assets: AssetRepository;
  readonly pdfPrinter: PdfPrinter;
  readonly pictureRenderer: PictureRenderer;
}

async function encodePicture(
  body: DocumentBody,
  { title, format, canvasSize }: ExportRequest,
  { pdfPrinter, pictureRenderer }: ExportDependencies,
): Promise<string> {
  // Pictures end up on paper and in worksheets, so they use the light theme.
  const request = { body, canvasSize, purpose: 'export', theme: LIGHT_SCENE_THEME } as const;
  if (format === 'png') return pictureRenderer.renderPng(request);

  const scene = await pictureRenderer.buildScene({ ...request, isVector: true });
  if (format === 'svg') return serializeSvg(scene);

  const { html, pageSize } = createPrintPage(scene, title);
  return pdfPrinter.printHtml(html, pageSize);
}

/** An unreadable or newer document can be exported only as an editable file. */
export async function exportDocument(
  request: ExportRequest,
  dependencies: ExportDependencies,
): Promise<Result<SharedFile, DocumentFailure>> {
  const { title, bodyText, format } = request;
  const fileDescription = { ...FILE_TYPES[format], fileName: toFileName(title, format) };

  if (format === 'json') {
    const assetUris = await dependencies.assets.readAssets(findAssetHashes(bodyText));
    const data = serializeDocumentFile(title, bodyText, assetUris);
    return { ok: true, value: { ...fileDescription, data } };
  }

  const body = parseDocument(bodyText);
  if (!body.ok) return body;

  const data = await encodePicture(body.value, request, dependencies);
  return { ok: true, value: { ...fileDescription, data } };
}
