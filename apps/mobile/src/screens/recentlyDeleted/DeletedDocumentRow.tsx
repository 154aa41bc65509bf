import { getRemainingDayCount, type DeletedDocument } from '@app/core/document/deletedDocument';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DOCUMENT_TYPE_ICONS } from '../../documents/documentTypeIcons';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';

interface DeletedDocumentRowProps {
  readonly document: DeletedDocument;
  readonly nowMs: number;
  readonly onRestore: () => void;
  readonly onPurge: () => void;
}

export function DeletedDocumentRow({
  document,
  nowMs,
  onRestore,
  onPurge,
}: DeletedDocumentRowProps): ReactElement {
  const styles = useStyles();
  const { title, type } = document;
  const dayCount = getRemainingDayCount(document, nowMs);
  const remainingTime = dayCount > 1 ? `${dayCount} days left` : 'Last day';

  return (
    <View style={styles.card}>
      <ListRow
        icon={DOCUMENT_TYPE_ICONS[type]}
        label={title}
        description={remainingTime}
        accessory={
          <View style={styles.buttons}>
            <Touchable aria-label={`Restore ${title}`} onPress={onRestore}>
              <AppText
                variant="label"
                color="accent"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                Restore
              </AppText>
            </Touchable>
            <IconButton icon={Trash} label={`Delete ${title} permanently`} onPress={onPurge} />
          </View>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: 8 },
}));
