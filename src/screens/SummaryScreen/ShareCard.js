import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Lanes } from '../../components/index.js';
import {
  formatDate,
  formatDuration,
  formatPace,
  formatRunDistance,
  getSplitRows,
} from '../../format/index.js';
import { darkColors, lightColors, PACE_COLOR_ROLES, TEXT_STYLES } from '../../theme/index.js';
import {
  CARD_MARGIN,
  CARD_WIDTH,
  getShareCardGrid,
  GRID_HEIGHT,
  GRID_PADDING,
} from './shareCardGrid.js';

// The image looks the same in both themes and at every system font size.
function CardText({ variant, size, isSecondary, style, ...props }) {
  const sizeStyle = {
    fontSize: size,
    lineHeight: size * 1.15,
    letterSpacing: variant === 'label' ? size * 0.08 : 0,
    color: isSecondary ? lightColors.onHeroVariant : lightColors.onHero,
  };
  return (
    <Text allowFontScaling={false} style={[TEXT_STYLES[variant], sizeStyle, style]} {...props} />
  );
}

function CardFigure({ label, value, unit, size, scale }) {
  return (
    <View>
      {label && (
        <CardText variant="label" size={24 * scale} isSecondary>
          {label}
        </CardText>
      )}
      <View style={[styles.figure, { gap: 10 * scale }]}>
        <CardText variant={label ? 'figure' : 'display'} size={size * scale}>
          {value}
        </CardText>
        {unit && (
          <CardText variant="item" size={(20 + size / 7) * scale} isSecondary>
            {unit}
          </CardText>
        )}
      </View>
    </View>
  );
}

function SplitGrid({ rows, scale }) {
  const grid = getShareCardGrid(rows.length);
  const em = grid.fontSize * scale;
  const getLength = (texts) => Math.max(...texts.map((text) => text.length));
  const labelWidth = 0.34 * em * getLength(rows.map((row) => row.label));
  const timeWidth = 0.48 * em * getLength(rows.map((row) => formatDuration(row.seconds)));
  const columns = Array.from({ length: grid.columnCount }, (_, index) =>
    rows.slice(index * grid.rowsPerColumn, (index + 1) * grid.rowsPerColumn),
  );
  const renderRow = (row) => (
    <View
      key={row.index}
      testID="share-card-row"
      style={[styles.row, { height: grid.rowHeight * scale, gap: 0.22 * em }]}
    >
      <CardText variant="figure" size={0.74 * em} isSecondary style={{ minWidth: labelWidth }}>
        {row.label}
      </CardText>
      <CardText variant="figure" size={em} style={{ minWidth: timeWidth }}>
        {formatDuration(row.seconds)}
      </CardText>
      <View style={styles.fill}>
        <View
          style={{
            width: `${100 * row.barFraction}%`,
            height: 0.5 * em,
            borderRadius: 0.14 * em,
            backgroundColor: darkColors[PACE_COLOR_ROLES[row.status]],
          }}
        />
      </View>
    </View>
  );
  const panelStyle = {
    height: (GRID_HEIGHT + 48) * scale,
    paddingHorizontal: GRID_PADDING * scale,
    borderRadius: 40 * scale,
  };
  return (
    <View style={[styles.panel, panelStyle]}>
      <View style={[styles.columns, { gap: 0.55 * em }]}>
        {columns.map((columnRows, index) => (
          <View key={index} style={styles.fill}>
            {columnRows.map(renderRow)}
          </View>
        ))}
      </View>
    </View>
  );
}

/** The shared image, laid out off screen at `size` points. `ref` is the view to capture. */
export function ShareCard({ run, size, ref }) {
  const { t } = useTranslation();
  const scale = size.width / CARD_WIDTH;
  const margin = CARD_MARGIN * scale;
  return (
    <View aria-hidden style={[styles.offscreen, { left: -2 * size.width }]}>
      <View ref={ref} collapsable={false} style={[styles.card, size]}>
        <View style={[styles.heading, { paddingLeft: margin }]}>
          <View style={{ paddingTop: margin }}>
            <CardText variant="label" size={28 * scale} isSecondary>
              {formatDate(run.startedAt, 'full')}
            </CardText>
            <CardFigure
              value={formatRunDistance(run.distanceM)}
              unit={t('units.km')}
              size={244}
              scale={scale}
            />
            <View style={[styles.figure, { gap: 80 * scale }]}>
              <CardFigure
                label={t('summary.shareTime')}
                value={formatDuration(run.movingSeconds)}
                size={96}
                scale={scale}
              />
              <CardFigure
                label={t('summary.averagePace')}
                value={formatPace(run.avgPaceSecPerKm)}
                unit={t('units.perKm')}
                size={96}
                scale={scale}
              />
            </View>
          </View>
          <Lanes scale={2 * scale} />
        </View>
        <View style={{ paddingHorizontal: margin, paddingBottom: 52 * scale, gap: 28 * scale }}>
          <SplitGrid rows={getSplitRows(run).rows} scale={scale} />
          <CardText variant="display" size={52 * scale}>
            {t('common.appName')}
          </CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0 },
  card: { overflow: 'hidden', backgroundColor: lightColors.heroBackground },
  heading: { flex: 1, flexDirection: 'row' },
  figure: { flexDirection: 'row', alignItems: 'baseline' },
  panel: { justifyContent: 'center', backgroundColor: lightColors.heroPanel },
  columns: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
