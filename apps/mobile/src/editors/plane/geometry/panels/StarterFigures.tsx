import { createFigureBuilder } from '@app/core/geometry/edits/figureBuilder';
import { STARTER_FIGURES, type BuildFigure } from '@app/core/geometry/edits/starterFigures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../../services/appServices';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { usePlaneSession } from '../../planeSession';
import { useGeometrySession } from '../geometrySession';

/** Examples to tap, shown while the figure is empty. */
export function StarterFigures(): ReactNode {
  const { store } = usePlaneSession();
  const { createId } = useServices();
  const { controller, evaluateContent } = useGeometrySession();
  const isEmpty = useStore(store, ({ history }) => history.present.objects.length === 0);
  if (!isEmpty) return null;

  function addFigure(buildFigure: BuildFigure): void {
    const { centerX, centerY } = store.getState().view;
    controller.selectTool('drag');
    store.commitEdit((content) => {
      const builder = createFigureBuilder(evaluateContent(content), createId);
      buildFigure(builder, { x: Math.round(centerX), y: Math.round(centerY) });
      return { ...content, objects: builder.getFigure().objects };
    });
  }

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        Choose a tool, or start from an example
      </AppText>
      <View style={styles.row}>
        {Object.entries(STARTER_FIGURES).map(([title, buildFigure]) => (
          <Button
            key={title}
            label={title}
            variant="plain"
            onPress={() => addFigure(buildFigure)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  button: { paddingHorizontal: 12 },
});
