import { createStore } from 'zustand/vanilla';
import type { CreateId } from '../../common/id';
import type { Result } from '../../common/result';
import type { EditorStore, ReadonlyStore } from '../../editor/editorStore';
import type { CanvasPointerHandler } from '../../editor/pointerEvent';
import { createFigureBuilder } from '../edits/figureBuilder';
import { fitForceScale } from '../edits/forceScale';
import { readFormulaInputs, type EvaluateContent, type FieldError } from '../edits/formulaInputs';
import type { GeometryContent } from '../model/geometryContent';
import { MAX_OBJECT_COUNT, MAX_TEXT_LENGTH } from '../model/geometryObject';
import { completeConstruction } from './applyTap';
import type { FormOptions } from './catalog/constructionTool';
import { findConstructionTool, type ToolId } from './catalog/toolCatalog';
import type { ToolCanvas } from './toolCanvas';
import {
  extendGesture,
  getGestureOutcome,
  startGesture,
  type Gesture,
  type ToolContext,
  type ToolOutcome,
} from './toolGesture';
import { isFormOpen, listValidPicks, type ToolState } from './toolState';
import { canFinish } from './toolSteps';

const DEFAULT_FONT_SIZE = 18;
const OBJECT_LIMIT_NOTICE = `A figure can hold ${MAX_OBJECT_COUNT} objects. Delete some first`;
const IDLE_STATE: ToolState = { toolId: 'drag', picks: [] };

export interface FormInput extends FormOptions {
  /** One for each of the tool's fields. */
  readonly texts: readonly string[];
}

export interface GeometryControllerOptions<Content, View> {
  readonly store: Pick<
    EditorStore<Content, View>,
    'getState' | 'previewEdit' | 'commitEdit' | 'cancelPreview'
  >;
  readonly evaluateContent: EvaluateContent<Content>;
  readonly getCanvas: () => ToolCanvas;
  readonly createId: CreateId;
}

/** Connects the pure tools to an editor store. It starts in the Drag tool. */
export interface GeometryController {
  readonly toolStore: ReadonlyStore<ToolState>;
  readonly handlePointerEvent: CanvasPointerHandler;
  /** Abandons the construction in progress, if any. */
  readonly selectTool: (toolId: ToolId) => void;
  /** Switches to the Drag tool, with the object selected. */
  readonly selectObject: (id: string) => void;
  /** Shows what `finishTool` would construct, if `input` is valid. */
  readonly showFormPreview: (input: FormInput) => void;
  /** Ends a tool that has a form, or that takes a variable number of parents. */
  readonly finishTool: (input?: FormInput) => FieldError | undefined;
  /** Adds a text or a formula at the position that the Text tool chose. */
  readonly insertText: (text: string, format: 'plain' | 'latex') => void;
}

