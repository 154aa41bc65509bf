import { PURPLE } from '../exampleStyles';
import { definePlaneExample } from '../planeExample';

export const RATIONAL_FUNCTION = definePlaneExample({
  type: 'graph',
  title: 'Asymptotes',
  hint: 'Try a = 4: the hole and the asymptote swap places.',
  worldBounds: { xMin: -4.5, xMax: 7.5, yMin: -7, yMax: 8.5 },
  isStretchable: true,
  buildContent: ({ addExpression, setSlider }) => {
    addExpression('y=(x^2-a)/(x^2-3x+2)', { color: PURPLE });
    setSlider('a', { value: 1, min: 0, max: 4 });
  },
});
