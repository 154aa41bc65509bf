import type { Size } from '@app/core/math/viewport';
import Wand from 'lucide-react-native/icons/wand';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/appServices';
import { IconButton } from '../ui/IconButton';
import { useBackButton } from '../ui/useBackButton';
import { LaserTrail } from './LaserTrail';
import { LaserContext } from './presentationContext';

interface PresentationOverlayProps {
  readonly size: Size;
  readonly onLaserToggle: () => void;
  readonly onExit: () => void;
}

/** The only controls over a presented canvas. The screen stays on while it is mounted. */
export function PresentationOverlay({
  size,
  onLaserToggle,
  onExit,
}: PresentationOverlayProps): ReactElement {
  const { acquireWakeLock } = useServices();
  const insets = useSafeAreaInsets();
  const laser = useContext(LaserContext);
  useBackButton(true, onExit);
  useEffect(() => acquireWakeLock(), [acquireWakeLock]);

  return (
    <>
      {laser && <LaserTrail laser={laser} size={size} />}
      <View style={[styles.controls, { marginRight: insets.right }]}>
        <IconButton
          icon={Wand}
          label="Laser pointer"
          isFloating
          isSelected={laser !== undefined}
          onPress={onLaserToggle}
        />
        <IconButton icon={X} label="Stop presenting" isFloating onPress={onExit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 12, right: 12, flexDirection: 'row', gap: 8 },
});
