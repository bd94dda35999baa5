import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { gridBoxOf, type Patch } from '../../plans/patch';

interface PatchSvgProps {
  patch: Patch;
  /** Drawn in grid units. */
  children: ReactNode;
}

export function PatchSvg({ patch, children }: PatchSvgProps) {
  const { x, y, width, height } = gridBoxOf(patch);
  return (
    <View aria-hidden style={styles.picture}>
      <Svg
        width={patch.width}
        height={patch.height}
        viewBox={`${x} ${y} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
