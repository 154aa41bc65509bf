/**
 * Names that the parser matches besides the built-in ones, such as `f`, `GH` or `∠ABC`. They are
 * case-sensitive. The longest match applies, and one of these beats a built-in of equal length.
 */
export interface SymbolTable {
  readonly functionNames?: readonly string[];
  readonly variableNames?: readonly string[];
}
