import type { Interval } from '@app/core/math/interval';
import { getIntervalLength } from '@app/core/plot3d/space/box';
import { COLOR_MAP_STOPS, type ResolvedStyle } from '@app/core/plot3d/surfaceStyle';
import { resolveContentColor } from '@app/core/scene/sceneTheme';
import { Color, DoubleSide, ShaderMaterial, type Plane } from 'three';
import type { DrawingContext } from './drawing';

const MESH_LINE_COUNT = 24;
const MESH_LINE_OPACITY = 0.42;
const SILHOUETTE_OPACITY = 0.7;

/** Pushes faces away from the eye, so that the lines that lie on them pass the depth test. */
export const FACE_DEPTH_OFFSET = {
  polygonOffset: true,
  polygonOffsetFactor: 3,
  polygonOffsetUnits: 8,
};

const VERTEX_SHADER = /* glsl */ `
  #include <clipping_planes_pars_vertex>
  uniform vec2 boxMin;
  uniform vec2 boxSize;
  uniform bool hasPatchFractions;
  varying vec3 viewNormal;
  varying vec3 eyeDirection;
  varying vec2 lineCoordinates;
  varying float height;

  void main() {
    vec4 mvPosition = modelViewMatrix * vec4(position, 1.0);
    #include <clipping_planes_vertex>
    gl_Position = projectionMatrix * mvPosition;

    // Dividing by the largest component first keeps the squared length from overflowing.
    vec3 scaledNormal = normalMatrix * normal;
    vec3 magnitudes = abs(scaledNormal);
    float maxMagnitude = max(magnitudes.x, max(magnitudes.y, magnitudes.z));
    viewNormal = maxMagnitude > 0.0 ? normalize(scaledNormal / maxMagnitude) : vec3(0.0, 0.0, 1e-4);
    eyeDirection = isOrthographic ? vec3(0.0, 0.0, 1.0) : -mvPosition.xyz;
    lineCoordinates = ${MESH_LINE_COUNT}.0 * (hasPatchFractions ? uv : (position.xy - boxMin) / boxSize);
    height = position.z;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  #include <clipping_planes_pars_fragment>
  #define STOP_COUNT ${COLOR_MAP_STOPS.length}
  uniform vec3 color;
  uniform float opacity;
  uniform bool hasColorMap;
  uniform vec3 colorStops[STOP_COUNT];
  uniform vec2 heightRange;
  uniform float meshLineOpacity;
  uniform float silhouetteOpacity;
  varying vec3 viewNormal;
  varying vec3 eyeDirection;
  varying vec2 lineCoordinates;
  varying float height;

  // The light follows the eye, from its upper left, so that no side of a figure is dark.
  const vec3 LIGHT_DIRECTION = vec3(-0.42, 0.66, 0.62);

  vec3 getMappedColor() {
    float fraction = heightRange.y > 0.0 ? (height - heightRange.x) / heightRange.y : 0.5;
    float stop = clamp(fraction, 0.0, 0.9999) * float(STOP_COUNT - 1);
    return mix(colorStops[int(stop)], colorStops[int(stop) + 1], fract(stop));
  }

  float getMeshLineCoverage() {
    vec2 unitsPerPixel = fwidth(lineCoordinates);
    vec2 distancePx = abs(fract(lineCoordinates + 0.5) - 0.5) / max(unitsPerPixel, 1e-6);
    // A coordinate that is constant on a face has no lines there, and dense lines fade out.
    vec2 coverage = clamp(1.2 - distancePx, 0.0, 1.0)
      * step(1e-4, unitsPerPixel)
      * (1.0 - smoothstep(0.15, 0.5, unitsPerPixel));
    return max(coverage.x, coverage.y);
  }

  void main() {
    float lineCoverage = meshLineOpacity * getMeshLineCoverage();
    #include <clipping_planes_fragment>

    vec3 eye = normalize(eyeDirection);
    vec3 normal = normalize(viewNormal) * (gl_FrontFacing ? 1.0 : -1.0);
    float facing = abs(dot(normal, eye));
    float diffuse = 0.5 + 0.5 * dot(normal, LIGHT_DIRECTION);
    float specular = pow(max(dot(normal, normalize(LIGHT_DIRECTION + eye)), 0.0), 48.0);

    vec3 baseColor = hasColorMap ? getMappedColor() : color;
    vec3 litColor = baseColor * (0.36 + 0.6 * diffuse + 0.12 * facing) + 0.1 * specular;
    float silhouette = silhouetteOpacity * pow(1.0 - facing, 3.0);
    gl_FragColor = vec4(
      mix(litColor, vec3(1.0), lineCoverage),
      mix(opacity, 1.0, max(silhouette, lineCoverage))
    );
  }
`;

export interface SurfaceMaterialOptions {
  readonly style: ResolvedStyle;
  /** The heights at the two ends of the colour map. */
  readonly heightRange: Interval;
  readonly hasPatchFractions: boolean;
  /** Makes a translucent surface denser where it turns away, which outlines a round solid. */
  readonly isCurved: boolean;
  readonly clippingPlanes: Plane[];
}

export function createSurfaceMaterial(
  { style, heightRange, hasPatchFractions, isCurved, clippingPlanes }: SurfaceMaterialOptions,
  { frame, theme }: DrawingContext,
): ShaderMaterial {
  const { x, y } = frame.box;
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      boxMin: { value: [x.min, y.min] },
      boxSize: { value: [x, y].map(getIntervalLength) },
      hasPatchFractions: { value: hasPatchFractions },
      color: { value: new Color(resolveContentColor(style.color, theme)) },
      opacity: { value: style.opacity },
      hasColorMap: { value: style.hasColorMap },
      colorStops: { value: COLOR_MAP_STOPS.map((stop) => new Color(stop)) },
      heightRange: { value: [heightRange.min, getIntervalLength(heightRange)] },
      meshLineOpacity: { value: style.hasMeshLines ? MESH_LINE_OPACITY : 0 },
      silhouetteOpacity: { value: isCurved ? SILHOUETTE_OPACITY : 0 },
    },
    side: DoubleSide,
    transparent: style.opacity < 1,
    depthWrite: style.opacity === 1,
    clipping: true,
    clippingPlanes,
    ...FACE_DEPTH_OFFSET,
  });
}
