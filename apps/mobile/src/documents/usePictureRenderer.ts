import { getDataUriBase64 } from '@app/core/document/dataUri';
import type { DocumentBody } from '@app/core/document/documentBody';
import {
  estimateCanvasSize,
  getPictureSize,
  getPlanePictureViewport,
  type PictureFrame,
} from '@app/core/document/pictureFrame';
import type { Size } from '@app/core/math/viewport';
import { buildPlaneScene, listPlaneLatex } from '@app/core/plane/buildPlaneScene';
import { evaluatePlane } from '@app/core/plane/evaluatePlane';
import type { Scene } from '@app/core/scene/sceneNode';
import type { SceneTheme } from '@app/core/scene/sceneTheme';
import {
  buildWhiteboardScene,
  type BoardPictureKind,
} from '@app/core/whiteboard/scene/whiteboardScene';
import { listAssetHashes, listWhiteboardLatex } from '@app/core/whiteboard/whiteboardContent';
import { Dimensions } from 'react-native';
import { useRenderSnapshot } from '../editors/plot3d/SnapshotRenderer';
import { useFormulaTypesetter } from '../formula/FormulaTypesetterProvider';
import { useStorage } from '../storage/StorageProvider';
import { useRenderPng } from './ImageRenderer';

const PNG_LONGER_SIDE_PX = { thumbnail: 480, export: 2048 } as const;

interface PictureRequest {
  readonly body: DocumentBody;
  readonly purpose: PictureFrame['purpose'];
  readonly theme: SceneTheme;
  /** Known only while the document is open. */
  readonly canvasSize?: Size;
  /** Set for SVG and PDF, which keep the detail that a reader can zoom in to. */
  readonly isVector?: boolean;
}

export interface PictureRenderer {
  /** Waits for every formula and image of the document. */
  readonly buildScene: (request: PictureRequest) => Promise<Scene>;
  /** Resolves to a PNG file in base64. */
  readonly renderPng: (request: PictureRequest) => Promise<string>;
}

function getPictureFrame({ purpose, canvasSize }: PictureRequest): PictureFrame {
  return { purpose, canvasSize: canvasSize ?? estimateCanvasSize(Dimensions.get('window')) };
}

function getBoardPictureKind({ purpose, isVector }: PictureRequest): BoardPictureKind {
  if (purpose === 'thumbnail') return 'thumbnail';
  return isVector ? 'vector' : 'bitmap';
}

function getPixelScale({ width, height }: Size, { purpose }: PictureRequest): number {
  return PNG_LONGER_SIDE_PX[purpose] / Math.max(width, height);
}

/** Draws a document of any type, whether or not its editor is open. */
export function usePictureRenderer(): PictureRenderer {
  const { assets } = useStorage();
  const { typesetFormulas } = useFormulaTypesetter();
  const renderScenePng = useRenderPng();
  const renderPlot3dSnapshot = useRenderSnapshot();

  function renderSnapshot(body: DocumentBody<'3d'>, request: PictureRequest): Promise<string> {
    const size = getPictureSize(body, getPictureFrame(request));
    return renderPlot3dSnapshot({
      content: body.content,
      camera: body.view,
      theme: request.theme,
      size: { ...size, pixelRatio: getPixelScale(size, request) },
    });
  }

  async function buildScene(request: PictureRequest): Promise<Scene> {
    const { body, theme } = request;
    const frame = getPictureFrame(request);
    const size = getPictureSize(body, frame);
    switch (body.type) {
      case 'graph':
      case 'geometry': {
        const formulaLayouts = await typesetFormulas(listPlaneLatex(body.content));
        const evaluation = evaluatePlane(body.content);
        const viewport = getPlanePictureViewport(body, evaluation, frame);
        return buildPlaneScene(evaluation, {
          viewport,
          theme,
          formulaLayouts,
          quality: 'rest',
          isThumbnail: request.purpose === 'thumbnail',
        });
      }
      case 'whiteboard': {
        const formulaLayouts = await typesetFormulas(listWhiteboardLatex(body.content));
        const assetUris = await assets.readAssets(listAssetHashes(body.content));
        const resources = { theme, formulaLayouts, assetUris };
        return buildWhiteboardScene(body.content, size, resources, getBoardPictureKind(request));
      }
      case '3d': {
        const uri = await renderSnapshot(body, request);
        const nodes = [{ kind: 'image', id: 'snapshot', uri, x: 0, y: 0, ...size }] as const;
        return { ...size, backgroundColor: theme.background, layers: [{ id: 'plot', nodes }] };
      }
    }
  }

  async function renderPng(request: PictureRequest): Promise<string> {
    const { body } = request;
    if (body.type === '3d') return getDataUriBase64(await renderSnapshot(body, request));

    const scene = await buildScene(request);
    return renderScenePng({ scene, pixelScale: getPixelScale(scene, request) });
  }

  return { buildScene, renderPng };
}
