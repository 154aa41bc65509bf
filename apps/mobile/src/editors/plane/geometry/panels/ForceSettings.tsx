import { parseNumberInput } from '@app/core/expression/numberInput';
import { updateGeometrySettings } from '@app/core/geometry/edits/updateObjects';
import { getUnitSuffix } from '@app/core/geometry/measurements/formatMeasure';
import {
  MAX_FORCE_UNIT_LENGTH,
  type GeometrySettings,
} from '@app/core/geometry/model/geometryContent';
import { formatNumber } from '@app/core/math/formatNumber';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../../ui/Button';
import { Dialog } from '../../../../ui/Dialog';
import { MATH_INPUT_PROPS, NUMBER_INPUT_PROPS, TextField } from '../../../../ui/TextField';
import { usePlaneSession } from '../../planeSession';

interface ForceScaleDialogProps {
  readonly settings: GeometrySettings;
  readonly onClose: () => void;
}

function ForceScaleDialog({ settings, onClose }: ForceScaleDialogProps): ReactElement {
  const { store } = usePlaneSession();
  const [unit, setUnit] = useState(settings.forceUnit);
  const [scaleText, setScaleText] = useState(formatNumber(settings.forceScale));
  const [errorMessage, setErrorMessage] = useState<string>();

  function saveSettings(): void {
    const scale = parseNumberInput(scaleText);
    if (!scale.ok || scale.value <= 0) {
      setErrorMessage(scale.ok ? 'Use a scale greater than 0.' : scale.error);
      return;
    }
    store.commitEdit((content) =>
      updateGeometrySettings(content, { forceUnit: unit.trim(), forceScale: scale.value }),
    );
    onClose();
  }

  return (
    <Dialog
      title="Force unit and scale"
      hasUnsavedInput
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Save', onPress: saveSettings },
      ]}
    >
      <TextField
        {...MATH_INPUT_PROPS}
        label="Unit"
        value={unit}
        onChangeText={setUnit}
        maxLength={MAX_FORCE_UNIT_LENGTH}
      />
      <TextField
        {...NUMBER_INPUT_PROPS}
        label="Force of an arrow 1 unit long"
        value={scaleText}
        onChangeText={setScaleText}
        errorMessage={errorMessage}
        onSubmitEditing={saveSettings}
      />
    </Dialog>
  );
}

export function ForceSettings(): ReactElement {
  const settings = useStore(usePlaneSession().store, ({ content }) => content.settings.geometry);
  const [isOpen, setIsOpen] = useState(false);
  const scaleText = formatNumber(settings.forceScale) + getUnitSuffix('force', settings);
  return (
    <>
      <Button
        label={`Scale: ${scaleText} per unit`}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ForceScaleDialog settings={settings} onClose={() => setIsOpen(false)} />}
    </>
  );
}
