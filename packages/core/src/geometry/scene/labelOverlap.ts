import type { Point } from '../../math/vector';
import type { Size } from '../../math/viewport';

const LINE_GAP_PX = 1;

/** In screen pixels. */
export interface LabelBox extends Size {
  readonly anchor: Point;
  readonly center: Point;
}

/** Returns the first of `otherLabels` that `label` overlaps when its centre is at `centerY`. */
function findOverlappedLabel(
  { center: { x }, width, height }: LabelBox,
  centerY: number,
  otherLabels: readonly LabelBox[],
): LabelBox | undefined {
  // Every pair of labels is compared on each frame, so the loop makes no calls.
  for (let index = 0; index < otherLabels.length; index++) {
    const other = otherLabels[index];
    if (other === undefined) continue;

    const xRatio = (2 * (other.center.x - x)) / (other.width + width);
    if (xRatio * xRatio >= 1) continue;

    const yRatio = (2 * (other.center.y - centerY)) / (other.height + height);
    if (yRatio * yRatio < 1) return other;
  }
  return undefined;
}

function doesCoverAnchor({ anchor, center, width, height }: LabelBox, centerY: number): boolean {
  return Math.abs(anchor.x - center.x) < width / 2 && Math.abs(anchor.y - centerY) < height / 2;
}

/**
 * Returns the y of the centre of `label` after moving it just above or below a label that it
 * overlaps, whichever is nearer and free. When neither is free, the label does not move.
 */
export function findFreeCenterY(label: LabelBox, otherLabels: readonly LabelBox[]): number {
  const { y } = label.center;
  const overlapped = findOverlappedLabel(label, y, otherLabels);
  if (overlapped === undefined) return y;

  const distance = (label.height + overlapped.height) / 2 + LINE_GAP_PX;
  const nearerOffset = y > overlapped.center.y ? distance : -distance;
  const isCenteredOnAnchor = doesCoverAnchor(label, y);
  const isFree = (centerY: number): boolean =>
    (isCenteredOnAnchor || !doesCoverAnchor(label, centerY)) &&
    findOverlappedLabel(label, centerY, otherLabels) === undefined;
  return [overlapped.center.y + nearerOffset, overlapped.center.y - nearerOffset].find(isFree) ?? y;
}
