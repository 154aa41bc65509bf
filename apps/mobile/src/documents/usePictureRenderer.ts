import type { Scene } from '@app/core/scene/sceneNode';
import { useBuildDocumentScene, type PictureRequest } from './documentScenes';
import { useRenderPng } from './ImageRenderer';

export interface PictureRenderer {
  readonly buildScene: (request: PictureRequest) => Promise<Scene>;
  /** Resolves to a PNG file in base64. */
  readonly renderPng: (request: PictureRequest) => Promise<string>;
}

export function usePictureRenderer(): PictureRenderer {
  const buildScene = useBuildDocumentScene();
  const renderScenePng = useRenderPng();
  return {
    buildScene,
    renderPng: async (request) =>
      renderScenePng(await buildScene(request), { pixelScale: 2, hasImages: false }),
  };
}
