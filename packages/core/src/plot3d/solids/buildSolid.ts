import type { Result } from '../../common/result';
import { compileExpression, evaluateExpression } from '../../expression/compile';
import type { FunctionTable } from '../../expression/functionTable';
import type { Scope } from '../../expression/scope';
import { clampNumber, FULL_TURN } from '../../math/scalar';
import { MAX_COORDINATE } from '../plot3dSettings';
import { createCuboid, createPrism, createPyramid, createRegularBase } from './polyhedra';
import { createRevolvedSolid } from './revolvedSolid';
import { createCone, createCylinder, createSphere } from './roundSolids';
import type { Solid, SolidFieldName, SolidKind } from './solid';
import { getSolidFieldLabel, listSolidFieldNames } from './solidDefinitions';
import { parseSolidFormula } from './solidFormulas';
import type { SolidGeometry } from './solidGeometry';

const MIN_SIDE_COUNT = 3;
/** A prism has two vertices per side, and each has a letter. */
const MAX_SIDE_COUNT = 12;

type FieldValues = Partial<Record<SolidFieldName, number>>;

/** Completes the sentence "<field> must be …", or returns undefined when `value` is valid. */
function findViolatedRule(fieldName: SolidFieldName, value: number): string | undefined {
  if (!(Math.abs(value) <= MAX_COORDINATE)) return 'a number between −10⁹ and 10⁹';
  switch (fieldName) {
    case 'length':
    case 'width':
    case 'height':
    case 'radius':
    case 'sideLength':
      return value > 0 ? undefined : 'greater than 0';
    case 'sideCount': {
      const isValid = Math.round(value) >= MIN_SIDE_COUNT && Math.round(value) <= MAX_SIDE_COUNT;
      return isValid ? undefined : `from ${MIN_SIDE_COUNT} to ${MAX_SIDE_COUNT}`;
    }
    default:
      return undefined;
  }
}

function evaluateFields(solid: Solid, functions: FunctionTable, scope: Scope): Result<FieldValues> {
  const values: FieldValues = {};
  for (const fieldName of listSolidFieldNames(solid.kind).filter((name) => name !== 'curve')) {
    const label = getSolidFieldLabel(solid.kind, fieldName);
    const formula = parseSolidFormula(
      fieldName,
      solid.formulas[fieldName] ?? '',
      functions,
      scope.angleUnit,
    );
    if (!formula.ok) return { ok: false, error: `${label}: ${formula.error.message}` };

    // In degrees, `90` and `90°` are the same sweep.
    const angleUnit = fieldName === 'sweepDegrees' ? 'degrees' : scope.angleUnit;
    const value = evaluateExpression(formula.value.tree, { ...scope, angleUnit });
    const violatedRule = findViolatedRule(fieldName, value);
    if (violatedRule) return { ok: false, error: `${label} must be ${violatedRule}.` };
    values[fieldName] = value;
  }
  return { ok: true, value: values };
}

function createPrimitive(
  kind: Exclude<SolidKind, 'revolution'>,
  values: FieldValues,
): SolidGeometry {
  const { x = 0, y = 0, z = 0, length = 0, width = 0, height = 0, radius = 0 } = values;
  const { sideCount = 0, sideLength = 0 } = values;
  const position = { x, y, z };
  switch (kind) {
    case 'cuboid':
      return createCuboid({
        x: { min: x, max: x + length },
        y: { min: y, max: y + width },
        z: { min: z, max: z + height },
      });
    case 'prism':
      return createPrism(createRegularBase(position, Math.round(sideCount), sideLength), height);
    case 'pyramid': {
      const apex = { x, y, z: z + height };
      return createPyramid(createRegularBase(position, Math.round(sideCount), sideLength), apex);
    }
    case 'cylinder':
      return createCylinder(position, radius, height);
    case 'cone':
      return createCone(position, radius, height);
    case 'sphere':
      return createSphere(position, radius);
  }
}

/** The error is for the user. */
export function buildSolid(
  solid: Solid,
  functions: FunctionTable,
  scope: Scope,
): Result<SolidGeometry> {
  const values = evaluateFields(solid, functions, scope);
  if (!values.ok) return values;
  if (solid.kind !== 'revolution') {
    return { ok: true, value: createPrimitive(solid.kind, values.value) };
  }

  const curve = parseSolidFormula('curve', solid.formulas.curve ?? '', functions, scope.angleUnit);
  if (!curve.ok) return { ok: false, error: curve.error.message };

  const { tree, variable = 'x' } = curve.value;
  const { rangeStart = 0, rangeEnd = 0, sweepDegrees = 0 } = values.value;
  return createRevolvedSolid({
    variable,
    evaluateCurve: compileExpression(tree, [variable], scope),
    range: { min: rangeStart, max: rangeEnd },
    axis: solid.axis,
    sweepRadians: FULL_TURN * clampNumber(sweepDegrees / 360, 0, 1),
  });
}
