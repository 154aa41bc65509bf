import type { FormulaField } from '../../definitions/kindDefinition';
import { KIND_DEFINITIONS } from '../../definitions/kindDefinitions';
import type { FigureBuilder } from '../../edits/figureBuilder';
import type { Figure } from '../../evaluation/figure';
import type { ObjectPart } from '../../evaluation/objectPart';
import type { GeometryFormula } from '../../model/geometryFormula';
import type { PlainKind } from '../../model/geometryObject';
import { POINT_TYPES, type ValueType } from '../../values/geometryValue';
import type { SnapQuery } from '../snapping';
import type { ToolCanvas } from '../toolCanvas';

export interface ToolStep {
  readonly prompt: string;
  /** A step that takes only points creates one where there is none, unless it has `canPick`. */
  readonly types: readonly ValueType[];
  readonly canPick?: (figure: Figure, id: string, picks: readonly ObjectPart[]) => boolean;
}

/** What a tool's form collects besides its formulas. */
export interface FormOptions {
  readonly label?: string;
  readonly quarterTurnCount?: number;
}

export interface ToolInputs extends FormOptions {
  /** In the order of the steps. */
  readonly parentIds: readonly string[];
  readonly formulas?: readonly GeometryFormula[];
  readonly formulaValues?: readonly number[];
  readonly canvas: ToolCanvas;
}

/** A row of data, which the generic state machine in `applyTap` reads. */
export interface ConstructionTool {
  readonly name: string;
  readonly steps: readonly ToolStep[];
  /** Lets the user take the steps in any order. Their types must not overlap. */
  readonly isOrderFree?: boolean;
  /** Lets the last step take an object again. Elsewhere a second tap on an object deselects it. */
  readonly canRepeatLastPick?: boolean;
  /** Lets the user finish with `minCount` to `maxCount` parents. The last step repeats. */
  readonly variableCount?: {
    readonly minCount: number;
    readonly maxCount: number;
    readonly finishLabel: string;
  };
  /** When present, a form with these fields follows the steps. */
  readonly fields?: readonly FormulaField[];
  readonly formOptions?: readonly (keyof FormOptions)[];
  /** Tries to complete the construction from the first tap alone, and returns whether it did. */
  readonly tryShortcut?: (builder: FigureBuilder, query: SnapQuery) => boolean;
  /** Returns a message for the user when it cannot construct anything. */
  readonly construct: (builder: FigureBuilder, inputs: ToolInputs) => ToolFailure | void;
}

export interface ToolFailure {
  readonly notice: string;
}

export function createPointSteps(...prompts: readonly string[]): ToolStep[] {
  return prompts.map((prompt) => ({ prompt, types: POINT_TYPES }));
}

/** The tool that prompts for each parent and formula of `kind` in turn, then adds one such object. */
export function createKindTool(
  kind: PlainKind,
  name: string,
  prompts: readonly string[],
): ConstructionTool {
  const { parentTypes, formulaFields } = KIND_DEFINITIONS[kind];
  return {
    name,
    steps: prompts.map((prompt, index) => ({ prompt, types: parentTypes[index] ?? [] })),
    fields: formulaFields,
    construct: (builder, { parentIds, formulas }) => {
      builder.addObject({ kind, parentIds, formulas });
    },
  };
}
