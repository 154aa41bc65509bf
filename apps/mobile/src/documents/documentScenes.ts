import type { DocumentBody } from '@app/core/document/documentBody';
import type { Scene } from '@app/core/scene/sceneNode';
import type { SceneTheme } from '@app/core/scene/sceneTheme';

export const THUMBNAIL_SIZE = { width: 240, height: 172 };

export interface PictureRequest {
  readonly body: DocumentBody;
  readonly purpose: 'thumbnail' | 'export';
  readonly theme: SceneTheme;
}

export function useBuildDocumentScene(): (request: PictureRequest) => Promise<Scene> {
  return ({ theme }) =>
    Promise.resolve({ ...THUMBNAIL_SIZE, backgroundColor: theme.background, layers: [] });
}
