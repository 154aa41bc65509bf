import { LINE_WIDTHS } from '../../scene/lineStyle';
import { CONTENT_COLORS } from '../../scene/sceneTheme';
import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import { findValueType, type Figure } from '../evaluation/figure';
import type { Construction, ObjectKind, ObjectStyle } from '../model/geometryObject';
import { createLabel } from '../naming/labels';
import type { ValueType } from '../values/geometryValue';

export const FILL_OPACITIES = { none: 0, light: 0.1, medium: 0.2, strong: 0.5 } as const;

interface ObjectDefaults {
  readonly labelStems: string;
  /** Labels start at l₁ and not at l, which leaves the plain letters free for sliders. */
  readonly isNumbered?: boolean;
  readonly style?: Partial<ObjectStyle>;
}

const { blue, red, green, orange, purple, gray, black } = CONTENT_COLORS;

const BASE_STYLE: ObjectStyle = {
  color: blue.color,
  width: LINE_WIDTHS.medium,
  dash: 'solid',
  fillOpacity: FILL_OPACITIES.none,
  isHidden: false,
  isTraced: false,
  labelMode: 'none',
  markCounts: [],
};

const LINE_DEFAULTS: ObjectDefaults = {
  labelStems: 'l',
  isNumbered: true,
  style: { color: gray.color, width: LINE_WIDTHS.thin },
};
const CURVE_DEFAULTS: ObjectDefaults = {
  labelStems: 'c',
  isNumbered: true,
  style: { color: purple.color },
};

const DEFAULTS_BY_TYPE: Readonly<Record<ValueType, ObjectDefaults>> = {
  point: {
    labelStems: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
    style: { color: gray.color, labelMode: 'name' },
  },
  segment: { labelStems: 's', isNumbered: true },
  line: LINE_DEFAULTS,
  ray: LINE_DEFAULTS,
  vector: { labelStems: 'uvw', style: { labelMode: 'name' } },
  circle: CURVE_DEFAULTS,
  arc: CURVE_DEFAULTS,
  conic: CURVE_DEFAULTS,
  graph: CURVE_DEFAULTS,
  locus: { ...CURVE_DEFAULTS, style: { color: red.color } },
  polygon: { labelStems: 'p', isNumbered: true, style: { fillOpacity: FILL_OPACITIES.light } },
  angle: {
    labelStems: 'αβγδφψω',
    style: {
      color: green.color,
      width: LINE_WIDTHS.thin,
      fillOpacity: FILL_OPACITIES.medium,
      labelMode: 'value',
    },
  },
  number: { labelStems: 'k', isNumbered: true, style: { color: black.color } },
  text: { labelStems: 't', isNumbered: true, style: { color: black.color } },
};

const DRAGGABLE_POINT_KINDS: readonly ObjectKind[] = ['point', 'pointOnPath'];
const APPLIED_FORCE_KINDS: readonly ObjectKind[] = ['force', 'forceAlongLine'];

/** New forces take these colours in turn. */
const FORCE_COLORS = [red, blue, orange, purple, green];

export function isDraggablePoint({ kind }: Construction): boolean {
  return DRAGGABLE_POINT_KINDS.includes(kind);
}

export function isForce({ kind }: Construction): boolean {
  return APPLIED_FORCE_KINDS.includes(kind);
}

function getObjectDefaults(figure: Figure, construction: Construction): ObjectDefaults {
  const { kind, parentIds } = construction;
  const valueType = KIND_DEFINITIONS[kind].valueType ?? findValueType(figure, parentIds[0]);
  const defaults = DEFAULTS_BY_TYPE[valueType ?? 'graph'];
  const applyColor = ({ color }: { color: string }): ObjectDefaults => ({
    ...defaults,
    style: { ...defaults.style, color },
  });

  if (isDraggablePoint(construction)) return applyColor(blue);
  if (kind === 'resultant') return { ...applyColor(black), labelStems: 'R' };
  if (!isForce(construction)) return defaults;

  const forceCount = figure.objects.filter(isForce).length;
  const color = FORCE_COLORS[forceCount % FORCE_COLORS.length] ?? red;
  return { ...applyColor(color), labelStems: 'F', isNumbered: true };
}

export function createDefaultLabel(figure: Figure, construction: Construction): string {
  const { labelStems, isNumbered } = getObjectDefaults(figure, construction);
  return createLabel(figure, labelStems.split(''), isNumbered ? 1 : 0);
}

export function createDefaultStyle(figure: Figure, construction: Construction): ObjectStyle {
  return { ...BASE_STYLE, ...getObjectDefaults(figure, construction).style };
}
