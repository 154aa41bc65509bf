import { LINE_WIDTHS } from '../../scene/lineStyle';
import { BLUE, GREEN, RED } from '../exampleStyles';
import { definePlaneExample } from '../planeExample';

export const LINEAR_PROGRAMMING = definePlaneExample({
  type: 'graph',
  title: 'Linear programming',
  hint: 'Raise k until the red line leaves the darkest region.',
  worldBounds: { xMin: -1.2, xMax: 8.6, yMin: -1, yMax: 7.5 },
  buildContent: ({ addExpression, setSlider }) => {
    addExpression('30x+40y=k', { color: RED, width: LINE_WIDTHS.thick });
    addExpression('2x+y<=10{x>=0}{y>=0}', { color: BLUE });
    addExpression('x+3y<=15{x>=0}{y>=0}', { color: GREEN });
    setSlider('k', { value: 120, min: 0, max: 300, step: 2 });
  },
});
