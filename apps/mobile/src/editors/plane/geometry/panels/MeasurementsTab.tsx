import { updateGeometrySettings } from '@app/core/geometry/edits/updateObjects';
import { isInEquilibrium } from '@app/core/geometry/measurements/equilibrium';
import { listMeasuredObjects } from '@app/core/geometry/measurements/listMeasurements';
import { MAX_DECIMAL_COUNT } from '@app/core/geometry/model/geometryContent';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SliderList } from '../../../../expression/sliders/SliderList';
import { EmptyState } from '../../../../ui/EmptyState';
import { Notice } from '../../../../ui/Notice';
import { usePlaneSession } from '../../planeSession';
import { useCommittedFigure } from '../geometrySession';
import { OptionRow } from '../inspector/OptionRow';
import { ObjectMeasurements } from './ObjectMeasurements';

const DECIMAL_COUNT_OPTIONS = Array.from({ length: MAX_DECIMAL_COUNT + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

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
      // Every mounted row renders on each frame of a drag.
      initialNumToRender={6}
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
