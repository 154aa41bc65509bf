import type { Size } from '@app/core/math/viewport';
import type { Scene, SceneNode } from '@app/core/scene/sceneNode';
import { createContext, memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { renderSceneNodes } from './SceneNodeView';

/** Enlarges the layers below it by a factor. Build their nodes with `scaleDownViewport`. */
export const MagnificationContext = createContext(1);

interface SceneLayerViewProps extends Size {
  readonly nodes: readonly SceneNode[];
}

function areLayersEqual(a: SceneLayerViewProps, b: SceneLayerViewProps): boolean {
  return (
    a.width === b.width &&
    a.height === b.height &&
    a.nodes.length === b.nodes.length &&
    (a.nodes === b.nodes || a.nodes.every((node, index) => node === b.nodes[index]))
  );
}

/** One transparent bitmap at its parent's top left. An empty layer allocates none. */
export const SceneLayerView = memo(function SceneLayerView({
  nodes,
  width,
  height,
}: SceneLayerViewProps) {
  const magnification = useContext(MagnificationContext);
  if (nodes.length === 0) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width={Math.round(width * magnification)}
        height={Math.round(height * magnification)}
        viewBox={`0 0 ${width} ${height}`}
      >
        {renderSceneNodes(nodes)}
      </Svg>
    </View>
  );
}, areLayersEqual);

export function SceneView({ scene }: { readonly scene: Scene }): ReactElement {
  const { width, height, backgroundColor, layers } = scene;
  return (
    <View style={{ width, height, backgroundColor }}>
      {layers.map(({ id, nodes }) => (
        <SceneLayerView key={id} nodes={nodes} width={width} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
