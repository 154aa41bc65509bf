import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII, TYPOGRAPHY } from '../../theme/theme';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';

interface SearchFieldProps {
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label="Search documents"
        placeholder="Search"
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={CircleX} label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 16,
    paddingLeft: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
