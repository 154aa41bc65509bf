/** Returns `text` without a trailing slash, or undefined when it is unset. */
export function parseServerUrl(text: string | undefined): string | undefined {
  if (!text) return undefined;
  if (!text.startsWith('https://') || !URL.canParse(text)) {
    throw new Error(`SERVER_URL (${text}) must be an https:// address`);
  }
  return text.replace(/\/+$/, '');
}
