import { MAX_SOURCE_LENGTH } from '../parse';

const WIKIPEDIA_WRAPPER_PATTERN = /^(\s*\{\\(?:display|text)style)([^]*)\}$/;
const FINAL_PUNCTUATION_PATTERN = /([^\s\\])[.,;。，；]$/;

/**
 * Removes what is copied along with a formula: Wikipedia's `{\displaystyle …}` and the punctuation
 * of the sentence. The remaining characters keep their offsets, so error spans match `source`.
 */
export function unwrapSource(source: string): string {
  // Truncated text must stay too long, so that the parser rejects it.
  if (source.length > MAX_SOURCE_LENGTH) return source;
  return source
    .trimEnd()
    .replace(
      WIKIPEDIA_WRAPPER_PATTERN,
      (_match, prefix: string, formula: string) => ' '.repeat(prefix.length) + formula,
    )
    .replace(FINAL_PUNCTUATION_PATTERN, '$1');
}
