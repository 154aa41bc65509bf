import { EMPTY_BODIES, type DocumentBody } from '../document/documentBody';
import type { Bounds } from '../math/bounds';
import { createViewFromBounds, type Size, type View2d } from '../math/viewport';
import type { Example, ExampleCaption } from './example';
import { createPlaneBuilder, type PlaneBuilder } from './planeBuilder';

/** The buttons that float over the right edge of the canvas. */
const CONTROLS_WIDTH_PX = 48;

type PlaneType = 'graph' | 'geometry';

interface PlaneExampleDefinition extends ExampleCaption {
  readonly type: PlaneType;
  /** Visible on a canvas of any size. */
  readonly worldBounds: Bounds;
  /** Scales each axis separately to fill the canvas, which distorts circles and angles. */
  readonly isStretchable?: boolean;
  readonly buildContent: (builder: PlaneBuilder) => void;
}

interface PlaneExample extends Example {
  readonly buildBody: (canvasSize: Size) => DocumentBody<PlaneType>;
}

/** Centres `worldBounds`, or moves them as far left as it takes to clear the canvas controls. */
function createUniformView(worldBounds: Bounds, { width, height }: Size): View2d {
  const view = createViewFromBounds(worldBounds, { width: width - CONTROLS_WIDTH_PX, height });
  const scale = Math.min(view.scaleX, view.scaleY);
  const marginPx = (width - scale * (worldBounds.xMax - worldBounds.xMin)) / 2;
  const overlapPx = Math.max(0, CONTROLS_WIDTH_PX - marginPx);
  return { ...view, centerX: view.centerX + overlapPx / scale, scaleX: scale, scaleY: scale };
}

export function definePlaneExample(definition: PlaneExampleDefinition): PlaneExample {
  const { type, title, hint, tabLabel, worldBounds, isStretchable, buildContent } = definition;
  const createView = isStretchable ? createViewFromBounds : createUniformView;

  function buildBody(canvasSize: Size): DocumentBody<PlaneType> {
    const builder = createPlaneBuilder(EMPTY_BODIES[type].content);
    buildContent(builder);
    return { type, content: builder.getContent(), view: createView(worldBounds, canvasSize) };
  }

  return { type, title, hint, tabLabel, buildBody };
}
