import { evaluatePlot3d } from '../evaluatePlot3d';
import { createPlot3dContent } from '../test/createPlot3dContent';

function classifySource(source: string) {
  return evaluatePlot3d(createPlot3dContent({ sources: [source] })).rows[0]?.form;
}

test.each([
  ['z=x^2-y^2', 'explicit'],
  ['Z = X² − Y²', 'explicit'],
  ['xy=z', 'explicit'],
  ['sin(x)cos(y)', 'explicit'],
  ['f(u,v)=uv', 'explicit'],
  ['z=x {x>0}', 'explicit'],
  ['z=(a-1)x^2', 'explicit'],
  ['z=1', 'plane'],
  ['ax+by+cz=d', 'plane'],
  ['x/2+y/3=1-z', 'plane'],
  ['y=x^2', 'implicit'],
  ['z=xz+1', 'implicit'],
  ['x^2+y^2+z^2=4', 'implicit'],
  ['x^2+y^2≤z<4', 'inequality'],
  ['2+3', 'value'],
  ['f(x)=x^2', 'empty'],
])('%s is %s', (source, kind) => {
  expect(classifySource(source)?.kind).toBe(kind);
});

test.each([
  ['P=(1,2,3)', []],
  ['(cos t, sin t, t)', ['t']],
  ['(v, u, uv)', ['u', 'v']],
])('%s is a tuple in %j', (source, variables) => {
  expect(classifySource(source)).toMatchObject({ kind: 'tuple', variables });
});

test.each([
  ['x+y+z', 'Add “=”'],
  ['(1,2)', 'three coordinates'],
  ['(x,y,1)', 'Use t for a curve'],
  ['(t,u,v)', 'A surface uses u and v'],
  ['1<2', 'Use x, y or z'],
])('%s is rejected with "%s"', (source, message) => {
  expect(classifySource(source)).toMatchObject({
    error: { message: expect.stringContaining(message) },
  });
});
