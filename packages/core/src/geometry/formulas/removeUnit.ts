import type { Result } from '../../common/result';
import type { Figure } from '../evaluation/figure';

const NUMBER_WITH_UNIT_PATTERN = /^\s*([-−]?[\d.,]+)\s*([A-Za-z]+)\s*$/;
/** Single letters such as m are missing, because `2m` is a common product with a slider. */
const LENGTH_UNITS = ['mm', 'cm', 'km', 'unit', 'units'];

/** Reads `5 cm` as 5 and `30 N` as 30, and not as products. Other text is returned unchanged. */
export function removeUnit({ objects, settings }: Figure, text: string): Result<string> {
  const [, number, unit] = NUMBER_WITH_UNIT_PATTERN.exec(text) ?? [];
  if (number === undefined || unit === undefined) return { ok: true, value: text };
  if (unit !== settings.forceUnit && !LENGTH_UNITS.includes(unit)) return { ok: true, value: text };

  return objects.some(({ label }) => label === unit)
    ? {
        ok: false,
        error: `${unit} is both a unit and a name here. Type ${number} or ${number}×${unit}.`,
      }
    : { ok: true, value: number };
}
