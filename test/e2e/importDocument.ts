import type { DocumentBody } from '@app/core/document/documentBody';
import type { Page } from '@playwright/test';
import { createDocumentFileText } from '../support/documentFile';

/** Imports `body` from the Library and waits for its editor. */
export async function importDocument(page: Page, body: DocumentBody, title?: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a file' }).tap();
  const buffer = Buffer.from(createDocumentFileText(body, title));
  await (
    await fileChooser
  ).setFiles({ name: 'document.json', mimeType: 'application/json', buffer });
  await page.getByTestId('canvas-area').locator('> *').first().waitFor();
}
