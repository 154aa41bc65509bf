import { toPngDataUri } from '@app/core/document/dataUri';
import { THUMBNAIL_SIZE } from '@app/core/document/pictureFrame';
import { EXAMPLES, type ExampleId } from '@app/core/examples/exampleCatalog';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRenderPng } from '../../documents/ImageRenderer';
import { useThumbnailQueues } from '../../documents/thumbnailQueues';
import { usePictureRenderer } from '../../documents/usePictureRenderer';
import { useTheme } from '../../theme/useTheme';

/** About a phone's canvas. On a smaller one, the labels would cover the figure. */
const CANVAS_SIZE = { width: 1.5 * THUMBNAIL_SIZE.width, height: 1.5 * THUMBNAIL_SIZE.height };
const PIXEL_SCALE = 1.5;

/** Returns a `data:` URI, or undefined while there is no picture. It is kept until the app exits. */
export function useExampleThumbnail(exampleId: ExampleId): string | undefined {
  const { buildScene, renderPng } = usePictureRenderer();
  const renderScenePng = useRenderPng();
  const { enqueueDrawing } = useThumbnailQueues();
  const theme = useTheme().scene;

  async function drawThumbnail(): Promise<string> {
    const body = EXAMPLES[exampleId].buildBody(CANVAS_SIZE);
    if (body.type === '3d' || body.type === 'whiteboard') {
      return renderPng({ body, theme, purpose: 'thumbnail' });
    }

    // An export keeps the example's own view, where a thumbnail would fit the figure again.
    const scene = await buildScene({ body, theme, purpose: 'export', canvasSize: CANVAS_SIZE });
    return renderScenePng({ scene, pixelScale: PIXEL_SCALE });
  }

  const { data: base64 } = useQuery({
    queryKey: ['exampleThumbnail', exampleId, theme.isDark],
    // `signal` is aborted when the card unmounts before its turn.
    queryFn: ({ signal }) => enqueueDrawing(async () => (signal.aborted ? null : drawThumbnail())),
    gcTime: Infinity,
    enabled: useIsFocused(),
  });

  return base64 ? toPngDataUri(base64) : undefined;
}
