import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, TYPOGRAPHY } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import type { KeyboardTargetOptions } from './keyboard/useKeyboardTarget';
import { MathInput } from './MathInput';

interface MathFieldProps extends KeyboardTargetOptions {
  readonly label: string;
  readonly isEditing: boolean;
  readonly isInvalid: boolean;
  /** Called when the user taps the field while it is not being edited. */
  readonly onOpen: () => void;
}

/** A labelled box that holds a `MathInput` while it is being edited, and otherwise its text. */
export function MathField({
  isEditing,
  isInvalid,
  onOpen,
  ...inputProps
}: MathFieldProps): ReactElement {
  const styles = useStyles();
  const { label, value } = inputProps;
  const boxStyle = [styles.box, isEditing && styles.focusedBox, isInvalid && styles.invalidBox];
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText" numberOfLines={1} aria-hidden>
        {label}
      </AppText>
      {isEditing ? (
        <View style={boxStyle}>
          <MathInput {...inputProps} style={TYPOGRAPHY.number} />
        </View>
      ) : (
        <Touchable aria-label={`${label}: ${value}`} onPress={onOpen} style={boxStyle}>
          <AppText variant="number" numberOfLines={1}>
            {value}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 2 },
  box: {
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focusedBox: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error },
}));
