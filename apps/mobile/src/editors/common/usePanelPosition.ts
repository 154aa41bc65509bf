import { useState } from 'react';
import type { PanelPosition } from './panelPosition';

/** An inspector opens a collapsed panel, which collapses again when the inspector closes. */
export function usePanelPosition(
  hasInspector: boolean,
): readonly [PanelPosition, (position: PanelPosition) => void] {
  const [tabsPosition, setTabsPosition] = useState<PanelPosition>('half');
  const [inspectorPosition, setInspectorPosition] = useState<PanelPosition>();
  if (!hasInspector && inspectorPosition !== undefined) setInspectorPosition(undefined);
  if (!hasInspector) return [tabsPosition, setTabsPosition];

  const initialPosition = tabsPosition === 'collapsed' ? 'half' : tabsPosition;
  return [inspectorPosition ?? initialPosition, setInspectorPosition];
}
