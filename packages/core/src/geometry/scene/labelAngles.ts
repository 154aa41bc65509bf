import { FULL_TURN } from '../../math/scalar';
import { getNormalVector, subtractVectors, type Vector } from '../../math/vector';
import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { Figure } from '../evaluation/figure';
import type { GeometryValue, PointValue } from '../values/geometryValue';
import { getSide } from '../values/polygons';

/** Labels go to the upper right of a point unless an edge leaves it in that direction. */
export const DEFAULT_LABEL_ANGLE = Math.PI / 4;

/** In radians. It decides between gaps of equal width, as at the crossing of two lines. */
const DEFAULT_ANGLE_BIAS = 0.2;

/** Returns the middle of the widest gap between `edgeAngles`, which it sorts. */
function findWidestGap(edgeAngles: number[]): number {
  edgeAngles.sort((a, b) => a - b);
  let bestAngle = DEFAULT_LABEL_ANGLE;
  let bestScore = -Infinity;
  edgeAngles.forEach((start, index) => {
    const end = edgeAngles[index + 1] ?? edgeAngles[0]! + FULL_TURN;
    const middle = (start + end) / 2;
    const score = end - start + DEFAULT_ANGLE_BIAS * Math.cos(middle - DEFAULT_LABEL_ANGLE);
    if (score <= bestScore) return;
    bestScore = score;
    bestAngle = middle;
  });
  return bestAngle;
}

/** For each point, by index, the direction in radians that is clearest of the lines through it. */
export function listLabelAngles({ objects, structure, values }: Figure): (number | undefined)[] {
  const edgeAngles = new Array<number[] | undefined>(values.length);

  function addEdge(pointIndex: number | undefined, { x, y }: Vector, sign: 1 | -1): void {
    if (pointIndex === undefined) return;
    (edgeAngles[pointIndex] ??= []).push(Math.atan2(sign * y, sign * x));
  }

  function addCrossing(pointIndex: number | undefined, direction: Vector): void {
    addEdge(pointIndex, direction, 1);
    addEdge(pointIndex, direction, -1);
  }

  function addParentPath(pointIndex: number, point: PointValue, path?: GeometryValue): void {
    if (path && 'direction' in path) addCrossing(pointIndex, path.direction);
    if (path && 'center' in path) {
      const radius = subtractVectors(point, path.center);
      addCrossing(pointIndex, getNormalVector(radius));
      addEdge(pointIndex, radius, -1);
    }
  }

  structure.nodes.forEach(({ parentIndices }, index) => {
    const { kind, style } = objects[index]!;
    const { incidentParentIndices } = KIND_DEFINITIONS[kind];
    const value = style.isHidden ? undefined : values[index];
    const firstParent = values[parentIndices[0] ?? index];
    if (value?.type === 'point' && kind === 'midpoint' && firstParent?.type === 'point') {
      addCrossing(index, subtractVectors(value, firstParent));
    } else if (value?.type === 'point') {
      incidentParentIndices?.forEach((inputIndex) =>
        addParentPath(index, value, values[parentIndices[inputIndex]!]),
      );
    } else if (value?.type === 'line' || value?.type === 'ray') {
      incidentParentIndices?.forEach((inputIndex) =>
        addCrossing(parentIndices[inputIndex], value.direction),
      );
    } else if (value?.type === 'segment' || value?.type === 'vector') {
      addEdge(parentIndices[0], value.direction, 1);
      addEdge(parentIndices[1], value.direction, -1);
    } else if (value?.type === 'polygon' && (kind === 'polygon' || kind === 'regularPolygon')) {
      parentIndices.forEach((pointIndex, vertexIndex) => {
        addEdge(pointIndex, getSide(value, vertexIndex).direction, 1);
        addEdge(pointIndex, getSide(value, vertexIndex - 1).direction, -1);
      });
    }
  });
  return edgeAngles.map((angles) => angles && findWidestGap(angles));
}
