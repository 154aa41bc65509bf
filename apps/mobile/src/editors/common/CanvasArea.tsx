import type { Size } from '@app/core/math/viewport';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { createLaser, type Laser } from '../../presentation/laser';
import { LaserContext, PresentationContext } from '../../presentation/presentationContext';
import { PresentationOverlay } from '../../presentation/PresentationOverlay';
import { useServices } from '../../services/appServices';
import { createThemedStyles } from '../../theme/useTheme';
import { CanvasSizeListenerContext } from './canvasSizeContext';

interface CanvasAreaProps {
  readonly renderCanvas: (size: Size) => ReactNode;
}

/** Fills the available space, and renders the canvas once that space has been measured. */
export function CanvasArea({ renderCanvas }: CanvasAreaProps): ReactElement {
  const styles = useStyles();
  const stopPresenting = useContext(PresentationContext);
  const reportSize = useContext(CanvasSizeListenerContext);
  const [size, setSize] = useState<Size>();
  const [laser, setLaser] = useState<Laser>();
  const { clock } = useServices();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen measures 0. Keeping the last size keeps the canvas mounted and finite.
    if (layout.width < 1 || layout.height < 1) return;
    const newSize = { width: Math.ceil(layout.width), height: Math.ceil(layout.height) };
    setSize(newSize);
    reportSize(newSize);
  }

  function handleExit(): void {
    setLaser(undefined);
    stopPresenting?.();
  }

  return (
    <View testID="canvas-area" onLayout={handleLayout} style={styles.area}>
      <LaserContext value={laser}>
        {size && renderCanvas(size)}
        {size && stopPresenting && (
          <PresentationOverlay
            size={size}
            onLaserToggle={() => setLaser(laser ? undefined : createLaser(clock))}
            onExit={handleExit}
          />
        )}
      </LaserContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ scene }) => ({
  area: { flex: 1, overflow: 'hidden', backgroundColor: scene.background },
}));
