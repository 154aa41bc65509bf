import type { GeometryObject } from '@app/core/geometry/model/geometryObject';
import { describeObject } from '@app/core/geometry/naming/describeObject';
import { getDisplayName } from '@app/core/geometry/naming/objectNames';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../ui/AppText';
import { EmptyState } from '../../../../ui/EmptyState';
import { IconButton } from '../../../../ui/IconButton';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import { useCommittedFigure } from '../geometrySession';
import { StepRow } from './StepRow';
import { useReplay } from './useReplay';

export function StepsTab(): ReactElement {
  const figure = useCommittedFigure();
  const { shownCount, isPlaying, showSteps, togglePlaying } = useReplay();
  const stepCount = figure.objects.length;
  const currentObject = shownCount < stepCount ? figure.objects[shownCount - 1] : undefined;
  const stepText =
    currentObject && `${shownCount} of ${stepCount}: ${describeObject(figure, currentObject)}`;
  useAnnouncement(stepText);

  const listRef = useRef<FlatList<GeometryObject>>(null);
  useEffect(() => {
    if (currentObject) listRef.current?.scrollToIndex({ index: shownCount - 1, viewPosition: 0.5 });
  }, [currentObject, shownCount]);

  if (stepCount === 0) {
    return (
      <ScrollView>
        <EmptyState
          title="No steps yet"
          message="Choose a tool and tap the canvas. Each object you add is listed here, ready to replay."
        />
      </ScrollView>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <AppText
          role="status"
          variant="caption"
          color="secondaryText"
          numberOfLines={2}
          style={styles.status}
        >
          {stepText ?? 'Replay the construction'}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label="Previous step"
          isDisabled={shownCount <= 1}
          onPress={() => showSteps(shownCount - 1)}
        />
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause replay' : 'Replay'}
          onPress={togglePlaying}
        />
        <IconButton
          icon={ChevronRight}
          label="Next step"
          isDisabled={!currentObject}
          onPress={() => showSteps(shownCount + 1)}
        />
        <IconButton
          icon={SkipForward}
          label="Show all steps"
          isDisabled={!currentObject}
          onPress={() => showSteps(stepCount)}
        />
      </View>
      <FlatList
        ref={listRef}
        data={figure.objects}
        keyExtractor={({ id }) => id}
        windowSize={5}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderItem={({ item: object, index }) => (
          <StepRow
            objectId={object.id}
            stepNumber={index + 1}
            name={getDisplayName(figure, object.id)}
            description={describeObject(figure, object)}
            isDefined={figure.values[index] !== undefined}
            isHidden={object.style.isHidden}
            isCurrent={object === currentObject}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  status: { flex: 1 },
});
