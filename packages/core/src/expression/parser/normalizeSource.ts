import type { Span } from '../expressionError';
import { REPLACEMENTS } from './replacements';

interface NormalizedSource {
  readonly text: string;
  /** For each character of `text`, the part of the typed text that produced it. */
  readonly spans: readonly Span[];
}

/** Group `n + 1` captures the pattern of `REPLACEMENTS[n]`; any other character matches alone. */
const CHUNK_PATTERN = new RegExp(
  `${REPLACEMENTS.map(([pattern]) => `(${pattern.source})`).join('|')}|[\\uD800-\\uDBFF]?[^]`,
  'g',
);

function replaceChunk(match: RegExpMatchArray): string {
  const chunk = match[0];
  const replacement = REPLACEMENTS[match.indexOf(chunk, 1) - 1]?.[1] ?? chunk;
  return typeof replacement === 'string' ? replacement : replacement(chunk);
}

/** Rewrites typographic, full-width and pasted LaTeX input in the tokenizer's alphabet. */
export function normalizeSource(source: string): NormalizedSource {
  let text = '';
  const spans: Span[] = [];
  for (const match of source.matchAll(CHUNK_PATTERN)) {
    const span = { start: match.index, end: match.index + match[0].length };
    text += replaceChunk(match);
    while (spans.length < text.length) spans.push(span);
  }
  return { text, spans };
}
