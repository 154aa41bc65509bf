import { formatMeasure } from '@app/core/plot3d/figure/formatMeasure';
import {
  addCuttingPlane,
  addSweepSlider,
  deleteSolid,
  duplicateSolid,
  updateSolid,
} from '@app/core/plot3d/plot3dEdits';
import type { Solid } from '@app/core/plot3d/solids/solid';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Slice from 'lucide-react-native/icons/slice';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowFrame } from '../../../expression/list/RowFrame';
import { useServices } from '../../../services/appServices';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import type { MenuItem } from '../../../ui/Menu';
import { Touchable } from '../../../ui/Touchable';
import { ObjectMeasures } from '../measures/ObjectMeasures';
import { SolidSections } from '../measures/SectionMeasures';
import { usePlot3dSession } from '../plot3dSession';
import { ColorMapSwatch } from '../style/ColorMapSwatch';
import { SurfaceStylePicker } from '../style/SurfaceStylePicker';
import { useInsertSolid } from './useInsertSolid';

interface SolidRowProps {
  readonly solid: Solid;
  readonly name: string;
  readonly isExpanded: boolean;
  /** Called with undefined to collapse. */
  readonly onExpand: (solidId: string | undefined) => void;
}

export const SolidRow = memo(function SolidRow({
  solid,
  name,
  isExpanded,
  onExpand,
}: SolidRowProps): ReactElement {
  const { id, style, isHidden } = solid;
  const { commitEdit } = usePlot3dSession().store;
  const { createId } = useServices();
  const insertSolid = useInsertSolid();

  function changeSolid(changes: Partial<Pick<Solid, 'style' | 'isHidden'>>): void {
    commitEdit((content) => updateSolid(content, id, (current) => ({ ...current, ...changes })));
  }

  // Both commands add a slider, which collapsing the fields brings into view.
  const cutItem: MenuItem = {
    label: 'Cut with a plane',
    icon: Slice,
    onPress: () => {
      commitEdit((content) => addCuttingPlane(content, solid, createId()));
      onExpand(undefined);
    },
  };
  const sweepItem: MenuItem = {
    label: 'Add a sweep slider',
    icon: SlidersHorizontal,
    onPress: () => {
      commitEdit((content) => addSweepSlider(content, id));
      onExpand(undefined);
    },
  };

  return (
    <RowFrame
      name={name}
      menuTitle={name}
      color={style.color}
      swatchFill={style.hasColorMap ? <ColorMapSwatch /> : undefined}
      isHidden={isHidden}
      menuContent={
        <SurfaceStylePicker
          kind="solid"
          value={style}
          onChange={(newStyle) => changeSolid({ style: newStyle })}
        />
      }
      menuItems={solid.kind === 'revolution' ? [sweepItem, cutItem] : [cutItem]}
      onToggleHidden={() => changeSolid({ isHidden: !isHidden })}
      onDuplicate={() => insertSolid((content, copyId) => duplicateSolid(content, id, copyId))}
      onDelete={() => commitEdit((content) => deleteSolid(content, id))}
    >
      <Touchable
        aria-label={`Dimensions of ${name}`}
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? undefined : id)}
        style={styles.header}
      >
        <AppText variant="headline">{name}</AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondaryText" />
      </Touchable>
      <ObjectMeasures objectId={id} formatValue={formatMeasure} />
      {!isHidden && <SolidSections solidId={id} />}
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 4 },
});
