export const RESTRICTION_HINT = 'Put a condition in braces, as in y=x {x>0}.';

interface UnsupportedNotation {
  readonly text: string;
  /** Tells the user what to type instead. */
  readonly message: string;
}

/** Words that would otherwise parse as a product of sliders, and draw the wrong curve. */
const MESSAGES_BY_PATTERN: readonly (readonly [RegExp, string])[] = [
  [/^(?:for|if|when|where)\b/i, RESTRICTION_HINT],
  [/^and\b/i, 'Give each condition its own braces, as in {x>0}{x<2}.'],
  [/^or\b/i, 'Put a comma between the conditions, as in {x<0, x>2}.'],
  [/^deg(?:rees?)?\b/i, 'Use the degree sign, as in 30°.'],
  [/^(?:sine|cosine|tangent)(?= ?\(| \w)/i, 'Use the short name: sin, cos or tan.'],
  [/^(?:In|loge)(?= ?[(|x])/, 'Type the natural logarithm as ln, with a small L.'],
  [/^(?:sqr|root)\b/i, 'Type a root as sqrt(x), cbrt(x) or nthroot(x, n).'],
  [/^(?:int|trunc)(?=\()/i, 'Use floor(x) to round down.'],
  [/^(?:sinc|erf|atan2|sum|lim)(?=[(_])/i, 'This function isn’t available.'],
  [/^dy?\/dx/, 'For a derivative, define f(x) in one row and type f′(x) in another.'],
];

/** Matches only at the start of `text`. */
export function findUnsupportedNotation(text: string): UnsupportedNotation | undefined {
  for (const [pattern, message] of MESSAGES_BY_PATTERN) {
    const match = pattern.exec(text);
    if (match) return { text: match[0], message };
  }
  return undefined;
}
