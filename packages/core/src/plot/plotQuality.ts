/** `interactive` trades detail for speed while a gesture or an animation runs. */
export type PlotQuality = 'rest' | 'interactive';
