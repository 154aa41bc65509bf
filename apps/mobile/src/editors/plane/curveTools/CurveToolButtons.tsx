import { CURVE_TOOL_KINDS } from '@app/core/graph/curveTools/toolSliders';
import type { ExpressionRow } from '@app/core/graph/expressionRow';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { closeActiveInput, useKeyboardStore } from '../../../expression/keyboard/keyboardStore';
import { RADII } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import {
  CURVE_TOOLS,
  useOpenToolStore,
  useToolDescription,
  type CurveToolKey,
} from './curveToolSession';

function CurveToolButton({ rowId, kind }: CurveToolKey): ReactElement {
  const styles = useStyles();
  const openToolStore = useOpenToolStore();
  const keyboardStore = useKeyboardStore();
  const { label, icon } = CURVE_TOOLS[kind];
  const [resultText = label] = useToolDescription({ rowId, kind });

  function openTool(): void {
    closeActiveInput(keyboardStore);
    openToolStore.setState({ rowId, kind }, true);
  }

  return (
    <Touchable aria-label={`${label}: ${resultText}`} onPress={openTool} style={styles.button}>
      <Icon icon={icon} size={18} color="secondaryText" />
      <AppText variant="number" numberOfLines={1} style={styles.text}>
        {resultText}
      </AppText>
      <Icon icon={ChevronRight} size={18} color="secondaryText" />
    </Touchable>
  );
}

/** Shows the result of each of a row's tools, as a button that opens its panel. */
export function CurveToolButtons({ row }: { readonly row: ExpressionRow }): ReactNode {
  return CURVE_TOOL_KINDS.filter((kind) => row[kind] !== undefined).map((kind) => (
    <CurveToolButton key={kind} rowId={row.id} kind={kind} />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 4,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
