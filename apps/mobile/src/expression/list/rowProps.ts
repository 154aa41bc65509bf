import type { RowCommands } from './useRowCommands';

/** What `ExpressionList` gives an editor's row component, to be passed on to `ExpressionRowView`. */
export interface RowProps<Row> {
  readonly row: Row;
  /** Starts at 1. */
  readonly rowNumber: number;
  /** Undefined when the row's text does not parse. */
  readonly latex: string | undefined;
  readonly isEditing: boolean;
  readonly commands: RowCommands;
}
