import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconComponent;
  /** Shown at the end of the row. */
  readonly accessory?: ReactNode;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  readonly role?: Role;
  readonly onPress?: () => void;
}

/** A row of a menu or a settings section. Its container supplies the horizontal padding. */
export function ListRow({
  label,
  description,
  icon,
  accessory,
  isDestructive,
  isDisabled,
  role = 'button',
  onPress,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 4 },
  text: { flex: 1, gap: 2, paddingVertical: 4 },
});
