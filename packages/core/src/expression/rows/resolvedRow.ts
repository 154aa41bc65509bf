import type { ExpressionError } from '../expressionError';
import type { FunctionDefinition, FunctionTable } from '../functionTable';
import type { ExpressionNode, Statement } from '../syntaxTree';

/** Its trees refer to no other row: functions and constants are inlined. */
export type RowContent =
  | { readonly kind: 'empty' }
  | { readonly kind: 'error'; readonly error: ExpressionError }
  | { readonly kind: 'statement'; readonly statement: Statement }
  | { readonly kind: 'function'; readonly definition: FunctionDefinition }
  | { readonly kind: 'constant'; readonly name: string; readonly expression: ExpressionNode };

export interface ResolvedRow {
  readonly content: RowContent;
  /** The reading that the parser took. Undefined when the text does not parse. */
  readonly latex: string | undefined;
  /** The sliders that the row depends on, directly or through other rows. */
  readonly parameterNames: readonly string[];
  /** Whether the text refers to a slider or to another row. */
  readonly hasDependencies: boolean;
}

export interface Definitions {
  readonly functions: FunctionTable;
  readonly constants: Readonly<Record<string, ExpressionNode>>;
}

export interface ResolvedRows<Row> extends Definitions {
  readonly rows: readonly { readonly row: Row; readonly resolved: ResolvedRow }[];
  /** Includes names whose definition has an error. */
  readonly definedNames: readonly string[];
}
