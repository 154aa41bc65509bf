import {
  createTestEditor,
  type Coordinates,
  type TestEditor,
} from '@app/core/geometry/test/testEditor';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';

/** A Geometry document that holds what `construct` draws with the tools. */
export function createGeometryDocument(construct: (editor: TestEditor) => void = () => {}) {
  const editor = createTestEditor();
  construct(editor);
  return { type: 'geometry', content: editor.getContent(), view: DEFAULT_PLANE_VIEW } as const;
}

/** A(0, 3), B(−3, −1) and C(4, −1), then A again to close the polygon. */
export const TRIANGLE_TAPS: readonly Coordinates[] = [
  [0, 3],
  [-3, -1],
  [4, -1],
  [0, 3],
];
