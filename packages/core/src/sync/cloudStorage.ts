import type { ApiResult } from '../api/client/apiRequest';
import type { ChangePage, CloudDocument, DocumentUpload } from '../api/documents';

/** A conditional write of one document. */
export interface CloudWrite {
  readonly documentId: string;
  /** Sending a write again with the same id returns its original version. */
  readonly mutationId: string;
  /** The version to replace, which may be a tombstone's. Null creates the document. */
  readonly baseVersion: number | null;
  /** Null deletes the document. */
  readonly upload: DocumentUpload | null;
}

/** An account's documents and assets within one sync epoch. No function rejects. */
export interface CloudStorage {
  /** Lists one page of the documents that were written after `cursor`. */
  readonly listChanges: (cursor: number) => Promise<ApiResult<ChangePage>>;
  readonly readDocument: (documentId: string) => Promise<ApiResult<CloudDocument>>;
  readonly writeDocument: (write: CloudWrite) => Promise<ApiResult<{ readonly version: number }>>;
  readonly readAsset: (hash: string) => Promise<ApiResult<{ readonly dataUri: string }>>;
  readonly writeAsset: (hash: string, dataUri: string) => Promise<ApiResult<void>>;
}
