import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ErrorMessage } from '../../../expression/ErrorMessage';
import { AppText } from '../../../ui/AppText';
import { usePlot3dSession } from '../plot3dSession';
import { MeasureList } from './MeasureList';

interface ObjectMeasuresProps {
  readonly objectId: string;
  readonly formatValue: (value: number) => string;
}

/** What the page reports about a row or a solid: its measures, or why it is not drawn. */
export function ObjectMeasures({ objectId, formatValue }: ObjectMeasuresProps): ReactNode {
  const { viewportStore } = usePlot3dSession();
  const measurement = useStore(
    viewportStore,
    useShallow(({ measurements }) => measurements?.objects[objectId]),
  );

  switch (measurement?.kind) {
    case undefined:
      return null;
    case 'error':
      return <ErrorMessage message={measurement.message} />;
    case 'outOfRange':
      return (
        <AppText variant="caption" color="secondaryText">
          Nothing within the ranges. Change them in View.
        </AppText>
      );
    case 'solid': {
      const { volume, surfaceArea, isClipped } = measurement;
      const suffix = isClipped ? ' (part shown)' : '';
      return (
        <MeasureList
          textsByLabel={{
            Volume: formatValue(volume) + suffix,
            'Surface area': formatValue(surfaceArea) + suffix,
          }}
        />
      );
    }
  }
}
