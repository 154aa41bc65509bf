import { getPointBounds, type Bounds } from '@app/core/math/bounds';
import type { Point } from '@app/core/math/vector';
import { PNG } from 'pngjs';

/** A pixel is ink when one of its channels is below this, which leaves out anti-aliased edges. */
const MAX_INK_CHANNEL = 48;
const CHANNEL_TOLERANCE = 80;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })));

interface InkImage {
  readonly png: PNG;
  readonly inkPixels: readonly Point[];
  readonly inkBounds: Bounds;
}

function getChannels(png: PNG, x: number, y: number) {
  const offset = 4 * (y * png.width + x);
  return [...png.data.subarray(offset, offset + 3)];
}

/** Finds what is drawn on the white background of `screenshot`. */
export function findInk(screenshot: Buffer): InkImage {
  const png = PNG.sync.read(screenshot);
  const inkPixels: Point[] = [];
  for (let index = 0; index < png.width * png.height; index += 1) {
    const darkestChannel = Math.min(
      png.data[4 * index]!,
      png.data[4 * index + 1]!,
      png.data[4 * index + 2]!,
    );
    if (darkestChannel < MAX_INK_CHANNEL) {
      inkPixels.push({ x: index % png.width, y: Math.floor(index / png.width) });
    }
  }
  const inkBounds = getPointBounds(inkPixels);
  if (inkBounds === undefined) throw new Error('screenshot has no ink pixels');
  return { png, inkPixels, inkBounds };
}

/**
 * Aligns the images by the corners of their ink, and returns the fraction of the ink pixels of
 * `source` for which `target` has no similar colour within one pixel.
 */
export function getUnmatchedInkFraction(source: InkImage, target: InkImage) {
  const shiftX = target.inkBounds.xMin - source.inkBounds.xMin;
  const shiftY = target.inkBounds.yMin - source.inkBounds.yMin;
  const unmatchedPixels = source.inkPixels.filter(({ x, y }) => {
    const sourceChannels = getChannels(source.png, x, y);
    return !NEIGHBOR_OFFSETS.some((offset) =>
      getChannels(target.png, x + shiftX + offset.x, y + shiftY + offset.y).every(
        (channel, index) => Math.abs(channel - sourceChannels[index]!) <= CHANNEL_TOLERANCE,
      ),
    );
  });
  return unmatchedPixels.length / source.inkPixels.length;
}
