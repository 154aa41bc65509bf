import { createContext, useContext } from 'react';
import type { Laser } from './laser';

/** How much larger lines, points and labels are drawn for an audience. */
export const PRESENTATION_MAGNIFICATION = 1.5;

/** Holds the function that ends the presentation; undefined while editing. */
export const PresentationContext = createContext<(() => void) | undefined>(undefined);

/** Holds the laser while it is on. It then replaces the tool of the canvas. */
export const LaserContext = createContext<Laser | undefined>(undefined);

export function useIsPresenting(): boolean {
  return useContext(PresentationContext) !== undefined;
}
