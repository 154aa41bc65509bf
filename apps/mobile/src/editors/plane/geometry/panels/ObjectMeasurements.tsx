import { findValue } from '@app/core/geometry/evaluation/figure';
import { listMeasurements } from '@app/core/geometry/measurements/listMeasurements';
import type { GeometryObject } from '@app/core/geometry/model/geometryObject';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePlaneSession } from '../../planeSession';
import { MeasurementRow } from './MeasurementRow';

export function ObjectMeasurements({ object }: { readonly object: GeometryObject }): ReactNode {
  const { evaluationStore } = usePlaneSession();
  // Subscribes to this object's value only, which keeps its identity while other objects move.
  useStore(evaluationStore, ({ figure }) => findValue(figure, object.id));

  return listMeasurements(evaluationStore.getState().figure, object).map((measurement, index) => (
    <MeasurementRow key={index} {...measurement} objectId={object.id} color={object.style.color} />
  ));
}
