import { DAY_MS } from '../common/durations';
import type { DocumentType } from './documentType';

export const DELETED_RETENTION_DAYS = 30;

export const DELETED_RETENTION_MS = DELETED_RETENTION_DAYS * DAY_MS;

/** An entry of Recently Deleted: a local copy that has no link to the document's id. */
export interface DeletedDocument {
  readonly id: number;
  readonly type: DocumentType;
  readonly title: string;
  readonly deletedAtMs: number;
}

/** Counts a started day as a whole one. */
export function getRemainingDayCount({ deletedAtMs }: DeletedDocument, nowMs: number): number {
  const dayCount = Math.ceil((deletedAtMs + DELETED_RETENTION_MS - nowMs) / DAY_MS);
  return Math.min(dayCount, DELETED_RETENTION_DAYS);
}
