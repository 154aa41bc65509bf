import { act, renderHook } from '@testing-library/react-native';
import { usePanelPosition } from './usePanelPosition';

function openInspectorOnCollapsedPanel() {
  const { result, rerender } = renderHook(usePanelPosition, { initialProps: false });
  const collapsePanel = () => act(() => result.current[1]('collapsed'));
  collapsePanel();
  rerender(true);
  return {
    collapsePanel,
    closeInspector: () => rerender(false),
    getPosition: () => result.current[0],
  };
}

test('an inspector opens a collapsed panel', () => {
  const { getPosition } = openInspectorOnCollapsedPanel();

  expect(getPosition()).toBe('half');
});

test('the panel collapses again when the inspector closes', () => {
  const { getPosition, closeInspector } = openInspectorOnCollapsedPanel();

  closeInspector();

  expect(getPosition()).toBe('collapsed');
});

test('an open inspector can be collapsed', () => {
  const { getPosition, collapsePanel } = openInspectorOnCollapsedPanel();

  collapsePanel();

  expect(getPosition()).toBe('collapsed');
});
