import type { Size } from '@app/core/math/viewport';
import type { Scene, SceneNode } from '@app/core/scene/sceneNode';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { renderSceneNodes } from '../canvas/SceneNodeView';
import { useServices } from '../services/appServices';
import { createThemedStyles } from '../theme/useTheme';
import { createRequiredContext } from '../ui/createRequiredContext';
import { usePendingJobs, type PendingJob } from '../ui/usePendingJobs';

const MOUNT_DELAY_MS = 30;
/** react-native-svg decodes an `Image` in the background, and draws nothing until it is done. */
const IMAGE_DECODE_DELAY_MS = 700;
const CAPTURE_TIMEOUT_MS = 20_000;

interface PngRequest {
  readonly scene: Scene;
  /** Image pixels per scene pixel. */
  readonly pixelScale: number;
}

/** Resolves to a PNG file in base64. */
type RenderPng = (request: PngRequest) => Promise<string>;

const [RenderPngContext, useRenderPng] = createRequiredContext<RenderPng>('RenderPngContext');

export { useRenderPng };

function containsImage(node: SceneNode): boolean {
  return node.kind === 'group' ? node.children.some(containsImage) : node.kind === 'image';
}

function getSizeInPixels({ scene, pixelScale }: PngRequest): Size {
  return {
    width: Math.round(scene.width * pixelScale),
    height: Math.round(scene.height * pixelScale),
  };
}

function getSizeInPoints({ scene, pixelScale }: PngRequest): Size {
  return getSizeInPixels({ scene, pixelScale: pixelScale / PixelRatio.get() });
}

function captureSvg(svg: Svg | null, request: PngRequest): Promise<string> {
  // `toDataURL` takes points on iOS and pixels on Android.
  const size = Platform.OS === 'ios' ? getSizeInPoints(request) : getSizeInPixels(request);
  return new Promise((resolve, reject) => {
    svg?.toDataURL((base64) => {
      if (base64) resolve(base64);
      else reject(new Error(`toDataURL returned no data for ${size.width} × ${size.height}`));
    }, size);
  });
}

function CaptureView({ job }: { readonly job: PendingJob<PngRequest, string> }): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const svgRef = useRef<Svg>(null);
  const { width, height, backgroundColor, layers } = job.input.scene;

  useEffect(() => {
    const cancelCapture = clock.startTimer(
      () => void captureSvg(svgRef.current, job.input).then(job.resolve, job.reject),
      job.input.scene.layers.some(({ nodes }) => nodes.some(containsImage))
        ? IMAGE_DECODE_DELAY_MS
        : MOUNT_DELAY_MS,
    );
    const cancelTimeout = clock.startTimer(
      () => job.reject(new Error(`toDataURL timed out after ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    return () => {
      cancelCapture();
      cancelTimeout();
    };
  }, [clock, job]);

  // The view has the image's size: iOS draws it into the image unscaled.
  return (
    <View aria-hidden style={styles.host}>
      <Svg
        ref={svgRef}
        {...getSizeInPoints(job.input)}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <Rect width={width} height={height} fill={backgroundColor} />
        {renderSceneNodes(layers.map(({ id, nodes }) => ({ kind: 'group', id, children: nodes })))}
      </Svg>
    </View>
  );
}

/**
 * Draws scenes to PNG images for `useRenderPng`. Android captures an `Svg` only after it has been
 * drawn, so each is mounted on the screen, behind the opaque view that holds `children`.
 */
export function ImageRenderer({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { jobs, submitJob } = usePendingJobs<PngRequest, string>();

  return (
    <RenderPngContext value={submitJob}>
      {jobs.map((job) => (
        <ErrorBoundary key={job.id} fallback={null} onError={job.reject}>
          <CaptureView job={job} />
        </ErrorBoundary>
      ))}
      <View style={styles.cover}>{children}</View>
    </RenderPngContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  cover: { flex: 1, backgroundColor: colors.background },
}));
