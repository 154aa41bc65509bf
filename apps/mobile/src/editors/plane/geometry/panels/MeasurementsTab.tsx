import { updateGeometrySettings } from '@app/core/geometry/edits/updateObjects';
import { isInEquilibrium } from '@app/core/geometry/measurements/equilibrium';
import {
  listMeasuredObjects,
  listMeasurements,
} from '@app/core/geometry/measurements/listMeasurements';
import { findValue } from '@app/core/geometry/evaluation/figure';
import { MAX_DECIMAL_COUNT } from '@app/core/geometry/model/geometryContent';
import type { GeometryObject } from '@app/core/geometry/model/geometryObject';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SliderList } from '../../../../expression/sliders/SliderList';
import { EmptyState } from '../../../../ui/EmptyState';
import { Notice } from '../../../../ui/Notice';
import { usePlaneSession } from '../../planeSession';
import { useCommittedFigure } from '../geometrySession';
import { OptionRow } from '../inspector/OptionRow';
import { MeasurementRow } from './MeasurementRow';

const DECIMAL_COUNT_OPTIONS = Array.from({ length: MAX_DECIMAL_COUNT + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

function ObjectMeasurements({ object }: { readonly object: GeometryObject }): ReactNode {
  const { evaluationStore } = usePlaneSession();
  // Subscribes to this object's value only, which keeps its identity while other objects move.
  useStore(evaluationStore, ({ figure }) => findValue(figure, object.id));
  return listMeasurements(evaluationStore.getState().figure, object).map((measurement, index) => (
    <MeasurementRow key={index} {...measurement} objectId={object.id} color={object.style.color} />
  ));
}

function ListHeader(): ReactElement {
  const { store, evaluationStore } = usePlaneSession();
  const parameters = useStore(store, ({ content }) => content.parameters);
  const hasEquilibrium = useStore(evaluationStore, ({ figure }) =>
    figure.objects.some((object) => isInEquilibrium(figure, object)),
  );
  return (
    <>
      <SliderList parameters={parameters} />
      {hasEquilibrium && (
        <Notice tone="success" message="These forces are in equilibrium." style={styles.notice} />
      )}
    </>
  );
}

export function MeasurementsTab(): ReactElement {
  const { store } = usePlaneSession();
  const figure = useCommittedFigure();
  const objects = useMemo(() => listMeasuredObjects(figure), [figure]);
  const precisionPicker = (
    <View style={styles.footer}>
      <OptionRow
        label="Decimal places (angles show one fewer)"
        options={DECIMAL_COUNT_OPTIONS}
        value={figure.settings.decimalCount}
        onChange={(decimalCount) =>
          store.commitEdit((content) => updateGeometrySettings(content, { decimalCount }))
        }
      />
    </View>
  );

  return (
    <FlatList
      data={objects}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ObjectMeasurements object={item} />}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={ListHeader}
      ListFooterComponent={objects.length > 0 ? precisionPicker : null}
      ListEmptyComponent={
        <EmptyState
          title="Nothing to measure yet"
          message="Draw a segment, polygon, circle or angle, and its measurements appear here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 16, marginVertical: 4 },
  footer: { padding: 16 },
});
