import { CAMERA_PRESETS } from '@app/core/plot3d/camera/camera';
import { describePlot3d } from '@app/core/plot3d/describePlot3d';
import House from 'lucide-react-native/icons/house';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CanvasControls } from '../../../canvas/CanvasControls';
import { useTheme } from '../../../theme/useTheme';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { changeCamera, fitViewToObjects, usePlot3dSession } from '../plot3dSession';
import { useViewportPage, type ViewportFailure } from './useViewportPage';

const FAILURE_TEXTS: Record<ViewportFailure, { readonly title: string; readonly message: string }> =
  {
    webGlUnavailable: {
      title: '3D graphics aren’t available',
      message:
        'This device’s WebGL is missing or turned off. Update iOS or Android System WebView, or turn off Lockdown Mode for this app. You can still edit and measure.',
    },
    contextLost: {
      title: 'The 3D view stopped',
      message:
        'Your work is safe. Lower the mesh resolution in View or close other apps, then try again.',
    },
  };

function ViewportControls(): ReactElement {
  const session = usePlot3dSession();
  const isAutoRotating = useStore(session.viewportStore, (state) => state.isAutoRotating);
  return (
    <CanvasControls>
      <IconButton
        isFloating
        icon={House}
        label="Reset view"
        onPress={() => changeCamera(session, CAMERA_PRESETS.reset)}
      />
      <IconButton
        isFloating
        icon={Rotate3d}
        label="Auto-rotate"
        isSelected={isAutoRotating}
        onPress={() => session.viewportStore.setState({ isAutoRotating: !isAutoRotating })}
      />
      <IconButton
        isFloating
        icon={Scan}
        label="Fit to objects"
        onPress={() => fitViewToObjects(session)}
      />
    </CanvasControls>
  );
}

export function Plot3dViewport(): ReactElement {
  const { scene } = useTheme();
  const { store } = usePlot3dSession();
  const description = useStore(store, ({ content }) => describePlot3d(content));
  const { webView, isLoading, failure, retryPage } = useViewportPage();

  return (
    <>
      <View accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
        {webView}
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading the 3D view"
          color={scene.secondaryText}
          style={StyleSheet.absoluteFill}
        />
      )}
      {failure ? (
        <ScrollView
          style={[StyleSheet.absoluteFill, { backgroundColor: scene.background }]}
          contentContainerStyle={styles.failure}
        >
          <EmptyState {...FAILURE_TEXTS[failure]}>
            <Button label="Try again" onPress={retryPage} />
          </EmptyState>
        </ScrollView>
      ) : (
        <ViewportControls />
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 1 } });
