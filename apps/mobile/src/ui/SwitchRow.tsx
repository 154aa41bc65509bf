import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconComponent;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

/** The whole row is the control, since the platform's switch is smaller than a touch target. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden style={styles.content}>
        <ListRow
          label={label}
          icon={icon}
          description={description}
          accessory={
            <Switch
              value={value}
              trackColor={{ true: colors.accent, false: colors.secondaryText }}
              thumbColor="white"
            />
          }
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
