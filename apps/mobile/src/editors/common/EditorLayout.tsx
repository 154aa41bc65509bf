import type { Size } from '@app/core/math/viewport';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPresenting } from '../../presentation/presentationContext';
import { createThemedStyles } from '../../theme/useTheme';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useBackButton } from '../../ui/useBackButton';
import { useKeyboardHeight } from '../../ui/useKeyboardHeight';
import { CanvasArea } from './CanvasArea';
import { EditorPanel } from './EditorPanel';
import { InitialTabContext } from './initialTabContext';
import { useLayoutMode } from './useLayoutMode';
import { usePanelPosition } from './usePanelPosition';

export interface EditorTab {
  readonly label: string;
  /** Fills the panel and scrolls by itself. Mounted only while its tab is selected. */
  readonly content: ReactNode;
}

interface EditorLayoutProps {
  readonly renderCanvas: (size: Size) => ReactNode;
  readonly tabs: readonly EditorTab[];
  /** The math keyboard while it is open, otherwise undefined. */
  readonly keyboard?: ReactElement;
  /** Replaces the tabs while it is defined, for example to edit the selected object. */
  readonly inspector?: ReactElement;
  /** Replaces the whole panel while presenting. */
  readonly sliders?: ReactElement;
}

/** A canvas with a tabbed panel: below it on a portrait phone, otherwise to its left. */
export function EditorLayout({
  renderCanvas,
  tabs,
  keyboard,
  inspector,
  sliders,
}: EditorLayoutProps): ReactElement {
  const styles = useStyles();
  const layoutMode = useLayoutMode();
  const isPresenting = useIsPresenting();
  const bottomInset = useSafeAreaInsets().bottom;
  const systemKeyboardHeight = useKeyboardHeight();
  const initialTabLabel = useContext(InitialTabContext);
  const initialTabIndex = tabs.findIndex(({ label }) => label === initialTabLabel);
  const [tabIndex, setTabIndex] = useState(Math.max(initialTabIndex, 0));
  const [position, setPosition] = usePanelPosition(inspector !== undefined);

  const hasSheet = layoutMode === 'portraitPhone';
  const isTablet = layoutMode === 'tablet';
  const isTyping = !isTablet && (keyboard !== undefined || systemKeyboardHeight > 0);
  const isKeyboardInPanel = isTablet && !isPresenting;
  useBackButton(hasSheet && position === 'full', () => setPosition('half'));

  function selectTab(index: number): void {
    setTabIndex(index);
    if (position === 'collapsed') setPosition('half');
  }

  return (
    <View style={styles.fill}>
      <View style={[styles.workspace, !hasSheet && !isPresenting && styles.workspaceWithSidePanel]}>
        <CanvasArea renderCanvas={renderCanvas} />
        {isPresenting ? (
          <ScrollView
            keyboardShouldPersistTaps="always"
            style={styles.sliderBar}
            contentContainerStyle={styles.sliders}
          >
            {sliders}
          </ScrollView>
        ) : (
          <EditorPanel
            isSheet={hasSheet}
            position={position}
            onPositionChange={setPosition}
            isTyping={isTyping}
            tabBar={
              inspector ? undefined : (
                <SegmentedControl
                  isTabList
                  label="Panels"
                  options={tabs.map(({ label }, index) => ({ label, value: index }))}
                  value={tabIndex}
                  onChange={selectTab}
                />
              )
            }
          >
            <View key={tabIndex} style={styles.fill}>
              {inspector ?? tabs[tabIndex]?.content}
            </View>
            {isKeyboardInPanel && keyboard}
          </EditorPanel>
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, systemKeyboardHeight) }]}>
        {!isKeyboardInPanel && keyboard}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scene }) => ({
  fill: { flex: 1 },
  workspace: { flex: 1, overflow: 'hidden', backgroundColor: scene.background },
  // The canvas stays the first child in both layouts, so rotating the device does not remount it.
  workspaceWithSidePanel: { flexDirection: 'row-reverse' },
  sliderBar: { flexGrow: 0, maxHeight: '36%', backgroundColor: colors.surface },
  sliders: { alignSelf: 'center', width: '100%', maxWidth: 560 },
  footer: { backgroundColor: colors.surface },
}));
