import { getTablePoints } from '@app/core/graph/table/dataTable';
import { createTablePlayer, PLAYED_POINT_COUNT_KEY } from '@app/core/graph/table/tablePlayer';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnimationClock } from '../../../expression/sliders/useAnimationClock';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { usePlaneSession } from '../planeSession';

function useCanPlayTable(): boolean {
  return useStore(
    usePlaneSession().store,
    ({ content: { table } }) => table.isPlotted && getTablePoints(table).length > 1,
  );
}

/** Playback stops when the button unmounts, so the table is never left partly shown. */
export function PlayTableButton(): ReactElement {
  const { store, overrideStore } = usePlaneSession();
  const player = useMemo(
    () => createTablePlayer(() => store.getState().content.table, overrideStore),
    [store, overrideStore],
  );
  const canPlay = useCanPlayTable();
  const isPlaying = useStore(overrideStore, (overrides) => PLAYED_POINT_COUNT_KEY in overrides);
  useAnimationClock(isPlaying, player.advancePlayback);
  useEffect(() => (canPlay ? player.stopPlayback : undefined), [canPlay, player]);

  return (
    <IconButton
      icon={isPlaying ? CircleStop : Play}
      label={isPlaying ? 'Stop playing the table' : 'Play the table'}
      isSelected={isPlaying}
      isDisabled={!canPlay}
      onPress={isPlaying ? player.stopPlayback : player.startPlayback}
    />
  );
}

/** Offers playback while presenting, when the Table tab is hidden. */
export function PlayTableRow(): ReactNode {
  if (!useCanPlayTable()) return null;
  return (
    <View style={styles.row}>
      <PlayTableButton />
      <AppText aria-hidden>Table</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
