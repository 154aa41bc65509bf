import { areBoundsOverlapping, type Bounds } from '@app/core/math/bounds';
import {
  addVectors,
  getNormalVector,
  getVectorLength,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from '@app/core/math/vector';
import type { Point3 } from '@app/core/plot3d/space/vector3';
import type { Label, Marker } from './drawing';

const LABEL_STYLES = {
  name: { height: 18, gap: 4, font: 'italic 18px "Times New Roman", "Noto Serif", serif' },
  tick: { height: 11, gap: 5, font: '500 11px system-ui, sans-serif' },
} as const;
const HALO_WIDTH = 3.5;
const ARROWHEAD_LENGTH = 11;
const ARROWHEAD_HALF_WIDTH = 4;
/** A line that is shorter on the screen points at the eye, and has no direction there. */
const MIN_DIRECTION_LENGTH = 6;
const UPWARD: Vector = { x: 0, y: -1 };

interface MarkerCanvas {
  readonly context: CanvasRenderingContext2D;
  readonly haloColor: string;
  readonly toScreenPoint: (worldPoint: Point3) => Point;
}

function getScreenDirection(canvas: MarkerCanvas, start: Point3, end: Point3): Vector | undefined {
  const offset = subtractVectors(canvas.toScreenPoint(end), canvas.toScreenPoint(start));
  const length = getVectorLength(offset);
  return length < MIN_DIRECTION_LENGTH ? undefined : scaleVector(offset, 1 / length);
}

function drawShape(canvas: MarkerCanvas, marker: Exclude<Marker, Label>): void {
  const { context } = canvas;
  const { x, y } = canvas.toScreenPoint(marker.point);
  context.save();
  context.translate(x, y);
  context.beginPath();
  if (marker.kind === 'dot') {
    context.arc(0, 0, marker.radius, 0, 2 * Math.PI);
  } else {
    const direction = getScreenDirection(canvas, marker.tail, marker.point);
    if (direction) {
      context.rotate(Math.atan2(direction.y, direction.x));
      context.moveTo(2, 0);
      context.lineTo(2 - ARROWHEAD_LENGTH, ARROWHEAD_HALF_WIDTH);
      context.lineTo(2 - ARROWHEAD_LENGTH, -ARROWHEAD_HALF_WIDTH);
    }
  }
  context.fillStyle = marker.color;
  context.fill();
  context.restore();
}

/** Returns undefined for a tick on an axis that points at the eye. */
function getLabelDirection(canvas: MarkerCanvas, label: Label): Vector | undefined {
  const direction = getScreenDirection(canvas, label.anchor, label.point);
  if (label.kind === 'name') return direction ?? UPWARD;
  if (!direction) return undefined;

  // Of the two perpendiculars, the one toward the lower left, as on a printed graph.
  const perpendicular = getNormalVector(direction);
  return scaleVector(perpendicular, perpendicular.y > perpendicular.x ? 1 : -1);
}

function drawLabel(canvas: MarkerCanvas, label: Label, occupiedBounds: Bounds[]): void {
  const direction = getLabelDirection(canvas, label);
  if (!direction) return;

  const { context } = canvas;
  const { font, height, gap } = LABEL_STYLES[label.kind];
  context.font = font;
  const halfWidth = context.measureText(label.text).width / 2;
  const halfHeight = height / 2;
  const { x, y } = addVectors(canvas.toScreenPoint(label.point), {
    x: direction.x * (halfWidth + gap),
    y: direction.y * (halfHeight + gap),
  });
  const bounds = {
    xMin: x - halfWidth,
    xMax: x + halfWidth,
    yMin: y - halfHeight,
    yMax: y + halfHeight,
  };
  const isOverlapping = occupiedBounds.some((other) => areBoundsOverlapping(bounds, other));
  if (label.kind === 'tick' && isOverlapping) return;

  occupiedBounds.push(bounds);
  context.strokeText(label.text, x, y);
  context.fillStyle = label.color;
  context.fillText(label.text, x, y);
}

export function drawMarkers(canvas: MarkerCanvas, markers: readonly Marker[]): void {
  const { context } = canvas;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = HALO_WIDTH;
  context.strokeStyle = canvas.haloColor;

  const occupiedBounds: Bounds[] = [];
  for (const marker of markers) {
    if (marker.kind === 'dot' || marker.kind === 'arrowhead') drawShape(canvas, marker);
  }
  for (const kind of ['name', 'tick'] as const) {
    for (const marker of markers) {
      if (marker.kind === kind) drawLabel(canvas, marker, occupiedBounds);
    }
  }
}
