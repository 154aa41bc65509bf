import type { Measurement } from '@app/core/geometry/measurements/listMeasurements';
import { resolveContentColor } from '@app/core/scene/sceneTheme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../../../theme/useTheme';
import { AppText } from '../../../../ui/AppText';
import { Touchable } from '../../../../ui/Touchable';
import { useGeometrySession } from '../geometrySession';

interface MeasurementRowProps extends Measurement {
  readonly objectId: string;
  readonly color: string;
}

const MeasurementTitle = memo(function MeasurementTitle({
  color,
  caption,
  name,
}: Pick<MeasurementRowProps, 'color' | 'caption' | 'name'>) {
  const styles = useStyles();
  const { scene } = useTheme();

  return (
    <>
      <View style={[styles.swatch, { backgroundColor: resolveContentColor(color, scene) }]} />
      <AppText color="secondaryText" numberOfLines={2} style={styles.title}>
        {caption !== undefined && `${caption} `}
        <AppText variant="math">{name}</AppText>
      </AppText>
    </>
  );
});

/** Every prop is a string, so a drag renders only the rows whose text changes. */
export const MeasurementRow = memo(function MeasurementRow({
  objectId,
  color,
  caption,
  name,
  valueText,
  detailText,
}: MeasurementRowProps) {
  const styles = useStyles();

  const { controller } = useGeometrySession();
  const title = caption === undefined ? name : `${caption} ${name}`;
  return (
    <Touchable
      aria-label={`${title}: ${valueText}`}
      accessibilityHint={detailText}
      onPress={() => controller.selectObject(objectId)}
      style={styles.row}
    >
      <MeasurementTitle color={color} caption={caption} name={name} />
      <View style={styles.values}>
        <AppText variant="number">{valueText}</AppText>
        {detailText !== undefined && (
          <AppText variant="caption" color="secondaryText" style={styles.detail}>
            {detailText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  swatch: { width: 12, height: 12, borderRadius: 6 },
  title: { flex: 1 },
  values: { maxWidth: '62%', alignItems: 'flex-end' },
  detail: { fontVariant: ['tabular-nums'] },
}));
