import type { Result } from '../common/result';

/** In UTF-16 code units. */
const MAX_TITLE_LENGTH = 60;

/** Turns pasted line breaks and control characters into spaces. The error is shown to the user. */
export function parseTitle(text: string): Result<string> {
  const title = text.replace(/[\s\u0000-\u001F]+/g, ' ').trim();
  if (title === '') return { ok: false, error: 'Enter a title.' };
  if (title.length > MAX_TITLE_LENGTH) {
    const error = `Use ${MAX_TITLE_LENGTH} characters or fewer. This title has ${title.length}.`;
    return { ok: false, error };
  }
  return { ok: true, value: title };
}

/** Shortens `title` to fit, without splitting a surrogate pair. */
function appendSuffix(title: string, suffix: string): string {
  const prefix = title.slice(0, MAX_TITLE_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
  return prefix.trimEnd() + suffix;
}

/** Returns `title + suffix`, followed by the lowest number from 2 that is needed to be unique. */
export function createUniqueTitle(
  existingTitles: readonly string[],
  title: string,
  suffix = '',
): string {
  const usedTitles = new Set(existingTitles);
  let candidate = appendSuffix(title, suffix);
  for (let number = 2; usedTitles.has(candidate); number += 1) {
    candidate = appendSuffix(title, `${suffix} ${number}`);
  }
  return candidate;
}

/** Replaces the characters that a file system or a file URL reserves. */
export function toFileName(title: string, extension: string): string {
  const baseName = title.replace(/[/\\:*?"<>|#%^`[\]{}]/g, '_').replace(/^\./, '_');
  return `${baseName}.${extension}`;
}
