import type { FormulaLayouts } from '../../scene/formulaLayout';
import type { SceneTheme } from '../../scene/sceneTheme';

/** What drawing a board needs besides its content. */
export interface SceneResources {
  readonly theme: SceneTheme;
  readonly formulaLayouts: FormulaLayouts;
  /** `data:` URIs by asset hash. An image that is not on this device yet has no entry. */
  readonly assetUris: ReadonlyMap<string, string>;
  /** Enlarges the lines and labels of figures, but not their frames. Defaults to 1. */
  readonly figureMagnification?: number;
}
