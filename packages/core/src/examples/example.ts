import type { DocumentBody } from '../document/documentBody';
import type { DocumentType } from '../document/documentType';
import type { Size } from '../math/viewport';

/** A document that ships with the app as code, and is built each time it is shown. */
export interface Example {
  readonly type: DocumentType;
  readonly title: string;
  /** Tells the user what to try. It must fit in two short lines above the canvas. */
  readonly hint: string;
  /** The editor tab with the controls that `hint` names, when that is not the first tab. */
  readonly tabLabel?: 'Table' | 'Measurements' | 'Solids';
  /** The body's view frames its content on a canvas of `canvasSize`. */
  readonly buildBody: (canvasSize: Size) => DocumentBody;
}

export type ExampleCaption = Pick<Example, 'title' | 'hint' | 'tabLabel'>;
