import { getToolName, type ToolId } from '@app/core/geometry/tools/catalog/toolCatalog';
import { clampNumber } from '@app/core/math/scalar';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../../../theme/theme';
import { createThemedStyles, useTheme } from '../../../../theme/useTheme';
import { AppText } from '../../../../ui/AppText';
import { Touchable } from '../../../../ui/Touchable';
import { useGeometrySession, useToolState } from '../geometrySession';
import { TOOL_GLYPHS } from './toolGlyphs';

const ICON_SIZE = 28;
const MAX_COLUMN_COUNT = 5;
/** At the default text size. Larger text gets fewer columns, so that the names fit. */
const MIN_COLUMN_WIDTH = 72;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  // In a wide window, the tools are in a side panel.
  const gridWidth = Math.min(width, MAX_COLUMN_COUNT * MIN_COLUMN_WIDTH);
  const textScale = clampNumber(fontScale, 1, MAX_CONTROL_FONT_SCALE);
  return Math.floor(gridWidth / (MIN_COLUMN_WIDTH * textScale));
}

export const ToolButton = memo(function ToolButton({ toolId }: { readonly toolId: ToolId }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = `${Math.floor(100 / useColumnCount())}%` as const;
  const { controller } = useGeometrySession();
  const isSelected = useToolState((state) => state.toolId === toolId);
  const { lines, dashedLines, dots } = TOOL_GLYPHS[toolId];
  const name = getToolName(toolId);
  const color = isSelected ? 'accent' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => controller.selectTool(toolId)}
      style={[styles.button, { width }, isSelected && styles.selectedButton]}
    >
      <View aria-hidden>
        <Svg
          width={ICON_SIZE}
          height={ICON_SIZE}
          viewBox="0 0 24 24"
          fill="none"
          stroke={colors[color]}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {lines !== undefined && <Path d={lines} strokeWidth={1.6} />}
          {dashedLines !== undefined && (
            <Path d={dashedLines} strokeWidth={1.4} strokeDasharray={[1.5, 3]} />
          )}
          {dots !== undefined && <Path d={dots} strokeWidth={4.8} />}
        </Svg>
      </View>
      <AppText color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.label}>
        {name.replace(' ', '\n')}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  selectedButton: { backgroundColor: colors.accentBackground },
  // Wider than the button, so that "Perpendicular" is not broken on a small phone.
  label: { width: '124%', fontSize: 11.5, textAlign: 'center' },
}));
