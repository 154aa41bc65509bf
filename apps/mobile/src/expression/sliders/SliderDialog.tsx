import type { Parameter } from '@app/core/expression/parameter';
import { formatNumber } from '@app/core/math/formatNumber';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonProps } from '../../ui/Button';
import type { ChoiceOption } from '../../ui/choice';
import { Dialog } from '../../ui/Dialog';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { NUMBER_INPUT_PROPS, TextField } from '../../ui/TextField';
import { parseSliderForm, type SliderFieldName, type SliderFieldTexts } from './sliderForm';
import { useSliderController } from './SliderProvider';

const PLAYBACK_OPTIONS: readonly ChoiceOption<Parameter['playback']>[] = [
  { value: 'alternate', label: 'Back and forth' },
  { value: 'loop', label: 'Loop' },
];

interface SliderDialogProps {
  readonly parameter: Parameter;
  readonly focusedField: SliderFieldName;
  readonly canDelete: boolean;
  readonly onClose: () => void;
}

export function SliderDialog({
  parameter,
  focusedField,
  canDelete,
  onClose,
}: SliderDialogProps): ReactElement {
  const { updateSlider, deleteSlider } = useSliderController();
  const [texts, setTexts] = useState<SliderFieldTexts>({});
  const [errors, setErrors] = useState<SliderFieldTexts>({});
  const [playback, setPlayback] = useState(parameter.playback);
  const hasChanges = Object.keys(texts).length > 0 || playback !== parameter.playback;

  function submitForm(): void {
    const parsed = parseSliderForm(parameter, texts);
    if (!parsed.ok) {
      setErrors(parsed.error);
      return;
    }
    if (hasChanges) updateSlider(parameter.name, { ...parsed.value, playback });
    onClose();
  }

  function renderField(fieldName: SliderFieldName, label: string): ReactElement {
    return (
      <TextField
        {...NUMBER_INPUT_PROPS}
        label={label}
        value={texts[fieldName] ?? formatNumber(parameter[fieldName])}
        errorMessage={errors[fieldName]}
        autoFocus={fieldName === focusedField}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setTexts({ ...texts, [fieldName]: text });
          setErrors({});
        }}
        onSubmitEditing={submitForm}
        containerStyle={styles.field}
      />
    );
  }

  const secondaryAction: ButtonProps = canDelete
    ? { label: 'Delete slider', variant: 'secondary', onPress: () => deleteSlider(parameter.name) }
    : { label: 'Cancel', variant: 'secondary', onPress: onClose };

  return (
    <Dialog
      title={`Slider ${parameter.name}`}
      hasUnsavedInput={hasChanges}
      onClose={onClose}
      actions={[secondaryAction, { label: 'Save', onPress: submitForm }]}
    >
      <View style={styles.row}>
        {renderField('value', 'Value')}
        {renderField('step', 'Step')}
      </View>
      <View style={styles.row}>
        {renderField('min', 'Min')}
        {renderField('max', 'Max')}
      </View>
      <SegmentedControl
        label="Playback"
        options={PLAYBACK_OPTIONS}
        value={playback}
        onChange={setPlayback}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
