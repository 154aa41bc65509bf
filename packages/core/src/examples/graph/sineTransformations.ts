import { updateAxesSettings } from '../../plane/planeContent';
import { BLUE, GUIDE_LINE } from '../exampleStyles';
import { definePlaneExample } from '../planeExample';

export const SINE_TRANSFORMATIONS = definePlaneExample({
  type: 'graph',
  title: 'Sine waves',
  hint: 'Move each slider. Which stretch, and which shift?',
  worldBounds: { xMin: -1.4, xMax: 7, yMin: -2.6, yMax: 4.4 },
  isStretchable: true,
  buildContent: ({ addExpression, setSlider, applyEdit }) => {
    addExpression('y=a*sin(b(x-c))+d', { color: BLUE });
    addExpression('y=sin(x)', GUIDE_LINE);
    setSlider('a', { value: 2, min: -3, max: 3 });
    setSlider('b', { value: 2, min: 0.5, max: 4 });
    setSlider('c', { value: Math.PI / 4, min: 0, max: Math.PI, step: Math.PI / 48 });
    setSlider('d', { value: 1, min: -2, max: 2 });
    applyEdit((content) => updateAxesSettings(content, { hasAngleTicks: true }));
  },
});
