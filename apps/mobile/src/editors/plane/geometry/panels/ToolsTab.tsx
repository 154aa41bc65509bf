import { TOOL_GROUPS, type ToolGroup } from '@app/core/geometry/tools/catalog/toolCatalog';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../../ui/AppText';
import { ChipGroup } from '../../../../ui/ChipGroup';
import { useLayoutMode } from '../../../common/useLayoutMode';
import { useGeometrySession, type ToolsPage } from '../geometrySession';
import { ForceSettings } from './ForceSettings';
import { MeasurementsTab } from './MeasurementsTab';
import { StarterFigures } from './StarterFigures';
import { StepsTab } from './StepsTab';
import { ToolButton } from './ToolButton';

const GROUP_PAGES = Object.keys(TOOL_GROUPS) as ToolGroup[];
const ALL_PAGES: readonly ToolsPage[] = [...GROUP_PAGES, 'Measurements', 'Steps'];

function ToolGroupPage({ group }: { readonly group: ToolGroup }): ReactElement {
  const tools = (
    <>
      <View role="radiogroup" aria-label={`${group} tools`} style={styles.grid}>
        {TOOL_GROUPS[group].map((toolId) => (
          <ToolButton key={toolId} toolId={toolId} />
        ))}
      </View>
      {group === 'Draw' && <StarterFigures />}
      {group === 'Forces' && <ForceSettings />}
    </>
  );
  if (useLayoutMode() !== 'tablet') {
    return <ScrollView keyboardShouldPersistTaps="handled">{tools}</ScrollView>;
  }

  return (
    <>
      {tools}
      <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
        Measurements
      </AppText>
      <MeasurementsTab />
    </>
  );
}

function renderPage(page: ToolsPage): ReactElement {
  if (page === 'Measurements') return <MeasurementsTab />;
  return page === 'Steps' ? <StepsTab /> : <ToolGroupPage group={page} />;
}

interface ToolsTabProps {
  /** Offers Measurements and Steps too, for an editor that has no tabs for them. */
  readonly includesLists?: boolean;
}

export function ToolsTab({ includesLists = false }: ToolsTabProps): ReactElement {
  const { displayStore } = useGeometrySession();
  const page = useStore(displayStore, ({ toolsPage }) => toolsPage);
  return (
    <>
      <ChipGroup
        label="Tool groups"
        horizontalInset={12}
        options={(includesLists ? ALL_PAGES : GROUP_PAGES).map((value) => ({
          value,
          label: value,
        }))}
        value={page}
        onChange={(toolsPage) => displayStore.setState({ toolsPage })}
      />
      {renderPage(page)}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, paddingVertical: 4 },
  heading: { paddingHorizontal: 16, paddingTop: 12 },
});
