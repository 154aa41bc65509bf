import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { ReactElement } from 'react';
import { ThumbnailImage } from './ThumbnailImage';
import { useThumbnail } from './useThumbnail';

export function Thumbnail({ document }: { readonly document: DocumentSummary }): ReactElement {
  return <ThumbnailImage type={document.type} uri={useThumbnail(document)} />;
}
