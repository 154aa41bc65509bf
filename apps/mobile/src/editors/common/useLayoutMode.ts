import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIZE = 700;

export type LayoutMode = 'portraitPhone' | 'landscapePhone' | 'tablet';

/** Classifies the window, not the device, so that a tablet in split view gets a phone layout. */
export function useLayoutMode(): LayoutMode {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) >= MIN_TABLET_SIZE) return 'tablet';
  return width > height ? 'landscapePhone' : 'portraitPhone';
}
