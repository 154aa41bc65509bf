import type { DocumentSummary, SyncState } from '@app/core/document/documentSummary';
import { DOCUMENT_TYPE_NAMES } from '@app/core/document/documentType';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardDetail, type CardDetailProps } from '../../documents/CardDetail';
import { CARD_MARGIN } from '../../documents/cardGrid';
import { DOCUMENT_TYPE_ICONS } from '../../documents/documentTypeIcons';
import { formatModifiedTime } from '../../documents/formatModifiedTime';
import { Thumbnail } from '../../documents/Thumbnail';
import { ThumbnailCard } from '../../documents/ThumbnailCard';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const SYNC_BADGES: Readonly<Record<SyncState, CardDetailProps>> = {
  local: { icon: Smartphone, label: 'Local' },
  pending: { icon: CloudUpload, label: 'Pending', color: 'warning' },
  synced: { icon: CloudCheck, label: 'Synced' },
  conflict: { icon: TriangleAlert, label: 'Conflict', color: 'error' },
};

interface DocumentCardProps {
  readonly document: DocumentSummary;
  readonly nowMs: number;
  readonly onOpen: (document: DocumentSummary) => void;
  readonly onShowMenu: (document: DocumentSummary) => void;
}

export const DocumentCard = memo(function DocumentCard({
  document,
  nowMs,
  onOpen,
  onShowMenu,
}: DocumentCardProps) {
  const { title, type } = document;
  const modifiedTime = formatModifiedTime(document.updatedAtMs, nowMs);
  const syncBadge = SYNC_BADGES[document.syncState];

  return (
    <View style={styles.cell}>
      <ThumbnailCard
        aria-label={`${title}, ${DOCUMENT_TYPE_NAMES[type]}, ${modifiedTime}, ${syncBadge.label}`}
        thumbnail={<Thumbnail document={document} />}
        title={title}
        onPress={() => onOpen(document)}
        onLongPress={() => onShowMenu(document)}
      >
        <View style={styles.details}>
          <CardDetail icon={DOCUMENT_TYPE_ICONS[type]} label={modifiedTime} />
          <CardDetail {...syncBadge} />
        </View>
      </ThumbnailCard>
      <Touchable
        aria-label={`Actions for ${title}`}
        onPress={() => onShowMenu(document)}
        style={styles.menuButton}
      >
        <Icon icon={Ellipsis} size={18} color="secondaryText" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, margin: CARD_MARGIN },
  details: { gap: 4, marginTop: 'auto', paddingRight: 20 },
  menuButton: { position: 'absolute', right: 0, bottom: 0, alignItems: 'center' },
});
