import type { ToolName } from '@app/core/whiteboard/tools/toolSettings';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Lasso from 'lucide-react-native/icons/lasso';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import Sigma from 'lucide-react-native/icons/sigma';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsPresenting } from '../../../presentation/presentationContext';
import type { IconComponent } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { useLayoutMode } from '../../common/useLayoutMode';
import { useWhiteboard } from '../whiteboardContext';
import { FloatingBar } from './FloatingBar';
import { ToolOptions } from './ToolOptions';

/** Eight buttons do not fit a narrower window, so the Text tool is left to the Insert menu. */
const MIN_WIDTH_FOR_ALL_TOOLS = 360;

const TOOLS: readonly { tool: ToolName; label: string; icon: IconComponent }[] = [
  { tool: 'select', label: 'Select', icon: Lasso },
  { tool: 'pen', label: 'Pen', icon: PenLine },
  { tool: 'highlighter', label: 'Highlighter', icon: Highlighter },
  { tool: 'eraser', label: 'Eraser', icon: Eraser },
  { tool: 'shape', label: 'Shapes', icon: Shapes },
  { tool: 'text', label: 'Text', icon: Type },
];

const PRESENTATION_TOOLS: readonly ToolName[] = ['select', 'pen', 'highlighter', 'eraser'];

interface ToolbarProps {
  readonly onFormulaPress: () => void;
  readonly onInsertPress: () => void;
}

/**
 * The tools, with the selected tool's options above them or, on a low screen, beside them.
 * A presentation keeps the tools for writing, and shows options on a second press of the tool.
 */
export function Toolbar({ onFormulaPress, onInsertPress }: ToolbarProps): ReactElement {
  const { store, controller } = useWhiteboard();
  const { left, right, bottom } = useSafeAreaInsets();
  const isPresenting = useIsPresenting();
  const [areOptionsRequested, setAreOptionsRequested] = useState(false);
  const selectedTool = useStore(controller, ({ settings }) => settings.tool);
  const isLandscapePhone = useLayoutMode() === 'landscapePhone';
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_ALL_TOOLS;
  const tools = TOOLS.filter(({ tool }) =>
    isPresenting ? PRESENTATION_TOOLS.includes(tool) : isWide || tool !== 'text',
  );

  function handleToolPress(tool: ToolName): void {
    setAreOptionsRequested(isPresenting && tool === selectedTool && !areOptionsRequested);
    controller.selectTool(tool);
  }

  return (
    <View style={[styles.container, isLandscapePhone && styles.row, { left, right, bottom }]}>
      <FloatingBar label="Tools">
        {tools.map(({ tool, label, icon }) => (
          <IconButton
            key={tool}
            icon={icon}
            label={label}
            isSelected={tool === selectedTool}
            onPress={() => handleToolPress(tool)}
          />
        ))}
        {isPresenting ? (
          <IconButton icon={Undo2} label="Undo" onPress={store.undoEdit} />
        ) : (
          <>
            <IconButton icon={Sigma} label="Formula" onPress={onFormulaPress} />
            <IconButton icon={Plus} label="Add to board" onPress={onInsertPress} />
          </>
        )}
      </FloatingBar>
      {(!isPresenting || areOptionsRequested) && <ToolOptions />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 2,
    paddingBottom: 12,
    pointerEvents: 'box-none',
  },
  // Not centred, or the tools would move whenever the options change.
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', paddingHorizontal: 12 },
});
