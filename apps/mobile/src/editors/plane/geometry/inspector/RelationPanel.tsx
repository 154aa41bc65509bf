import { getPartName } from '@app/core/geometry/naming/objectNames';
import { checkClaim, type ClaimStatus } from '@app/core/geometry/relations/checkClaim';
import { describeClaim, listClaims } from '@app/core/geometry/relations/listClaims';
import { listValidPicks } from '@app/core/geometry/tools/toolState';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ThemeColors } from '../../../../theme/theme';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { Icon, type IconComponent } from '../../../../ui/Icon';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import { useCommittedFigure, useGeometrySession, useToolState } from '../geometrySession';

const STATUS_DISPLAYS: Record<
  ClaimStatus,
  { text: string; icon: IconComponent; color: keyof ThemeColors }
> = {
  always: { text: 'True wherever you drag', icon: CircleCheck, color: 'success' },
  inThisArrangement: {
    text: 'True as you drag, until points swap order or sides',
    icon: CircleCheck,
    color: 'success',
  },
  onlyHere: { text: 'True only here: dragging breaks it', icon: CircleAlert, color: 'warning' },
  false: { text: 'Not true', icon: CircleX, color: 'secondaryText' },
  undefined: {
    text: 'Can’t be checked while points coincide or are undefined',
    icon: CircleAlert,
    color: 'secondaryText',
  },
};

const INSTRUCTIONS =
  'Tap three or more points, two or more lines, sides or angles, or inside two triangles. ' +
  'Four segments also compare two ratios.';

/** Lists every relation that applies to the selection, and whether it holds. */
export function RelationPanel(): ReactElement {
  const { controller } = useGeometrySession();
  const figure = useCommittedFigure();
  const picks = useToolState((state) => state.picks);
  const selection = useMemo(() => listValidPicks(figure, picks), [figure, picks]);
  const results = useMemo(
    () =>
      listClaims(figure, selection).map((claim) => ({
        claim,
        statement: describeClaim(figure, claim),
        ...STATUS_DISPLAYS[checkClaim(figure, claim)],
      })),
    [figure, selection],
  );
  useAnnouncement(results.map(({ statement, text }) => `${statement}: ${text}.`).join(' '));

  return (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={selection.length > 0 ? 'math' : 'headline'}
          numberOfLines={1}
          style={styles.fill}
        >
          {selection.map((part) => getPartName(figure, part)).join(', ') || 'Check relation'}
        </AppText>
        {selection.length > 0 && (
          <Button label="Clear" variant="plain" onPress={() => controller.selectTool('relation')} />
        )}
        <Button label="Done" variant="plain" onPress={() => controller.selectTool('drag')} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {results.map(({ claim, statement, text, icon, color }) => (
          <View key={claim.relation} accessible style={styles.result}>
            <Icon icon={icon} color={color} />
            <View style={styles.fill}>
              <AppText>{statement}</AppText>
              <AppText variant="label" color={color}>
                {text}
              </AppText>
            </View>
          </View>
        ))}
        {results.length === 0 && <AppText color="secondaryText">{INSTRUCTIONS}</AppText>}
        <AppText variant="caption" color="secondaryText">
          This is a numerical check, not a proof: it moves the free points and measures again.
          Sliders keep their values.
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16 },
  content: { gap: 12, padding: 16, paddingTop: 4 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
