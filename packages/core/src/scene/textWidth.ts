const NARROW_CHARACTERS = " !'(),./:;I[]fijlrt|";
const WIDE_CHARACTERS = '%@MWmw';
/** Chinese, Japanese, Korean and emoji characters come after this one. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

function getCharacterWidthEm(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1;
  if (NARROW_CHARACTERS.includes(character)) return 0.3;
  if (WIDE_CHARACTERS.includes(character)) return 0.88;
  return character === character.toLowerCase() ? 0.57 : 0.68;
}

/** Approximates the system sans-serif font, since scene builders cannot measure text. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSize;
}
