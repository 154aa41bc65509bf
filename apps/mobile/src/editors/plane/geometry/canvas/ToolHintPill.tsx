import { getToolName } from '@app/core/geometry/tools/catalog/toolCatalog';
import { getToolHint } from '@app/core/geometry/tools/toolState';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE, RADII } from '../../../../theme/theme';
import { createThemedStyles } from '../../../../theme/useTheme';
import { AppText } from '../../../../ui/AppText';
import { Icon } from '../../../../ui/Icon';
import { Touchable } from '../../../../ui/Touchable';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import {
  useCommittedFigure,
  useGeometrySession,
  useToolProgress,
  useToolState,
} from '../geometrySession';

/** The width of the column of floating buttons, with its margins. */
const CANVAS_CONTROLS_WIDTH = 64;

/** Names the tool's next step. Touches on its text reach the canvas below. */
export const ToolHintPill = memo(function ToolHintPill() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { controller } = useGeometrySession();
  const figure = useCommittedFigure();
  const progress = useToolProgress(figure);
  const notice = useToolState((state) => state.notice);
  const hint = getToolHint(figure, progress);
  const message = hint && (notice === undefined ? hint.prompt : `${notice}. ${hint.prompt}`);
  useAnnouncement(message);
  if (hint === undefined) return null;

  return (
    <View style={[styles.row, { right: insets.right + CANVAS_CONTROLS_WIDTH }]}>
      <View style={styles.pill}>
        <View style={styles.message}>
          <AppText
            role="status"
            color="inverseText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.prompt}
          >
            <AppText
              variant="label"
              color="inverseText"
            >{`${getToolName(progress.toolId)}  `}</AppText>
            {message}
          </AppText>
        </View>
        {hint.finishLabel !== undefined && (
          <Touchable onPress={() => controller.finishTool()}>
            <View style={styles.finishButton}>
              <AppText variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {hint.finishLabel}
              </AppText>
            </View>
          </Touchable>
        )}
        <Touchable
          aria-label="Cancel tool"
          onPress={() => controller.selectTool('drag')}
          style={styles.cancelButton}
        >
          <Icon icon={X} size={18} color="inverseText" />
        </Touchable>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  // `zIndex` keeps the pill above floating buttons that wrap into a second column.
  row: {
    position: 'absolute',
    top: 12,
    left: 12,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.text,
    boxShadow: shadow,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: 4, pointerEvents: 'none' },
  prompt: { fontSize: 14 },
  finishButton: {
    marginLeft: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  cancelButton: { alignItems: 'center' },
}));
