import type { Result } from '@app/core/common/result';
import type { FieldError } from '@app/core/geometry/edits/formulaInputs';
import { listInputOwners } from '@app/core/geometry/edits/inputOwners';
import {
  listInputFields,
  listInputTexts,
  setObjectInput,
} from '@app/core/geometry/edits/objectInputs';
import { renameObject } from '@app/core/geometry/edits/updateObjects';
import { findValueType } from '@app/core/geometry/evaluation/figure';
import { listFormulaSuggestions } from '@app/core/geometry/formulas/formulaSuggestions';
import type { GeometryObject } from '@app/core/geometry/model/geometryObject';
import { parseLabel } from '@app/core/geometry/naming/labels';
import type { PlaneContent } from '@app/core/plane/planeContent';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { usePlaneSession } from '../../planeSession';
import { createFormulaFields, createNameField } from '../forms/createFields';
import { FieldRow } from '../forms/FieldRow';
import { useCommittedFigure, useGeometrySession } from '../geometrySession';

interface Draft {
  /** 0 for the name; the numeric inputs follow. */
  readonly fieldIndex: number;
  readonly text: string;
}

/** The name and the numeric inputs of an object. Typed text is applied when its field is left. */
export function ObjectFields({ object }: { readonly object: GeometryObject }): ReactElement {
  const { store } = usePlaneSession();
  const { evaluateContent } = useGeometrySession();
  const figure = useCommittedFigure();
  const [draft, setDraft] = useState<Draft>();
  const [error, setError] = useState<FieldError>();
  const inputOwner = useMemo(() => listInputOwners(figure, object)[0], [figure, object]);
  const suggestions = useMemo(
    () => listFormulaSuggestions(figure, figure.objects.indexOf(inputOwner)),
    [figure, inputOwner],
  );
  const fields = [
    createNameField(object.label, findValueType(figure, object.id)),
    ...createFormulaFields(
      listInputFields(inputOwner.kind),
      listInputTexts(figure, inputOwner),
      suggestions,
      figure.settings,
    ),
  ];

  function applyDraft({ fieldIndex, text }: Draft): Result<PlaneContent> {
    const content = store.getState().history.present;
    if (text === fields[fieldIndex]?.text) return { ok: true, value: content };
    if (fieldIndex > 0) {
      return setObjectInput(content, evaluateContent, object.id, fieldIndex - 1, text);
    }

    const label = parseLabel(figure, text);
    return label.ok ? { ok: true, value: renameObject(content, object.id, label.value) } : label;
  }

  /** Returns the index of the field if its text was rejected. */
  function commitDraft(): number | undefined {
    if (draft === undefined) return undefined;

    const result = applyDraft(draft);
    if (!result.ok) {
      setError({ fieldIndex: draft.fieldIndex, message: result.error });
      return draft.fieldIndex;
    }
    store.commitEdit(() => result.value);
    setDraft(undefined);
    return undefined;
  }

  // A tap on the canvas closes the inspector without leaving the field first.
  const handleUnmount = useEffectEvent(commitDraft);
  useEffect(() => () => void handleUnmount(), []);

  return (
    <FieldRow
      fields={fields.map((field, index) =>
        index === draft?.fieldIndex ? { ...field, text: draft.text } : field,
      )}
      error={error}
      onChangeText={(fieldIndex, text) => {
        setDraft({ fieldIndex, text });
        setError(undefined);
      }}
      onSubmit={commitDraft}
      onClose={commitDraft}
    />
  );
}
