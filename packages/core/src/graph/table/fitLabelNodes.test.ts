import { LIGHT_SCENE_THEME } from '../../scene/sceneTheme';
import { buildFitLabelNodes } from './fitLabelNodes';

test('raises the label above an x axis that passes through its usual position', () => {
  const fit = { evaluate: () => 100, equation: { terms: ['y = 100'] }, rSquared: 1 };
  // The x axis is at screen y = 290, so the top of its name is at 267.
  const viewport = { centerX: 0, centerY: 90, scaleX: 1, scaleY: 1, width: 400, height: 400 };

  const nodes = buildFitLabelNodes(fit, viewport, LIGHT_SCENE_THEME);

  expect(Math.max(...nodes.map(({ y }) => y))).toBeLessThan(267);
});
