import { rgb } from 'd3-color';

function toLinearChannel(channel: number) {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string) {
  const { r, g, b } = rgb(color);
  return 0.2126 * toLinearChannel(r) + 0.7152 * toLinearChannel(g) + 0.0722 * toLinearChannel(b);
}

/** From 1 to 21, as WCAG defines it. */
export function getContrastRatio(a: string, b: string) {
  const ratio = (getLuminance(a) + 0.05) / (getLuminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
