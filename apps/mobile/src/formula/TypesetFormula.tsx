import type { Size } from '@app/core/math/viewport';
import { LAYOUT_FONT_SIZE, type TypesetLayout } from '@app/core/scene/formulaLayout';
import { buildFormulaNode, getFormulaSize } from '@app/core/scene/formulaNode';
import { memo } from 'react';
import { View } from 'react-native';
import { SceneLayerView } from '../canvas/SceneView';
import { useTheme } from '../theme/useTheme';

/** Android draws each `Svg` into a bitmap, and crashes on a very large one. */
const MAX_BITMAP_SIZE: Size = { width: 2048, height: 512 };

/** Keeps anti-aliased edges inside the bitmap. */
const MARGIN = 1;

interface TypesetFormulaProps {
  readonly layout: TypesetLayout;
  /** Read by screen readers. */
  readonly label: string;
  readonly fontSize: number;
  readonly color: string;
}

/** Returns the largest font size at which `layout` fits in `availableSize`. */
export function getFittingFontSize(layout: TypesetLayout, availableSize: Size): number {
  const widthRatio = (availableSize.width - 2 * MARGIN) / layout.width;
  const heightRatio = (availableSize.height - 2 * MARGIN) / layout.height;
  return LAYOUT_FONT_SIZE * Math.max(0, Math.min(widthRatio, heightRatio));
}

export const TypesetFormula = memo(function TypesetFormula(props: TypesetFormulaProps) {
  const { layout, label, color } = props;
  const theme = useTheme().scene;
  const fontSize = Math.min(props.fontSize, getFittingFontSize(layout, MAX_BITMAP_SIZE));
  const topLeft = { x: MARGIN, y: MARGIN };
  const node = buildFormulaNode({
    id: 'formula',
    latex: label,
    layout,
    topLeft,
    fontSize,
    color,
    theme,
  });
  const { width, height } = getFormulaSize(label, layout, fontSize);
  const size = { width: Math.round(width) + 2 * MARGIN, height: Math.round(height) + 2 * MARGIN };

  return (
    <View accessible role="img" aria-label={label} style={size}>
      <SceneLayerView nodes={[node]} {...size} />
    </View>
  );
});
