import type { Size } from '@app/core/math/viewport';
import { useState } from 'react';
import { useServices } from '../services/appServices';
import { useStorage } from '../storage/StorageProvider';
import { useToast } from '../ui/Toast';
import { exportDocument, type ExportFormat } from './exportDocument';
import { usePictureRenderer } from './usePictureRenderer';

/** Storage, or an open editor, whose state may be newer. */
export interface BodySource {
  readonly readBodyText: () => Promise<string> | string;
  readonly canvasSize?: Size;
}

export interface ShareSource extends BodySource {
  readonly title: string;
}

interface DocumentSharing {
  /** Opens the share sheet, or tells the user why it cannot. */
  readonly shareDocument: (source: ShareSource, format: ExportFormat) => void;
  readonly isPreparing: boolean;
}

export function useShareDocument(): DocumentSharing {
  const { fileSharer, pdfPrinter } = useServices();
  const { assets } = useStorage();
  const pictureRenderer = usePictureRenderer();
  const showToast = useToast();
  const [isPreparing, setIsPreparing] = useState(false);

  async function exportAndShare(source: ShareSource, format: ExportFormat): Promise<void> {
    setIsPreparing(true);
    const { title, canvasSize, readBodyText } = source;
    const request = { title, canvasSize, format, bodyText: await readBodyText() };
    const file = await exportDocument(request, { assets, pdfPrinter, pictureRenderer });
    setIsPreparing(false);
    if (file.ok) await fileSharer.shareFile(file.value);
    else showToast('This document can’t be opened, so it can only be shared as an editable file.');
  }

  function shareDocument(source: ShareSource, format: ExportFormat): void {
    exportAndShare(source, format).catch(() => {
      setIsPreparing(false);
      showToast('Sharing didn’t work. Check that this device has free space, then try again.');
    });
  }

  return { shareDocument, isPreparing };
}
