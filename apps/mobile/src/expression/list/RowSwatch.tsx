import { resolveContentColor } from '@app/core/scene/sceneTheme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface RowSwatchProps {
  readonly name: string;
  readonly color: string | undefined;
  readonly fill: ReactNode;
  readonly isHidden: boolean;
  readonly hasError: boolean;
  readonly onPress: () => void;
}

/** A disc in the row's colour, which hides and shows it. A hidden row has an empty ring. */
export function RowSwatch({
  name,
  color,
  fill,
  isHidden,
  hasError,
  onPress,
}: RowSwatchProps): ReactElement {
  const { scene } = useTheme();
  if (hasError || color === undefined) {
    return (
      <View style={styles.target}>{hasError && <Icon icon={TriangleAlert} color="error" />}</View>
    );
  }

  const drawnColor = resolveContentColor(color, scene);
  return (
    <Touchable
      role="switch"
      aria-label={`Show ${name}`}
      aria-checked={!isHidden}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.disc,
          { borderColor: drawnColor },
          !isHidden && { backgroundColor: drawnColor },
        ]}
      >
        {!isHidden && fill}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
