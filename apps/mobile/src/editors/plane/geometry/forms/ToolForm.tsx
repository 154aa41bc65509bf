import type { FieldError } from '@app/core/geometry/edits/formulaInputs';
import { createDefaultLabel } from '@app/core/geometry/edits/objectDefaults';
import { findPartValue } from '@app/core/geometry/evaluation/objectPart';
import { listFormulaSuggestions } from '@app/core/geometry/formulas/formulaSuggestions';
import { parseLabel } from '@app/core/geometry/naming/labels';
import type { ConstructionTool } from '@app/core/geometry/tools/catalog/constructionTool';
import type { FormInput } from '@app/core/geometry/tools/geometryController';
import { hasValueType, LINEAR_TYPES } from '@app/core/geometry/values/geometryValue';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../../ui/AppText';
import { IconButton } from '../../../../ui/IconButton';
import { useCommittedFigure, useGeometrySession, useToolProgress } from '../geometrySession';
import { createFormulaFields, createNameField } from './createFields';
import { DirectionPicker } from './DirectionPicker';
import { FieldRow } from './FieldRow';

/** Collects a tool's typed inputs, while the canvas previews the result. */
export function ToolForm({ tool }: { readonly tool: ConstructionTool }): ReactElement {
  const { fields: formulaFields = [], formOptions = [] } = tool;
  const { controller } = useGeometrySession();
  const figure = useCommittedFigure();
  const { picks } = useToolProgress(figure);
  const suggestions = useMemo(() => listFormulaSuggestions(figure), [figure]);
  const [error, setError] = useState<FieldError>();
  const [input, setInput] = useState<FormInput>(() => ({
    texts: formulaFields.map(({ defaultSource }) => defaultSource),
    label: formOptions.includes('label')
      ? createDefaultLabel(figure, { kind: 'force', parentIds: [] })
      : undefined,
  }));
  useEffect(() => controller.showFormPreview(input), [controller, input]);

  const nameIndex = formulaFields.length;
  const fields = [
    ...createFormulaFields(formulaFields, input.texts, suggestions, figure.settings),
    ...(input.label === undefined ? [] : [createNameField(input.label, 'vector')]),
  ];
  const line = picks
    .map((part) => findPartValue(figure, part))
    .find((value) => hasValueType(value, LINEAR_TYPES));

  function changeText(fieldIndex: number, text: string): void {
    const texts = input.texts.map((otherText, index) => (index === fieldIndex ? text : otherText));
    setInput({ ...input, texts, label: fieldIndex === nameIndex ? text : input.label });
    setError(undefined);
  }

  /** Returns the index of the field with an error, if any. */
  function submitForm(): number | undefined {
    const label = input.label === undefined ? undefined : parseLabel(figure, input.label);
    const submitError =
      label?.ok === false
        ? { fieldIndex: nameIndex, message: label.error }
        : controller.finishTool(input);
    setError(submitError);
    return submitError?.fieldIndex;
  }

  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.form}>
      <FieldRow
        fields={fields}
        initialFieldIndex={0}
        error={error}
        onChangeText={changeText}
        onSubmit={(fieldIndex) => (fieldIndex + 1 < nameIndex ? fieldIndex + 1 : submitForm())}
      >
        <IconButton icon={Check} label="Add to figure" isSelected onPress={submitForm} />
      </FieldRow>
      {line && formOptions.includes('quarterTurnCount') && (
        <DirectionPicker
          line={line}
          quarterTurnCount={input.quarterTurnCount ?? 0}
          onChange={(quarterTurnCount) => setInput({ ...input, quarterTurnCount })}
        />
      )}
      <AppText variant="caption" color="secondaryText">
        Type a number or a formula such as AB/2. A new letter adds a slider. Angles are in degrees.
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: 16, paddingVertical: 8 },
});
