import { addSolid } from '@app/core/plot3d/plot3dEdits';
import { useState, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';
import { InputList } from '../../../expression/InputList';
import { SliderRow } from '../../../expression/sliders/SliderRow';
import { usePlot3dSession } from '../plot3dSession';
import { RevolutionAxisPicker, SolidFields } from './SolidFields';
import { buildSolidListItems, type SolidListItem } from './solidListItems';
import { SolidPalette } from './SolidPalette';
import { SolidRow } from './SolidRow';
import { useInsertSolid } from './useInsertSolid';

export function SolidsTab(): ReactElement {
  const { store } = usePlot3dSession();
  const insertSolid = useInsertSolid();
  const [expandedSolidId, setExpandedSolidId] = useState<string>();
  const items = buildSolidListItems(
    useStore(store, (state) => state.content),
    expandedSolidId,
  );

  function renderItem({ item }: ListRenderItemInfo<SolidListItem>): ReactElement {
    switch (item.kind) {
      case 'solid':
        return (
          <SolidRow
            solid={item.solid}
            name={item.name}
            isExpanded={item.solid.id === expandedSolidId}
            onExpand={setExpandedSolidId}
          />
        );
      case 'fields':
        return <SolidFields solid={item.solid} fieldNames={item.fieldNames} />;
      case 'axis':
        return <RevolutionAxisPicker solidId={item.solidId} axis={item.axis} />;
      case 'slider':
        return <SliderRow parameter={item.parameter} />;
    }
  }

  return (
    <InputList
      data={items}
      renderItem={renderItem}
      ListFooterComponent={
        <SolidPalette
          onSelect={(kind) =>
            setExpandedSolidId(insertSolid((content, id) => addSolid(content, id, kind)))
          }
        />
      }
    />
  );
}
