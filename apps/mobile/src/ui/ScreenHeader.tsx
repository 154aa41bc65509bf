import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_FONT_SCALE } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  readonly title: string;
  readonly onBack: () => void;
  /** Buttons at the end of the header. */
  readonly children?: ReactNode;
}

/** The header of a screen on the stack. It covers the top safe area. */
export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  title: { flex: 1 },
}));
