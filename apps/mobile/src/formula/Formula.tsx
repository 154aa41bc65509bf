import type { ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import { TYPOGRAPHY } from '../theme/theme';
import { getFittingFontSize, TypesetFormula } from './TypesetFormula';
import { useLatestLayout } from './useLatestLayout';

interface FormulaProps {
  readonly latex: string;
  /** Multiplied by the system's text scale. */
  readonly fontSize: number;
  readonly color: string;
  /** Read by screen readers, and shown before the first layout and on a failure. */
  readonly fallbackText?: string;
  /** Set while the user is typing `latex`, so that each keystroke is not stored. */
  readonly isDraft?: boolean;
  /** The formula shrinks to fit this width. */
  readonly maxWidth?: number;
}

/** Typeset mathematics outside a canvas. Too slow for numbers that change on every frame. */
export function Formula({
  latex,
  fontSize,
  color,
  fallbackText = latex,
  isDraft = false,
  maxWidth = Infinity,
}: FormulaProps): ReactElement {
  const layout = useLatestLayout(latex, isDraft);
  const { fontScale } = useWindowDimensions();

  if (layout?.kind !== 'typeset') {
    return (
      <Text numberOfLines={1} style={[TYPOGRAPHY.math, { fontSize, color }]}>
        {fallbackText}
      </Text>
    );
  }
  const fittingFontSize = getFittingFontSize(layout, { width: maxWidth, height: Infinity });
  return (
    <TypesetFormula
      layout={layout}
      label={fallbackText}
      fontSize={Math.min(fontSize * fontScale, fittingFontSize)}
      color={color}
    />
  );
}
