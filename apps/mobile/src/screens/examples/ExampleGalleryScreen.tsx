import { EXAMPLE_IDS } from '@app/core/examples/exampleCatalog';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_MARGIN, GRID_PADDING } from '../../documents/cardGrid';
import { CardList } from '../../documents/CardList';
import type { StackScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ExampleCard } from './ExampleCard';

export function ExampleGalleryScreen({
  navigation,
}: StackScreenProps<'ExampleGallery'>): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Examples" onBack={() => navigation.goBack()} />
      <View style={[styles.screen, { marginLeft: left, marginRight: right }]}>
        <CardList
          items={EXAMPLE_IDS}
          getKey={(exampleId) => exampleId}
          renderCard={(exampleId) => (
            <ExampleCard
              exampleId={exampleId}
              onPress={() => navigation.navigate('Example', { exampleId })}
            />
          )}
          ListHeaderComponent={
            <AppText color="secondaryText" style={styles.introduction}>
              Explore as many as you like. Nothing is added to your Library until you save a copy.
            </AppText>
          }
          contentContainerStyle={{ padding: GRID_PADDING, paddingBottom: GRID_PADDING + bottom }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  introduction: { margin: CARD_MARGIN, fontSize: 14 },
}));
