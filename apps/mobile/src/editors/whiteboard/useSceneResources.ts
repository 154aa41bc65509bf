import { getPageTheme } from '@app/core/whiteboard/page';
import type { SceneResources } from '@app/core/whiteboard/scene/sceneResources';
import { listAssetHashes, listWhiteboardLatex } from '@app/core/whiteboard/whiteboardContent';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFormulaLayouts } from '../../formula/useFormulaLayouts';
import {
  PRESENTATION_MAGNIFICATION,
  useIsPresenting,
} from '../../presentation/presentationContext';
import { useStorage } from '../../storage/StorageProvider';
import { useTheme } from '../../theme/useTheme';
import { useWhiteboard } from './whiteboardContext';

const MISSING_ASSET_POLL_MS = 5000;
const NO_ASSET_URIS: ReadonlyMap<string, string> = new Map();

/** Loads the board's formulas and images. The result's identity changes only with its contents. */
export function useSceneResources(): SceneResources {
  const { assets } = useStorage();
  const content = useStore(useWhiteboard().store, (state) => state.content);
  const theme = getPageTheme(content.page.color, useTheme().scene);
  const figureMagnification = useIsPresenting() ? PRESENTATION_MAGNIFICATION : 1;
  const formulaLayouts = useFormulaLayouts(useMemo(() => listWhiteboardLatex(content), [content]));
  const assetHashes = useMemo(() => listAssetHashes(content), [content]);
  const { data: assetUris = NO_ASSET_URIS } = useQuery({
    queryKey: ['assets', assetHashes],
    queryFn: () => assets.readAssets(assetHashes),
    placeholderData: keepPreviousData,
    // Sync downloads images apart from the board, so one may arrive while the board is open.
    refetchInterval: ({ state }) =>
      state.data?.size !== assetHashes.length && MISSING_ASSET_POLL_MS,
  });

  return useMemo(
    () => ({ theme, formulaLayouts, assetUris, figureMagnification }),
    [theme, formulaLayouts, assetUris, figureMagnification],
  );
}
