import { formatFocus } from '@app/core/graph/analysis/selectionAnalysis';
import type { Point } from '@app/core/math/vector';
import { toScreenPoint, type Size } from '@app/core/math/viewport';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADII, TYPOGRAPHY } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useSelectionAnalysis, type TraceViewProps } from './traceSession';

const EDGE_MARGIN = 8;
const POINT_GAP = 18;
/** The callout goes below a point that is nearer than this to the top of the canvas. */
const MIN_HEIGHT_ABOVE = 88;

/** Centres the callout on `point` without measuring it: a wider one grows away from the near edge. */
function getAnchorStyle(point: Point, { width, height }: Size, magnification: number): ViewStyle {
  const gap = POINT_GAP * magnification;
  const isAbove = point.y >= MIN_HEIGHT_ABOVE * magnification;
  return {
    minWidth: 2 * Math.max(0, Math.min(point.x, width - point.x) - EDGE_MARGIN),
    maxWidth: width - 2 * EDGE_MARGIN,
    ...(point.x < width / 2 ? { left: EDGE_MARGIN } : { right: EDGE_MARGIN }),
    ...(isAbove ? { bottom: height - point.y + gap } : { top: point.y + gap }),
  };
}

/** Names the focused point of the selected curve, and gives its coordinates. */
export function TraceCallout(props: TraceViewProps): ReactNode {
  const styles = useStyles();
  const focus = useSelectionAnalysis(props)?.focus;
  useAnnouncement(focus && formatFocus(focus));
  if (focus === undefined) return null;

  const { viewport } = props;
  const { magnification } = props.traceSession;
  const { point, title, coordinateText } = focus;
  const anchorStyle = getAnchorStyle(toScreenPoint(viewport, point), viewport, magnification);
  return (
    <View style={[styles.anchor, anchorStyle]}>
      <View accessible role="status" aria-label={formatFocus(focus)} style={styles.callout}>
        {title !== '' && (
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={{ fontSize: TYPOGRAPHY.caption.fontSize * magnification }}
          >
            {title}
          </AppText>
        )}
        <AppText
          variant="math"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.coordinates, { fontSize: TYPOGRAPHY.math.fontSize * magnification }]}
        >
          {coordinateText}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  anchor: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  callout: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  coordinates: { fontStyle: 'normal', fontVariant: ['tabular-nums'] },
}));
