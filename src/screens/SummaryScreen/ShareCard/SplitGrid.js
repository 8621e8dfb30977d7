import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../format/index.js';
import { darkColors, PACE_COLOR_ROLES } from '../../../theme/index.js';
import { CardText } from './CardText.js';
import { getShareCardGrid, GRID_PADDING } from './layout.js';

const getMaxLength = (texts) => Math.max(...texts.map((text) => text.length));

export function SplitGrid({ rows, scale }) {
  const grid = getShareCardGrid(rows.length);
  const em = grid.fontSize * scale;
  const labelStyle = {
    minWidth: 0.33 * em * Math.max(2, getMaxLength(rows.map((row) => row.label))),
  };
  const timeStyle = {
    minWidth: 0.45 * em * getMaxLength(rows.map((row) => formatDuration(row.seconds))),
  };
  const rowStyle = { height: grid.rowHeight * scale, gap: 0.24 * em };
  const barStyle = { height: 0.5 * em, borderRadius: 0.14 * em };
  const panelStyle = {
    gap: 0.8 * em,
    paddingHorizontal: GRID_PADDING * scale,
    paddingVertical: 24 * scale,
    borderRadius: 40 * scale,
  };

  function renderRow(row) {
    const color = darkColors[PACE_COLOR_ROLES[row.status]];
    return (
      <View key={row.index} testID="share-card-row" style={[styles.row, rowStyle]}>
        <CardText variant="figure" size={0.76 * em} isSecondary style={labelStyle}>
          {row.label}
        </CardText>
        <CardText variant="figure" size={em} style={[timeStyle, !grid.hasBars && { color }]}>
          {formatDuration(row.seconds)}
        </CardText>
        {grid.hasBars && (
          <View style={styles.fill}>
            <View
              style={[barStyle, { width: `${100 * row.barFraction}%`, backgroundColor: color }]}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.panel, panelStyle]}>
      {Array.from({ length: grid.columnCount }, (_, index) => (
        <View key={index} style={styles.fill}>
          {rows.slice(index * grid.rowsPerColumn, (index + 1) * grid.rowsPerColumn).map(renderRow)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', backgroundColor: darkColors.heroPanel },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
