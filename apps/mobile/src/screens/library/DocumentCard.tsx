import type { DocumentSummary, SyncState } from '@app/core/document/documentSummary';
import { DOCUMENT_TYPE_NAMES } from '@app/core/document/documentType';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DOCUMENT_TYPE_ICONS } from '../../documents/documentTypeIcons';
import { formatModifiedTime } from '../../documents/formatModifiedTime';
import { Thumbnail } from '../../documents/Thumbnail';
import { RADII, type ThemeColors } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

/** Half of the gap between two cards. */
export const CARD_MARGIN = 6;

interface DetailProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly color?: keyof ThemeColors;
}

const SYNC_BADGES: Readonly<Record<SyncState, DetailProps>> = {
  local: { icon: Smartphone, label: 'Local' },
  pending: { icon: CloudUpload, label: 'Pending', color: 'warning' },
  synced: { icon: CloudCheck, label: 'Synced' },
  conflict: { icon: TriangleAlert, label: 'Conflict', color: 'error' },
};

function Detail({ icon, label, color = 'secondaryText' }: DetailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.detailLabel}>
        {label}
      </AppText>
    </View>
  );
}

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
  const styles = useStyles();
  const { title, type } = document;
  const modifiedTime = formatModifiedTime(document.updatedAtMs, nowMs);
  const syncBadge = SYNC_BADGES[document.syncState];

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`${title}, ${DOCUMENT_TYPE_NAMES[type]}, ${modifiedTime}, ${syncBadge.label}`}
        onPress={() => onOpen(document)}
        onLongPress={() => onShowMenu(document)}
        style={styles.card}
      >
        <Thumbnail document={document} />
        <View style={styles.caption}>
          <AppText numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <Detail icon={DOCUMENT_TYPE_ICONS[type]} label={modifiedTime} />
          <Detail {...syncBadge} />
        </View>
      </Touchable>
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

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flexGrow: 1, margin: CARD_MARGIN },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  caption: { flexGrow: 1, gap: 4, padding: 12, borderTopWidth: 1, borderColor: colors.border },
  title: { flexGrow: 1, fontSize: 15, fontWeight: '600' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 20 },
  detailLabel: { flexShrink: 1 },
  menuButton: { position: 'absolute', right: 0, bottom: 0, alignItems: 'center' },
}));
