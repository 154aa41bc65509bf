import { COLOR_MAP_STOPS } from '@app/core/plot3d/surfaceStyle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

const RADIUS = 12.5;

export function ColorMapSwatch(): ReactElement {
  return (
    <Svg width={2 * RADIUS} height={2 * RADIUS} style={styles.swatch}>
      <Defs>
        <LinearGradient id="colorMap" x1={0} y1={1} x2={0} y2={0}>
          {COLOR_MAP_STOPS.map((color, index) => (
            <Stop key={color} offset={index / (COLOR_MAP_STOPS.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill="url(#colorMap)" />
    </Svg>
  );
}

const styles = StyleSheet.create({ swatch: { position: 'absolute' } });
