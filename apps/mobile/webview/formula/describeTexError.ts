import type TexError from '@mathjax/src/js/input/tex/TexError.js';

/** Rewords MathJax's most frequent errors as what to do next. The others keep its wording. */
export function describeTexError({ id, message }: TexError): string {
  const command = /\\\S+/.exec(message)?.[0] ?? '\\';
  const environment = /\{(.*?)\}/.exec(message)?.[1] ?? '';
  switch (id) {
    case 'UndefinedControlSequence':
      return `${command} isn’t a known command. Check its spelling.`;
    case 'MissingCloseBrace':
    case 'ExtraOpenMissingClose':
      return 'Add “}” to close a brace.';
    case 'ExtraCloseMissingOpen':
      return 'A “}” has no “{” before it.';
    case 'MissingArgFor':
      return `Add the missing {…} after ${command}.`;
    case 'MissingScript':
      return 'Add the power or subscript after “^” or “_”.';
    case 'DoubleExponent':
      return 'Group repeated powers with braces, as in x^{a^b}.';
    case 'DoubleSubscripts':
      return 'Group repeated subscripts with braces, as in x_{a_b}.';
    case 'ExtraLeftMissingRight':
      return 'Add \\right and a bracket to match \\left.';
    case 'MissingLeftExtraRight':
      return 'Add \\left and a bracket to match \\right.';
    case 'MissingOrUnrecognizedDelim':
      return `Add a bracket after ${command}. For a brace, type \\{ or \\}.`;
    case 'EnvMissingEnd':
    case 'EnvBadEnd':
      return `Close \\begin{${environment}} with \\end{${environment}}.`;
    case 'CantUseHash1':
      return 'Type \\# for a hash sign.';
    case 'Misplaced':
      return `“${message.replace('Misplaced ', '')}” belongs inside a matrix or aligned working.`;
    case 'MaxMacroSub1':
    case 'MaxBufferSize':
      return 'A command in this formula repeats without end.';
    default:
      return `${message}.`;
  }
}
