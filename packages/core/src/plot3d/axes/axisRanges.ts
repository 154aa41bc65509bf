import type { Parameter } from '../../expression/parameter';
import type { Interval } from '../../math/interval';
import { clampNumber } from '../../math/scalar';
import { evaluatePlot3d, type Plot3dEvaluation } from '../evaluatePlot3d';
import type { Plot3dContent } from '../plot3dContent';
import type { Plot3dSettings } from '../plot3dSettings';
import { getIntervalLength, mergeIntervals, type Box } from '../space/box';
import { AXIS_NAMES, mapAxes } from '../space/vector3';
import { getFigureSubject } from './axisFrame';
import { findFigureExtent, type ExtentCache } from './figureExtent';
import { roundAxisRange } from './roundAxisRange';
import type { Cutoffs } from './valueRange';

const DEFAULT_RANGE: Interval = { min: -4, max: 4 };
const SLOPE_CUTOFF_RATIO = 2.5;
/** The ends of the sliders are ignored when they need an axis more than this many times as long. */
const MAX_GROWTH_RATIO = 3;

function getHalfWidth({ xRange, yRange }: Plot3dSettings): number {
  const lengths = [xRange, yRange].map((range) => getIntervalLength(range ?? DEFAULT_RANGE));
  return Math.max(...lengths) / 2;
}

/** The ranges of an empty figure. An automatic z range is as long as the longer of x and y. */
export function getInitialRanges(settings: Plot3dSettings): Box {
  const halfWidth = getHalfWidth(settings);
  return {
    x: settings.xRange ?? DEFAULT_RANGE,
    y: settings.yRange ?? DEFAULT_RANGE,
    z: settings.zRange ?? { min: -halfWidth, max: halfWidth },
  };
}

function getCutoffs(settings: Plot3dSettings): Cutoffs {
  const halfWidth = getHalfWidth(settings);
  return { pole: halfWidth, slope: SLOPE_CUTOFF_RATIO * halfWidth };
}

/** Lengthens the automatic ranges of `box` until they include the objects of `evaluation`. */
function extendRanges(
  box: Box,
  evaluation: Plot3dEvaluation,
  cutoffs: Cutoffs,
  cache: ExtentCache,
): Box {
  const extent = findFigureExtent(evaluation, { box, cutoffs }, cache);
  return mapAxes((axis) => {
    const typedRange = evaluation.settings[`${axis}Range`];
    return typedRange ?? roundAxisRange(mergeIntervals(box[axis], extent[axis])) ?? box[axis];
  });
}

/** The ranges for one set of slider values. A figure of graphs gets a z range that fits tightly. */
export function fitAxisRanges(evaluation: Plot3dEvaluation, cache: ExtentCache): Box {
  const { settings } = evaluation;
  const cutoffs = getCutoffs(settings);
  const poleCutoffs = { ...cutoffs, slope: Infinity };

  // The heights of a graph depend on the x and y ranges, so the other objects come first.
  const rows = evaluation.rows.filter(({ form }) => form.kind !== 'explicit');
  const box = extendRanges(getInitialRanges(settings), { ...evaluation, rows }, poleCutoffs, cache);
  // With equal scales, the full height of a graph would shrink the shapes beside it.
  if (getFigureSubject(evaluation) !== 'graphs') {
    return extendRanges(box, evaluation, cutoffs, cache);
  }

  const extent = findFigureExtent(evaluation, { box, cutoffs: poleCutoffs }, cache);
  return { ...box, z: settings.zRange ?? roundAxisRange(extent.z) ?? box.z };
}

function isGrowthExcessive(extended: Box, reference: Box, settings: Plot3dSettings): boolean {
  const initial = getInitialRanges(settings);
  return AXIS_NAMES.some((axis) => {
    const length = Math.max(getIntervalLength(reference[axis]), getIntervalLength(initial[axis]));
    return getIntervalLength(extended[axis]) > MAX_GROWTH_RATIO * length;
  });
}

/**
 * Ranges that followed the sliders would cancel their effect: `z=a(x^2-y^2)` would never change
 * shape. So the ranges are fitted with the sliders at 1, and extended for both of their ends. The
 * present values, in `evaluation`, move an axis only when an object would be out of range.
 */
export function findAxisRanges(
  content: Plot3dContent,
  evaluation: Plot3dEvaluation,
  cache: ExtentCache,
): Box {
  function evaluateWithValues(getValue: (parameter: Parameter) => number): Plot3dEvaluation {
    const entries = content.parameters.map(
      (parameter) => [parameter.name, getValue(parameter)] as const,
    );
    return evaluatePlot3d(content, Object.fromEntries(entries));
  }

  const cutoffs = getCutoffs(content.settings);
  const referenceEvaluation = evaluateWithValues(({ min, max }) => clampNumber(1, min, max));
  const referenceBox = fitAxisRanges(referenceEvaluation, cache);
  let box = referenceBox;
  for (const end of ['min', 'max'] as const) {
    const endEvaluation = evaluateWithValues((parameter) => parameter[end]);
    const extendedBox = extendRanges(box, endEvaluation, cutoffs, cache);
    if (!isGrowthExcessive(extendedBox, referenceBox, content.settings)) box = extendedBox;
  }
  return extendRanges(box, evaluation, cutoffs, cache);
}
