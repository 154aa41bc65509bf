import type { DocumentType } from '@app/core/document/documentType';
import { THUMBNAIL_SIZE } from '@app/core/document/pictureFrame';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { DOCUMENT_TYPE_ICONS } from './documentTypeIcons';

interface ThumbnailImageProps {
  readonly type: DocumentType;
  readonly uri: string | undefined;
}

/** Fills its parent's width. Shows the icon of `type` until there is a picture. */
export function ThumbnailImage({ type, uri }: ThumbnailImageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {uri === undefined ? (
        <Icon icon={DOCUMENT_TYPE_ICONS[type]} size={32} color="border" />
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
