import type { Reflection, TransformSettings } from '@app/core/graph/transform/transformation';
import { updateRowTools } from '@app/core/plane/curveTools/curveToolEdits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceOption } from '../../../ui/choice';
import { ChipGroup } from '../../../ui/ChipGroup';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { ToolCaption, ToolSlider } from '../curveTools/ToolSlider';
import { usePlaneSession } from '../planeSession';

type Section = 'translate' | 'stretch' | 'reflect';

const SECTION_OPTIONS: readonly ChoiceOption<Section>[] = [
  { value: 'translate', label: 'Translate' },
  { value: 'stretch', label: 'Stretch' },
  { value: 'reflect', label: 'Reflect' },
];

const REFLECTION_OPTIONS: readonly ChoiceOption<Reflection>[] = [
  { value: 'none', label: 'None' },
  { value: 'xAxis', label: 'x-axis' },
  { value: 'yAxis', label: 'y-axis' },
  { value: 'origin', label: 'Origin' },
  { value: 'diagonal', label: 'y = x' },
];

interface TransformControlsProps {
  readonly rowId: string;
  readonly settings: TransformSettings;
}

export function TransformControls({ rowId, settings }: TransformControlsProps): ReactElement {
  const { store } = usePlaneSession();
  const [section, setSection] = useState<Section>('translate');
  const { sliderNames } = settings;

  function setReflection(reflection: Reflection): void {
    if (reflection === settings.reflection) return;
    const transform = { ...settings, reflection };
    store.commitEdit((content) => updateRowTools(content, rowId, { transform }));
  }

  return (
    <>
      <View style={styles.sections}>
        <SegmentedControl
          isTabList
          label="Kind of transformation"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'translate' && (
        <>
          <ToolSlider name={sliderNames.shiftX} caption="Move left or right" />
          <ToolSlider name={sliderNames.shiftY} caption="Move down or up" />
        </>
      )}
      {section === 'stretch' && (
        <>
          <ToolSlider name={sliderNames.stretchY} caption="Stretch vertically" />
          <ToolSlider name={sliderNames.stretchX} caption="Stretch horizontally" />
        </>
      )}
      {section === 'reflect' && (
        <>
          <ToolCaption>Reflect in</ToolCaption>
          <ChipGroup
            label="Reflect in"
            options={REFLECTION_OPTIONS}
            value={settings.reflection}
            onChange={setReflection}
          />
          <ToolCaption>The curve is reflected first, then stretched, then moved.</ToolCaption>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sections: { marginHorizontal: 16, marginBottom: 4 } });
