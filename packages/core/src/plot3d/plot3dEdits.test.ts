import { DEFAULT_PLOT3D_CONTENT, plot3dContentSchema } from './plot3dContent';
import {
  addCuttingPlane,
  addSolid,
  addSweepSlider,
  deleteSolid,
  duplicateSolid,
  setSolidFormula,
  updateSettings,
} from './plot3dEdits';
import { MAX_SOLID_COUNT, SOLID_KINDS } from './solids/solid';
import { createPlot3dContent } from './test/createPlot3dContent';

test.each(SOLID_KINDS)('a new %s passes the schema', (kind) => {
  const content = addSolid(DEFAULT_PLOT3D_CONTENT, 'solid', kind);

  expect(plot3dContentSchema.parse(content)).toEqual(content);
});

test('a letter in a dimension adds a slider', () => {
  const content = createPlot3dContent({ solids: [{ kind: 'sphere' }] });

  expect(setSolidFormula(content, 'solid0', 'radius', '2r').parameters).toMatchObject([
    { name: 'r' },
  ]);
});

test('deleting a solid removes the slider that only it used', () => {
  const content = createPlot3dContent({ solids: [{ kind: 'sphere', radius: 'r' }] });

  expect(deleteSolid(content, 'solid0')).toEqual(DEFAULT_PLOT3D_CONTENT);
});

test('an overlong formula still passes the schema', () => {
  const content = createPlot3dContent({ solids: [{ kind: 'sphere' }] });

  const edited = setSolidFormula(content, 'solid0', 'radius', '1'.repeat(100_000));

  expect(plot3dContentSchema.safeParse(edited).success).toBe(true);
});

test('a duplicate past MAX_SOLID_COUNT is ignored', () => {
  const content = createPlot3dContent({ solids: Array(MAX_SOLID_COUNT).fill({ kind: 'sphere' }) });

  expect(duplicateSolid(content, 'solid0', 'copy')).toBe(content);
});

test('each sweep slider gets an unused name and covers a full turn', () => {
  const content = createPlot3dContent({ solids: [{ kind: 'revolution' }, { kind: 'revolution' }] });

  const { parameters } = addSweepSlider(addSweepSlider(content, 'solid0'), 'solid1');

  expect(parameters).toMatchObject([
    { name: 'α', min: 0, max: 360 },
    { name: 'α_2', min: 0, max: 360 },
  ]);
});

test('the slider of a cutting plane spans the height of its solid', () => {
  const content = createPlot3dContent({ solids: [{ kind: 'cylinder', z: '8', height: '12' }] });

  const { parameters } = addCuttingPlane(content, content.solids[0]!, 'plane');

  expect(parameters).toMatchObject([{ name: 'k', min: 8, value: 14, max: 20 }]);
});

test.each([
  { resolution: 19 },
  { resolution: 101 },
  { xRange: { min: 1, max: 1 } },
  { yRange: { min: 0, max: Infinity } },
  { zRange: { min: 1e8, max: 1e8 + 1 } },
])('the invalid setting %j is ignored', (changes) => {
  expect(updateSettings(DEFAULT_PLOT3D_CONTENT, changes)).toBe(DEFAULT_PLOT3D_CONTENT);
});
