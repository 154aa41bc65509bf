import { PATH_UNITS_PER_PIXEL } from '@app/core/scene/pathData';
import {
  HALO_WIDTH_PX,
  type GroupNode,
  type ImageNode,
  type PathNode,
  type SceneFont,
  type SceneNode,
  type TextNode,
} from '@app/core/scene/sceneNode';
import { memo, useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Image, Path, Rect, Text, type TextProps } from 'react-native-svg';
import { SANS_FONT_FAMILY, SERIF_FONT_FAMILY } from '../theme/theme';

type Matrix = [number, number, number, number, number, number];

// A matrix, because react-native-svg runs a parser over a transform string on every render.
const PATH_TRANSFORM: Matrix = [1 / PATH_UNITS_PER_PIXEL, 0, 0, 1 / PATH_UNITS_PER_PIXEL, 0, 0];

const FONT_PROPS: Record<SceneFont, TextProps> = {
  sans: { fontFamily: SANS_FONT_FAMILY },
  sansBold: { fontFamily: SANS_FONT_FAMILY, fontWeight: '600' },
  serif: { fontFamily: SERIF_FONT_FAMILY },
  serifItalic: { fontFamily: SERIF_FONT_FAMILY, fontStyle: 'italic' },
};

function renderPath({ pathData, stroke, fill }: PathNode): ReactElement {
  return (
    <Path
      d={pathData}
      transform={PATH_TRANSFORM}
      fill={fill?.color ?? 'none'}
      fillOpacity={fill?.opacity}
      fillRule={fill?.rule}
      stroke={stroke?.color}
      strokeWidth={stroke && stroke.width * PATH_UNITS_PER_PIXEL}
      strokeOpacity={stroke?.opacity}
      strokeDasharray={stroke?.dashPattern?.map((length) => length * PATH_UNITS_PER_PIXEL)}
      strokeLinecap={stroke?.lineCap ?? 'round'}
      strokeLinejoin="round"
    />
  );
}

// Props are listed, not spread: on Hermes, spreading them takes a measurable part of a frame.
function renderGlyphs(node: TextNode, fillColor: string, strokeColor?: string): ReactElement {
  const { fontFamily, fontWeight, fontStyle } = FONT_PROPS[node.font];
  return (
    <Text
      x={node.x}
      y={node.y}
      textAnchor={node.anchor}
      fontSize={node.fontSize}
      fontFamily={fontFamily}
      fontWeight={fontWeight}
      fontStyle={fontStyle}
      fill={fillColor}
      stroke={strokeColor}
      strokeWidth={HALO_WIDTH_PX}
      strokeLinejoin="round"
    >
      {node.text}
    </Text>
  );
}

function renderText(node: TextNode): ReactElement {
  const { color, haloColor } = node;
  // react-native-svg has no paint-order, so the halo is a second element behind the text.
  return (
    <>
      {haloColor !== undefined && renderGlyphs(node, haloColor, haloColor)}
      {renderGlyphs(node, color)}
    </>
  );
}

function renderImage({ uri, x, y, width, height }: ImageNode): ReactElement {
  return <Image href={uri} x={x} y={y} width={width} height={height} preserveAspectRatio="none" />;
}

function GroupView({ node }: { readonly node: GroupNode }): ReactElement {
  const clipId = useId();
  const { transform, clipBounds } = node;
  const children = renderSceneNodes(node.children);
  const matrix: Matrix | undefined = transform && [
    transform.scale,
    0,
    0,
    transform.scale,
    transform.translateX,
    transform.translateY,
  ];

  if (!clipBounds) return <G transform={matrix}>{children}</G>;
  const { xMin, xMax, yMin, yMax } = clipBounds;
  return (
    <G transform={matrix}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={xMin} y={yMin} width={xMax - xMin} height={yMax - yMin} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </G>
  );
}

const SceneNodeView = memo(function SceneNodeView({ node }: { readonly node: SceneNode }) {
  switch (node.kind) {
    case 'path':
      return renderPath(node);
    case 'text':
      return renderText(node);
    case 'image':
      return renderImage(node);
    case 'group':
      return <GroupView node={node} />;
  }
});

/** Returns the children of an `Svg` element. */
export function renderSceneNodes(nodes: readonly SceneNode[]): ReactElement[] {
  return nodes.map((node) => <SceneNodeView key={node.id} node={node} />);
}
