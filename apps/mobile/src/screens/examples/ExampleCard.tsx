import { DOCUMENT_TYPE_NAMES } from '@app/core/document/documentType';
import { EXAMPLES, type ExampleId } from '@app/core/examples/exampleCatalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardDetail } from '../../documents/CardDetail';
import { CARD_MARGIN } from '../../documents/cardGrid';
import { DOCUMENT_TYPE_ICONS } from '../../documents/documentTypeIcons';
import { ThumbnailCard } from '../../documents/ThumbnailCard';
import { ThumbnailImage } from '../../documents/ThumbnailImage';
import { AppText } from '../../ui/AppText';
import { useExampleThumbnail } from './useExampleThumbnail';

interface ExampleCardProps {
  readonly exampleId: ExampleId;
  readonly onPress: () => void;
}

export function ExampleCard({ exampleId, onPress }: ExampleCardProps): ReactElement {
  const { type, title, hint } = EXAMPLES[exampleId];
  const thumbnailUri = useExampleThumbnail(exampleId);

  return (
    <View style={styles.cell}>
      <ThumbnailCard
        aria-label={`${title}, ${DOCUMENT_TYPE_NAMES[type]} example. ${hint}`}
        thumbnail={<ThumbnailImage type={type} uri={thumbnailUri} />}
        title={title}
        onPress={() => onPress()}
      >
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {hint}
        </AppText>
        <CardDetail
          icon={DOCUMENT_TYPE_ICONS[type]}
          label={DOCUMENT_TYPE_NAMES[type]}
          color="accent"
        />
      </ThumbnailCard>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, margin: CARD_MARGIN },
  hint: { flexGrow: 1, marginBottom: 4 },
});
