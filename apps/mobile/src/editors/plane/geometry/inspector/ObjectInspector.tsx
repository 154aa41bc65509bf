import { findObject } from '@app/core/geometry/evaluation/figure';
import { describeValue } from '@app/core/geometry/measurements/describeFigure';
import type { GeometryObject } from '@app/core/geometry/model/geometryObject';
import { describeObject } from '@app/core/geometry/naming/describeObject';
import { getDisplayName } from '@app/core/geometry/naming/objectNames';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useKeyboardStore } from '../../../../expression/keyboard/keyboardStore';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { IconButton } from '../../../../ui/IconButton';
import { usePlaneSession } from '../../planeSession';
import { useCommittedFigure, useGeometrySession } from '../geometrySession';
import { DeleteButton } from './DeleteButton';
import { KindOptions } from './KindOptions';
import { ObjectFields } from './ObjectFields';
import { StyleOptions } from './StyleOptions';
import { VisibilityButton } from './VisibilityButton';

function LiveValue({ objectId }: { readonly objectId: string }): ReactNode {
  const text = useStore(usePlaneSession().evaluationStore, ({ figure }) =>
    describeValue(figure, objectId),
  );
  return (
    text !== undefined && (
      <AppText variant="number" numberOfLines={1}>
        {text}
      </AppText>
    )
  );
}

/** The style and label sheet of the selected object. */
export function ObjectInspector({ object }: { readonly object: GeometryObject }): ReactElement {
  const { controller } = useGeometrySession();
  const figure = useCommittedFigure();
  // Above a keyboard the sheet has room for the fields only.
  const isTyping = useStore(useKeyboardStore(), ({ target }) => target !== undefined);
  const name = getDisplayName(figure, object.id);
  const parents = [...new Set(object.parentIds)].flatMap((id) => findObject(figure, id) ?? []);

  return (
    <>
      {!isTyping && (
        <View style={styles.header}>
          <AppText role="heading" variant="math" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <View style={styles.description}>
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {describeObject(figure, object)}
            </AppText>
            <LiveValue objectId={object.id} />
          </View>
          <VisibilityButton objectId={object.id} name={name} isHidden={object.style.isHidden} />
          <DeleteButton objectId={object.id} />
          <IconButton
            icon={X}
            label="Close style sheet"
            onPress={() => controller.selectTool('drag')}
          />
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        {object.kind !== 'text' && <ObjectFields object={object} />}
        <KindOptions object={object} />
        <StyleOptions object={object} />
        {parents.length > 0 && (
          <View style={styles.parents}>
            <AppText variant="caption" color="secondaryText">
              Built from
            </AppText>
            {parents.map(({ id }) => (
              <Button
                key={id}
                label={getDisplayName(figure, id)}
                variant="plain"
                onPress={() => controller.selectObject(id)}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  name: { maxWidth: '30%', paddingRight: 12 },
  description: { flex: 1 },
  content: { gap: 8, padding: 16, paddingTop: 4 },
  parents: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
