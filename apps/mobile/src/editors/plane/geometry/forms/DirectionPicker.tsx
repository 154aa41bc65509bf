import { getTurnedAngle } from '@app/core/geometry/definitions/forceKinds';
import { normalizeAngle } from '@app/core/geometry/values/angles';
import type { LinearValue } from '@app/core/geometry/values/geometryValue';
import { toDegrees } from '@app/core/math/scalar';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../../ui/SegmentedControl';

const ARROWS = '→↗↑↖←↙↓↘';
/** Without this variation selector, iOS draws the diagonal arrows as emoji. */
const TEXT_PRESENTATION = '\uFE0E';
const QUARTER_TURN_COUNTS = [0, 1, 2, 3];

interface DirectionPickerProps {
  readonly line: LinearValue;
  readonly quarterTurnCount: number;
  readonly onChange: (quarterTurnCount: number) => void;
}

/** Chooses one of the four directions along and across `line`. */
export function DirectionPicker({
  line,
  quarterTurnCount,
  onChange,
}: DirectionPickerProps): ReactElement {
  const options = QUARTER_TURN_COUNTS.map((value) => {
    const degrees = Math.round(toDegrees(normalizeAngle(getTurnedAngle(line, value))));
    const arrow = ARROWS.charAt(Math.round((degrees / 360) * ARROWS.length) % ARROWS.length);
    return { value, label: `${arrow}${TEXT_PRESENTATION} ${degrees}°` };
  });
  return (
    <SegmentedControl
      label="Direction"
      options={options}
      value={quarterTurnCount}
      onChange={onChange}
    />
  );
}
