import { SOLID_KINDS, type SolidKind } from '@app/core/plot3d/solids/solid';
import { SOLID_DEFINITIONS } from '@app/core/plot3d/solids/solidDefinitions';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { Touchable } from '../../../ui/Touchable';

/** Outlines in a 24 × 24 box. */
const ICON_PATHS: Readonly<Record<SolidKind, string>> = {
  cuboid: 'M3 8h13v13H3zM3 8l5-5h13v13l-5 5M16 8l5-5',
  prism: 'M4 3h16v14l-9 5-7-5zM4 3l7 5 9-5M11 8v14',
  pyramid: 'M12 2L2 17l8 5 12-4zM12 2l-2 20',
  cylinder: 'M4 5a8 3 0 0 0 16 0A8 3 0 0 0 4 5v14a8 3 0 0 0 16 0V5',
  cone: 'M12 2L3 18.5a9 3.5 0 0 0 18 0z',
  sphere: 'M2 12a10 10 0 0 0 20 0 10 10 0 0 0-20 0 10 4 0 0 0 20 0',
  revolution: 'M18 3a3 9 0 0 0 0 18 3 9 0 0 0 0-18C10 4 4 8 4 12s6 8 14 9M1 12h3M18 12h5',
};

export function SolidPalette({
  onSelect,
}: {
  readonly onSelect: (kind: SolidKind) => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.palette}>
      <AppText variant="caption" color="secondaryText" style={styles.hint}>
        Tap a solid to add it
      </AppText>
      {SOLID_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={`Add ${kind}`}
          onPress={() => onSelect(kind)}
          style={styles.tile}
        >
          <Svg width={28} height={28} viewBox="0 0 24 24">
            <Path
              d={ICON_PATHS[kind]}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <AppText
            variant="caption"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {SOLID_DEFINITIONS[kind].name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  hint: { width: '100%', paddingHorizontal: 8, paddingVertical: 4 },
  tile: { width: '25%', alignItems: 'center', gap: 4, paddingVertical: 10 },
});
