import { UNDEFINED_TEXT } from '@app/core/math/formatNumber';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../../theme/useTheme';
import { AppText } from '../../../../ui/AppText';
import { Touchable } from '../../../../ui/Touchable';
import { useGeometrySession } from '../geometrySession';
import { VisibilityButton } from '../inspector/VisibilityButton';

interface StepRowProps {
  readonly objectId: string;
  readonly stepNumber: number;
  readonly name: string;
  readonly description: string;
  readonly isDefined: boolean;
  readonly isHidden: boolean;
  /** Whether a replay has reached this step and no further. */
  readonly isCurrent: boolean;
}

export const StepRow = memo(function StepRow({
  objectId,
  stepNumber,
  name,
  description,
  isDefined,
  isHidden,
  isCurrent,
}: StepRowProps) {
  const styles = useStyles();
  const { controller } = useGeometrySession();
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={`Step ${stepNumber}, ${name}: ${description}${isDefined ? '' : `, ${UNDEFINED_TEXT}`}`}
        onPress={() => controller.selectObject(objectId)}
        style={styles.summary}
      >
        <AppText variant="caption" color="secondaryText" style={styles.stepNumber}>
          {stepNumber}
        </AppText>
        <AppText variant="math" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText
          color={isHidden ? 'secondaryText' : 'text'}
          numberOfLines={3}
          style={styles.description}
        >
          {description}
          {!isDefined && <AppText variant="label" color="warning">{`  ${UNDEFINED_TEXT}`}</AppText>}
        </AppText>
      </Touchable>
      <VisibilityButton objectId={objectId} name={name} isHidden={isHidden} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  currentRow: { backgroundColor: colors.accentBackground },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingVertical: 4,
  },
  stepNumber: { minWidth: 20 },
  name: { minWidth: 40, maxWidth: '30%' },
  description: { flex: 1, fontSize: 14 },
}));
