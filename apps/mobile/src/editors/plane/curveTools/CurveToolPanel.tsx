import { listToolSliderNames } from '@app/core/graph/curveTools/toolSliders';
import { updateRowTools } from '@app/core/plane/curveTools/curveToolEdits';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { InputList } from '../../../expression/InputList';
import { useKeyboardStore } from '../../../expression/keyboard/keyboardStore';
import { useSliderController } from '../../../expression/sliders/SliderProvider';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useBackButton } from '../../../ui/useBackButton';
import { usePlaneSession } from '../planeSession';
import {
  CURVE_TOOLS,
  useCommittedRow,
  useOpenToolStore,
  useToolDescription,
  type CurveToolKey,
} from './curveToolSession';

interface CurveToolPanelProps extends CurveToolKey {
  readonly children: ReactElement;
}

/** One line, so that the sliders below it do not move while it changes. The canvas has the rest. */
function ResultText(props: CurveToolKey): ReactElement {
  const [resultText = 'This row is not a curve'] = useToolDescription(props);
  return (
    <AppText role="status" variant="math" numberOfLines={1} style={styles.result}>
      {resultText}
    </AppText>
  );
}

/** The frame of a tool's controls. It replaces the tabs of the editor's panel. */
export function CurveToolPanel({ rowId, kind, children }: CurveToolPanelProps): ReactElement {
  const { store } = usePlaneSession();
  const openToolStore = useOpenToolStore();
  const row = useCommittedRow(rowId);
  const { pauseSlider } = useSliderController();
  const isTyping = useStore(useKeyboardStore(), ({ target }) => target !== undefined);
  const { label } = CURVE_TOOLS[kind];
  useBackButton(true, closePanel);

  /** The sliders are paused because their buttons leave the screen. */
  function closePanel(): void {
    if (row !== undefined) listToolSliderNames(row).forEach(pauseSlider);
    openToolStore.setState(undefined, true);
  }

  function removeTool(): void {
    closePanel();
    store.commitEdit((content) => updateRowTools(content, rowId, { [kind]: undefined }));
  }

  return (
    <>
      {!isTyping && (
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="caption" color="secondaryText">
              {label}
            </AppText>
            <ResultText rowId={rowId} kind={kind} />
          </View>
          <IconButton icon={Trash} label={`Remove ${label.toLowerCase()}`} onPress={removeTool} />
          <Button label="Done" variant="plain" onPress={closePanel} />
        </View>
      )}
      <InputList data={[children]} renderItem={({ item }) => item} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingVertical: 6 },
  titles: { flex: 1, gap: 2 },
  result: { fontStyle: 'normal', fontVariant: ['tabular-nums'] },
});
