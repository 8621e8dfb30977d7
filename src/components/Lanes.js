import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { getLaneStroke, LANE_RADII } from '../theme/index.js';

const MAX_VISIBLE_FRACTION = 0.82;

/**
 * The track motif. It fills the space left beside the text in a row and draws only there, so it
 * cannot cross text of any length.
 */
export function Lanes({ scale = 1 }) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const outerRadius = 0.4 * height + 44 * scale;
  const centerX = width - Math.min(width, MAX_VISIBLE_FRACTION * outerRadius) + outerRadius + 1;
  // The drawing overflows the row vertically, and the surrounding card clips it.
  const drawingHeight = 2 * outerRadius + 4;
  return (
    <View aria-hidden style={styles.lanes} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg
        width={width}
        height={drawingHeight}
        style={[styles.drawing, { top: (height - drawingHeight) / 2 }]}
      >
        {LANE_RADII.map((fraction, index) => (
          <Circle
            key={fraction}
            cx={centerX}
            cy={drawingHeight / 2}
            r={fraction * outerRadius}
            fill="none"
            {...getLaneStroke(colors, index, scale)}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, minWidth: 14, pointerEvents: 'none' },
  drawing: { position: 'absolute' },
});
