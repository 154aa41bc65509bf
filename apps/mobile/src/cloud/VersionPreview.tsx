import { toPngDataUri } from '@app/core/document/dataUri';
import { parseDocument } from '@app/core/document/parseDocument';
import type { DocumentSnapshot } from '@app/core/sync/syncRepository';
import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatModifiedTime } from '../documents/formatModifiedTime';
import { ThumbnailImage } from '../documents/ThumbnailImage';
import { usePictureRenderer } from '../documents/usePictureRenderer';
import { RADII } from '../theme/theme';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconComponent } from '../ui/Icon';
import { useCurrentTimeMs } from '../ui/useCurrentTimeMs';

function usePictureUri(bodyText: string): string | undefined {
  const { renderPng } = usePictureRenderer();
  const theme = useTheme().scene;
  const { data: base64 } = useQuery({
    queryKey: ['versionPreview', useId(), theme.isDark],
    queryFn: () => {
      const body = parseDocument(bodyText);
      return body.ok ? renderPng({ body: body.value, purpose: 'thumbnail', theme }) : null;
    },
  });
  return base64 ? toPngDataUri(base64) : undefined;
}

interface VersionPreviewProps {
  readonly label: string;
  readonly icon: IconComponent;
  readonly version: DocumentSnapshot;
}

/** One side of a conflict. It draws its picture once, so give it a new `key` for a new version. */
export function VersionPreview({ label, icon, version }: VersionPreviewProps): ReactElement {
  const styles = useStyles();
  const uri = usePictureUri(version.bodyText);
  const modifiedTime = formatModifiedTime(version.updatedAtMs, useCurrentTimeMs());
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${version.title}, ${modifiedTime}`}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Icon icon={icon} size={16} color="accent" />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {modifiedTime}
        </AppText>
      </View>
      <ThumbnailImage type={version.type} uri={uri} />
      <View style={styles.caption}>
        <AppText variant="caption">{version.title}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    padding: 8,
    backgroundColor: colors.background,
  },
  label: { flexGrow: 1 },
  caption: { padding: 8, borderTopWidth: 1, borderColor: colors.border },
}));
