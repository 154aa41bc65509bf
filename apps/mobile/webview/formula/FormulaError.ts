/** Ends a conversion from inside MathJax or a tree traversal. `message` is shown to the user. */
export class FormulaError extends Error {}
