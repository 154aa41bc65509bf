import type { DocumentSummary } from '@app/core/document/documentSummary';
import { THUMBNAIL_SIZE } from '@app/core/document/pictureFrame';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { DOCUMENT_TYPE_ICONS } from './documentTypeIcons';
import { useThumbnail } from './useThumbnail';

/** Fills its parent's width. Shows the icon of the document's type until there is a picture. */
export function Thumbnail({ document }: { readonly document: DocumentSummary }): ReactElement {
  const styles = useStyles();
  const uri = useThumbnail(document);
  return (
    <View style={styles.frame}>
      {uri === undefined ? (
        <Icon icon={DOCUMENT_TYPE_ICONS[document.type]} size={32} color="border" />
      ) : (
        <Image
          testID="thumbnail"
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ scene }) => ({
  frame: {
    aspectRatio: THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: scene.background,
  },
}));
