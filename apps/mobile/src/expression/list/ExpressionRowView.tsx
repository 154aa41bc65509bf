import type { ExpressionError } from '@app/core/expression/expressionError';
import type { SourceRow } from '@app/core/expression/rows/sourceRow';
import type { ReactElement, ReactNode } from 'react';
import { ErrorMessage } from '../ErrorMessage';
import { RowFrame, type RowFrameProps } from './RowFrame';
import type { RowProps } from './rowProps';
import { RowSource } from './RowSource';

interface ExpressionRowViewProps
  extends
    RowProps<SourceRow & { readonly isHidden: boolean }>,
    Pick<RowFrameProps, 'color' | 'swatchFill' | 'menuContent' | 'menuItems' | 'onToggleHidden'> {
  readonly error?: ExpressionError;
  /** Replaces the plain deletion, for example to ask first. */
  readonly onDelete?: () => void;
  /** Details below the row, such as its value or range. */
  readonly children?: ReactNode;
}

export function ExpressionRowView(props: ExpressionRowViewProps): ReactElement {
  const { row, rowNumber, commands, error, isEditing, onDelete, children } = props;
  return (
    <RowFrame
      {...props}
      name={`expression ${rowNumber}`}
      menuTitle={row.source.trim() || `Expression ${rowNumber}`}
      isHidden={row.isHidden}
      hasError={error !== undefined}
      onDuplicate={() => commands.duplicateRow(row.id)}
      onDelete={onDelete ?? (() => commands.deleteRow(row.id))}
    >
      <RowSource {...props} />
      {error && !isEditing && <ErrorMessage message={error.message} />}
      {children}
    </RowFrame>
  );
}
