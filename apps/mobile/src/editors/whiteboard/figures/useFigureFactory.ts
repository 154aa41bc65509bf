import type { DocumentBody } from '@app/core/document/documentBody';
import { parseDocument } from '@app/core/document/parseDocument';
import { estimateCanvasSize } from '@app/core/document/pictureFrame';
import {
  createPlaneFigure,
  createPlot3dFigure,
  getFigureSize,
} from '@app/core/whiteboard/figures/figureItem';
import type { FigureItem } from '@app/core/whiteboard/item';
import type { Size } from '@app/core/math/viewport';
import { LIGHT_SCENE_THEME } from '@app/core/scene/sceneTheme';
import { Dimensions } from 'react-native';
import { useServices } from '../../../services/appServices';
import { useStorage } from '../../../storage/StorageProvider';
import { useRenderSnapshot } from '../../plot3d/SnapshotRenderer';

const SNAPSHOT_PIXEL_RATIO = 2;

interface FigureFactory {
  /** Copies a stored Graph, Geometry or 3D document. Rejects for any other `bodyText`. */
  readonly createFigure: (title: string, bodyText: string) => Promise<FigureItem>;
  /** Draws a 3D document and resolves to the hash of the stored image. */
  readonly saveSnapshot: (body: DocumentBody<'3d'>, size: Size) => Promise<string>;
}

export function useFigureFactory(): FigureFactory {
  const { createId } = useServices();
  const { assets } = useStorage();
  const renderSnapshot = useRenderSnapshot();

  async function saveSnapshot({ content, view }: DocumentBody<'3d'>, size: Size): Promise<string> {
    const dataUri = await renderSnapshot({
      content,
      camera: view,
      // The snapshot also appears in exports, which use the light theme.
      theme: LIGHT_SCENE_THEME,
      size: { ...size, pixelRatio: SNAPSHOT_PIXEL_RATIO },
    });
    return assets.saveAsset(dataUri);
  }

  async function createFigure(title: string, bodyText: string): Promise<FigureItem> {
    const parsed = parseDocument(bodyText);
    if (!parsed.ok || parsed.value.type === 'whiteboard') {
      throw new Error(`the document with title (${title}) is unreadable or is a whiteboard`);
    }

    const body = parsed.value;
    const canvasSize = estimateCanvasSize(Dimensions.get('window'));
    if (body.type !== '3d') return createPlaneFigure(createId(), { title, ...body }, canvasSize);

    const size = getFigureSize(canvasSize);
    const assetHash = await saveSnapshot(body, size);
    return createPlot3dFigure(createId(), { title, ...body }, { assetHash, size });
  }

  return { createFigure, saveSnapshot };
}
