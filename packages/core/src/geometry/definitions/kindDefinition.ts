import type { ParameterValues } from '../../expression/scope';
import type { GeometrySettings } from '../model/geometryContent';
import type { GeometryObject, ObjectKind, ObjectOfKind } from '../model/geometryObject';
import type { GeometryValue, ValueOfType, ValueType } from '../values/geometryValue';

/** What a numeric input measures. It selects the unit shown and the range of a new slider. */
export type Quantity = 'number' | 'length' | 'angle' | 'force' | 'sideCount';

export interface FormulaField {
  readonly label: string;
  readonly quantity: Quantity;
  readonly defaultSource: string;
}

/** What a value may depend on besides its object and that object's inputs. */
export interface EvaluationContext {
  readonly settings: GeometrySettings;
  /** An entry under the id of a point on a path replaces its path parameter, to animate it. */
  readonly overrides: ParameterValues;
}

type TypeLists = readonly (readonly ValueType[])[];
type Fields = readonly FormulaField[];
type ParentValues<Parents extends TypeLists> = {
  [Index in keyof Parents]: ValueOfType<Parents[Index][number]>;
};
type Repeated<Tuple extends readonly unknown[], Element> = { [Index in keyof Tuple]: Element };

interface KindTraits<Parents extends TypeLists, Formulas extends Fields> {
  /** Absent for a transformation, whose value has the type of its first parent. */
  readonly valueType?: ValueType;
  /** The value types that each parent may have. */
  readonly parentTypes: Parents;
  /** Allows further parents with the types of the first. */
  readonly isVariadic?: boolean;
  readonly formulaFields?: Formulas;
  /** For a path, the parents that always lie on it. For a point, the parents that it lies on. */
  readonly incidentParentIndices?: readonly number[];
}

/** Inputs are the parents followed by the formulas: as values to evaluate, as text to describe. */
interface KindFunctions<Values, Texts, Instance> {
  /**
   * Called only when every input is defined. The `inputs` array is reused after the call.
   * Absent for a locus, which is not a function of its parents' current values: see `createLocus`.
   */
  readonly evaluate?: (
    inputs: Values,
    object: Instance,
    context: EvaluationContext,
  ) => GeometryValue | undefined;
  readonly describe: (inputs: Texts, object: Instance) => string;
}

export type KindDefinition = KindTraits<TypeLists, Fields> &
  KindFunctions<readonly (GeometryValue | number)[], readonly string[], GeometryObject>;

/** Derives the types of a definition's inputs from its `parentTypes` and `formulaFields`. */
export function defineKind<
  Kind extends ObjectKind,
  const Parents extends TypeLists,
  const Formulas extends Fields = [],
>(
  kind: Kind,
  definition: KindTraits<Parents, Formulas> &
    KindFunctions<
      readonly [...ParentValues<Parents>, ...Repeated<Formulas, number>],
      readonly [...Repeated<Parents, string>, ...Repeated<Formulas, string>],
      ObjectOfKind<Kind>
    >,
): Record<Kind, KindDefinition> {
  // Erasing the tuple types is safe: `evaluateObject` checks the inputs against `parentTypes`.
  return { [kind]: definition } as unknown as Record<Kind, KindDefinition>;
}
