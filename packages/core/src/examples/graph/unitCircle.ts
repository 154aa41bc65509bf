import { updateAxesSettings } from '../../plane/planeContent';
import { BLUE, GUIDE_LINE, RED, THIN_LINE } from '../exampleStyles';
import { definePlaneExample } from '../planeExample';

export const UNIT_CIRCLE = definePlaneExample({
  type: 'graph',
  title: 'Unit circle',
  hint: 'Press play to unroll the circle into a sine wave.',
  worldBounds: { xMin: -1.4, xMax: 6.4, yMin: -1.5, yMax: 1.5 },
  buildContent: ({ addExpression, addObject, setSlider, applyEdit }) => {
    addExpression('y=sin(x){0<=x<=a}', { color: RED });
    addExpression('x^2+y^2=1', { color: BLUE });
    const circlePointId = addExpression('(cos(a), sin(a))', { color: BLUE });
    const wavePointId = addExpression('(a, sin(a))', { color: RED });
    const centerId = addExpression('(0, 0)', { color: BLUE });
    addObject('s1', { kind: 'segment', parentIds: [circlePointId, wavePointId] }, GUIDE_LINE);
    addObject(
      's2',
      { kind: 'segment', parentIds: [centerId, circlePointId] },
      { ...THIN_LINE, color: BLUE },
    );
    setSlider('a', {
      value: (7 * Math.PI) / 4,
      min: 0,
      max: 2 * Math.PI,
      step: Math.PI / 60,
      playback: 'loop',
    });
    applyEdit((content) => updateAxesSettings(content, { hasAngleTicks: true }));
  },
});
