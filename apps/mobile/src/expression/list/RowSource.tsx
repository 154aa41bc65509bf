import type { ExpressionError } from '@app/core/expression/expressionError';
import type { SourceRow } from '@app/core/expression/rows/sourceRow';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Formula } from '../../formula/Formula';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { ErrorMessage } from '../ErrorMessage';
import { MathInput } from '../MathInput';
import { UnderlinedSource } from '../UnderlinedSource';
import type { RowProps } from './rowProps';

const PLACEHOLDER = 'Type an expression';

interface RowSourceProps extends RowProps<SourceRow> {
  readonly error?: ExpressionError;
}

function HorizontalScroller({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.fill}
    >
      {children}
    </ScrollView>
  );
}

/** The typed text above its error message or typeset preview. */
function SourceEditor({ row, rowNumber, latex, error, commands }: RowSourceProps): ReactElement {
  const { colors } = useTheme();
  const finishEditing = (): void => commands.finishEditing(row.id);
  return (
    <>
      <MathInput
        label={`Expression ${rowNumber}`}
        placeholder={PLACEHOLDER}
        value={row.source}
        errorSpan={error?.span}
        onChangeText={(source) => commands.setSource(row.id, source)}
        onSubmit={finishEditing}
        onClose={finishEditing}
      >
        {error && <ErrorMessage message={error.message} />}
      </MathInput>
      {latex !== undefined && (
        <HorizontalScroller>
          <Formula
            isDraft
            latex={latex}
            fallbackText={row.source}
            fontSize={16}
            color={colors.secondaryText}
          />
        </HorizontalScroller>
      )}
    </>
  );
}

/** The row's editor, or a button that opens it: the typeset row, or its text with any error underlined. */
export function RowSource(props: RowSourceProps): ReactElement {
  const { row, rowNumber, error, isEditing, commands } = props;
  const { colors } = useTheme();
  const latex = error === undefined ? props.latex : undefined;
  if (isEditing) return <SourceEditor {...props} latex={latex} />;

  function renderContent(): ReactElement {
    if (error !== undefined) return <UnderlinedSource source={row.source} span={error.span} />;
    if (latex === undefined) return <AppText color="secondaryText">{PLACEHOLDER}</AppText>;
    return <Formula latex={latex} fallbackText={row.source} fontSize={19} color={colors.text} />;
  }

  const button = (
    <Touchable
      aria-label={`Edit expression ${rowNumber}: ${row.source}`}
      onPress={() => commands.startEditing(row.id)}
      style={styles.button}
    >
      {renderContent()}
    </Touchable>
  );
  return latex === undefined ? button : <HorizontalScroller>{button}</HorizontalScroller>;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  fill: { flexGrow: 1 },
  button: { flexGrow: 1, alignItems: 'flex-start', paddingVertical: 4 },
});
