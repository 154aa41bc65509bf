import { getVisiblePlaneNames, getVisibleSolidNames } from '@app/core/plot3d/describePlot3d';
import { formatMeasure } from '@app/core/plot3d/figure/formatMeasure';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../ui/AppText';
import { usePlot3dSession } from '../plot3dSession';
import { MeasureList } from './MeasureList';

interface SectionMeasuresProps {
  readonly planeId: string;
  readonly solidId: string;
  /** The name of whichever of the two is not the row that this is shown in. */
  readonly otherName: string;
}

function SectionMeasures({ planeId, solidId, otherName }: SectionMeasuresProps): ReactElement {
  const { viewportStore } = usePlot3dSession();
  const section = useStore(
    viewportStore,
    useShallow(({ measurements }) =>
      measurements?.sections.find(
        (candidate) => candidate.planeId === planeId && candidate.solidId === solidId,
      ),
    ),
  );
  return (
    <>
      <AppText variant="label" numberOfLines={1}>
        {section?.shapeName ?? 'No section'}
        <AppText variant="caption" color="secondaryText">{` · ${otherName}`}</AppText>
      </AppText>
      <MeasureList
        textsByLabel={{
          Area: section ? formatMeasure(section.area) : '–',
          Perimeter: section ? formatMeasure(section.perimeter) : '–',
        }}
      />
    </>
  );
}

export function PlaneSections({ planeId }: { readonly planeId: string }): ReactNode {
  const { store } = usePlot3dSession();
  const solidNames = useStore(
    store,
    useShallow(({ content }) => getVisibleSolidNames(content)),
  );
  return Object.entries(solidNames).map(([solidId, name]) => (
    <SectionMeasures key={solidId} planeId={planeId} solidId={solidId} otherName={name} />
  ));
}

export function SolidSections({ solidId }: { readonly solidId: string }): ReactNode {
  const { store } = usePlot3dSession();
  const planeNames = useStore(
    store,
    useShallow(({ content }) => getVisiblePlaneNames(content)),
  );
  return Object.entries(planeNames).map(([planeId, name]) => (
    <SectionMeasures key={planeId} planeId={planeId} solidId={solidId} otherName={name} />
  ));
}
