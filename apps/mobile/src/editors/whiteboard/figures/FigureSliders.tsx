import type { Viewport } from '@app/core/math/viewport';
import { getItemBounds } from '@app/core/whiteboard/itemBounds';
import { toScreenBounds } from '@app/core/whiteboard/whiteboardView';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SliderList } from '../../../expression/sliders/SliderList';
import { SliderControllerProvider } from '../../../expression/sliders/SliderProvider';
import { RADII } from '../../../theme/theme';
import { FloatingSurface } from '../controls/FloatingSurface';
import { useFloatingArea } from '../controls/useControlInsets';
import { useMovingItems } from '../useSelection';
import { getSliderCardFrame } from './sliderCardFrame';
import type { ActiveFigure } from './useActiveFigure';

interface FigureSlidersProps {
  readonly figure: ActiveFigure;
  readonly viewport: Viewport;
  readonly isNavigating: boolean;
}

/** The sliders of the active figure. They are hidden while it moves, and keep playing. */
export function FigureSliders({
  figure,
  viewport,
  isNavigating,
}: FigureSlidersProps): ReactElement {
  const { item, sliders } = figure;
  const { parameters } = item.content;
  const isMoving = useMovingItems() !== undefined || isNavigating;
  const figureBounds = toScreenBounds(viewport, getItemBounds(item));
  const frame = getSliderCardFrame(figureBounds, useFloatingArea(viewport), parameters.length);

  return (
    <SliderControllerProvider controller={sliders}>
      {frame && parameters.length > 0 && !isMoving && (
        <FloatingSurface style={[styles.card, frame]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.list}
          >
            <SliderList parameters={parameters} />
          </ScrollView>
        </FloatingSurface>
      )}
    </SliderControllerProvider>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute' },
  list: { borderRadius: RADII.card },
});
