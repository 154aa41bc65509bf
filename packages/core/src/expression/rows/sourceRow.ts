import * as z from 'zod';
import { MAX_SOURCE_LENGTH } from '../parse';
import type { Statement } from '../syntaxTree';

export const MAX_ROW_COUNT = 200;

/** One more than the parser accepts, so that truncated text is reported and never misread. */
const MAX_STORED_SOURCE_LENGTH = MAX_SOURCE_LENGTH + 1;

export const sourceSchema = z.string().max(MAX_STORED_SOURCE_LENGTH);

/** What the rows of the 2D and 3D editors have in common. */
export interface SourceRow {
  readonly id: string;
  readonly source: string;
}

/** An editor's rule for which names are plotted over, such as x, y and t, and so are not sliders. */
export type ListBoundNames = (statement: Statement) => readonly string[];

export function truncateSource(text: string): string {
  return text.slice(0, MAX_STORED_SOURCE_LENGTH);
}
