import { getPageTheme } from '@app/core/whiteboard/page';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsPresenting } from '../../../presentation/presentationContext';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useWhiteboard } from '../whiteboardContext';
import { FloatingBar } from './FloatingBar';
import { useControlInsets } from './useControlInsets';

interface EmptyBoardHintProps {
  readonly onFigurePress: () => void;
  readonly onPhotoPress: () => void;
}

/** Says how to begin, until the user draws or picks a tool. */
export function EmptyBoardHint({ onFigurePress, onPhotoPress }: EmptyBoardHintProps): ReactNode {
  const { store, controller } = useWhiteboard();
  const { page, items } = useStore(store, ({ content }) => content);
  const isIdle = useStore(
    controller,
    ({ settings, gesture }) => settings.tool === 'pen' && !gesture,
  );
  const isPresenting = useIsPresenting();
  const insets = useControlInsets();
  const color = getPageTheme(page.color, useTheme().scene).secondaryText;
  if (items.length > 0 || !isIdle || isPresenting) return null;

  return (
    <View style={[styles.container, insets]}>
      <View style={styles.message}>
        <AppText style={[styles.text, { color }]}>
          {'Write with a finger or a stylus.\nMove and zoom with two fingers.'}
        </AppText>
      </View>
      <FloatingBar label="Start with">
        <Button variant="plain" icon={ChartSpline} label="Live figure" onPress={onFigurePress} />
        <Button variant="plain" icon={ImageIcon} label="Photo" onPress={onPhotoPress} />
      </FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  message: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  text: { lineHeight: 24, textAlign: 'center' },
});