export function createGeometryController<Content extends GeometryContent, View>({
  store,
  evaluateContent,
  getCanvas,
  createId,
}: GeometryControllerOptions<Content, View>): GeometryController {
  /** `baseContent` has the sliders and the force scale that a form's inputs need. */
  type Outcome = ToolOutcome & { readonly baseContent?: Content };

  const toolStore = createStore(() => IDLE_STATE);
  let gesture: Gesture | undefined;

  function getCommittedContent(): Content {
    return store.getState().history.present;
  }

  function getContext(): ToolContext {
    const figure = evaluateContent(getCommittedContent());
    const state = toolStore.getState();
    const picks = listValidPicks(figure, state.picks);
    return { figure, state: { ...state, picks }, canvas: getCanvas(), createId };
  }

  function findErrorNotice({ objects, state }: Outcome): string | undefined {
    return objects.length > MAX_OBJECT_COUNT ? OBJECT_LIMIT_NOTICE : state.notice;
  }

  function applyOutcome(content: Content, outcome: Outcome): Content {
    const { objects, baseContent = content } = outcome;
    const isUnchanged = objects === content.objects || findErrorNotice(outcome) !== undefined;
    return isUnchanged ? content : { ...baseContent, objects };
  }

  function commitOutcome(outcome: Outcome): void {
    store.commitEdit((content) => applyOutcome(content, outcome));
    toolStore.setState(
      { ...outcome.state, cursor: undefined, notice: findErrorNotice(outcome) },
      true,
    );
  }

  function showPreview(outcome: Outcome): void {
    store.previewEdit((content) => applyOutcome(content, outcome));
    toolStore.setState({ cursor: outcome.state.cursor });
  }

  function resetState(state: ToolState): void {
    gesture = undefined;
    store.cancelPreview();
    toolStore.setState(state, true);
  }

  const handlePointerEvent: CanvasPointerHandler = (event) => {
    if (event.type === 'cancel') {
      if (gesture?.isCaptured) resetState({ ...toolStore.getState(), cursor: undefined });
      gesture = undefined;
      return undefined;
    }

    const context = getContext();
    if (isFormOpen(context.figure, context.state)) return undefined;

    gesture =
      event.type === 'down'
        ? startGesture(context, event)
        : gesture && extendGesture(gesture, event);
    if (gesture && event.type === 'up') {
      commitOutcome(getGestureOutcome(context, gesture));
      gesture = undefined;
    }
    if (!gesture?.isCaptured) return undefined;

    showPreview(getGestureOutcome(context, gesture));
    return 'capture';
  };

  function getFinishOutcome({ texts, ...options }: FormInput): Result<Outcome, FieldError> {
    const { figure, state, canvas } = getContext();
    const tool = findConstructionTool(state.toolId);
    if (!tool || !(isFormOpen(figure, state) || canFinish(tool, state.picks))) {
      return { ok: true, value: { state, objects: figure.objects } };
    }

    const { fields = [] } = tool;
    const inputs = readFormulaInputs(getCommittedContent(), evaluateContent, { fields, texts });
    if (!inputs.ok) return inputs;

    const { content, formulas, values } = inputs.value;
    const magnitude = values.find((_, index) => fields[index]?.quantity === 'force');
    const baseContent =
      magnitude === undefined ? content : fitForceScale(content, magnitude, canvas.viewport);
    const builder = createFigureBuilder(evaluateContent(baseContent), createId);
    const { picks, notice } = completeConstruction(builder, tool, state.picks, {
      ...options,
      canvas,
      formulas: tool.fields && formulas,
      formulaValues: values,
    });
    // A tool with no steps would reopen its form at once.
    const toolId = tool.steps.length === 0 ? IDLE_STATE.toolId : state.toolId;
    const { objects } = builder.getFigure();
    return { ok: true, value: { objects, baseContent, state: { toolId, picks, notice } } };
  }

  function showFormPreview(input: FormInput): void {
    const outcome = getFinishOutcome(input);
    if (outcome.ok) showPreview(outcome.value);
    else store.cancelPreview();
  }

  function finishTool(input: FormInput = { texts: [] }): FieldError | undefined {
    const outcome = getFinishOutcome(input);
    if (!outcome.ok) return outcome.error;
    commitOutcome(outcome.value);
    return undefined;
  }

  function insertText(text: string, format: 'plain' | 'latex'): void {
    const { figure, state } = getContext();
    const builder = createFigureBuilder(figure, createId);
    if (state.textPosition && text.trim() !== '') {
      builder.addObject({
        kind: 'text',
        parentIds: [],
        position: state.textPosition,
        text: text.slice(0, MAX_TEXT_LENGTH),
        format,
        fontSize: DEFAULT_FONT_SIZE,
      });
    }
    commitOutcome({ objects: builder.getFigure().objects, state: IDLE_STATE });
  }

  return {
    toolStore,
    handlePointerEvent,
    selectTool: (toolId) => resetState({ toolId, picks: [] }),
    selectObject: (id) => resetState({ ...IDLE_STATE, picks: [{ id }] }),
    showFormPreview,
    finishTool,
    insertText,
  };
}
