import { setSumMethod, updateRowTools } from '../../plane/curveTools/curveToolEdits';
import { BLUE, GUIDE_LINE, RED } from '../exampleStyles';
import { definePlaneExample } from '../planeExample';

export const TANGENT_AND_AREA = definePlaneExample({
  type: 'graph',
  title: 'Tangent and area',
  hint: 'Drag the point on the curve, and the ends of the area.',
  worldBounds: { xMin: -1.6, xMax: 2.9, yMin: -1.3, yMax: 6.5 },
  isStretchable: true,
  buildContent: ({ addExpression, setSlider, applyEdit }) => {
    const rowId = addExpression('f(x)=x^2', { color: BLUE });
    addExpression("y=f'(x)", { ...GUIDE_LINE, color: RED });
    setSlider('p', { value: 1, min: -1.5, max: 2.5, step: 0.05 });
    applyEdit((content) =>
      updateRowTools(content, rowId, {
        tangent: { sliderName: 'p', preferredY: 1 },
        area: { bounds: { min: '0', max: '2' } },
      }),
    );
    applyEdit((content) => setSumMethod(content, rowId, 'midpoint'));
  },
});
