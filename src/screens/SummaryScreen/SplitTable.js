import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card, Icon, Text } from '../../components/index.js';
import {
  describeDistance,
  describeDuration,
  formatDuration,
  formatGap,
  formatInterval,
  formatPace,
  formatSignedInterval,
  getSplitRows,
} from '../../format/index.js';
import { createThemedStyles, getMaxFontScale, PACE_COLOR_ROLES } from '../../theme/index.js';

const ROW_HEIGHT = 34;
const BAR_HEIGHT = 14;

const toPercent = (fraction) => `${100 * fraction}%`;

function describeRow(t, row, isDecisive) {
  const split = t(row.isPartial ? 'summary.partialSplitInWords' : 'summary.splitInWords', {
    index: row.index,
    distance: describeDistance(row.distanceM),
    time: describeDuration(row.seconds),
    gap: formatGap(-row.differenceSeconds, describeDuration),
  });
  return isDecisive ? t('summary.decisiveInWords', { split }) : split;
}

// Text columns are as wide as their longest entry, at the system's font scale.
function useColumnWidths(rows) {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('detail'));
  const getWidth = (texts, characterWidth) => ({
    minWidth: fontScale * characterWidth * Math.max(2, ...texts.map((text) => text.length)),
  });
  return {
    label: getWidth(
      rows.map((row) => row.label),
      8.5,
    ),
    time: getWidth(
      rows.map((row) => formatDuration(row.seconds)),
      10,
    ),
    difference: getWidth(
      rows.map((row) => formatSignedInterval(row.differenceSeconds)),
      8.5,
    ),
  };
}

function SplitRow({ row, goalFraction, columnWidths, isDecisive }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const colorRole = PACE_COLOR_ROLES[row.status];
  const goalX = toPercent(goalFraction);
  return (
    <View
      accessible
      role="listitem"
      aria-label={describeRow(t, row, isDecisive)}
      style={[styles.row, isDecisive && styles.decisiveRow]}
    >
      {isDecisive && (
        <View style={styles.decisiveIcon}>
          <Icon name="creation" color="primary" size={12} />
        </View>
      )}
      <Text variant="detail" color="onSurfaceVariant" style={columnWidths.label}>
        {row.label}
      </Text>
      <Text variant="figure" style={[styles.trailing, columnWidths.time]}>
        {formatDuration(row.seconds)}
      </Text>
      <View style={styles.bar}>
        <Svg width="100%" height={ROW_HEIGHT}>
          <Rect
            y={(ROW_HEIGHT - BAR_HEIGHT) / 2}
            width={toPercent(row.barFraction)}
            height={BAR_HEIGHT}
            rx={4}
            fill={colors[colorRole]}
          />
          <Line
            x1={goalX}
            x2={goalX}
            y1={0}
            y2={ROW_HEIGHT}
            stroke={colors.onSurfaceVariant}
            strokeDasharray={ROW_HEIGHT / 12}
          />
        </Svg>
      </View>
      <Text
        variant="detailStrong"
        color={isDecisive ? 'onSurface' : colorRole}
        style={[styles.trailing, columnWidths.difference]}
      >
        {formatSignedInterval(row.differenceSeconds)}
      </Text>
    </View>
  );
}

export function SplitTable({ run, decisiveKm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rows, goalFraction, footnoteSplit } = getSplitRows(run);
  const columnWidths = useColumnWidths(rows);
  const footnote =
    footnoteSplit &&
    t('summary.footnote', {
      distanceM: Math.floor(footnoteSplit.distanceM),
      time: formatInterval(footnoteSplit.seconds),
    });
  const note = rows.length === 0 ? t('summary.noSplits') : footnote;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="onSurfaceVariant">
          {t('summary.splits')}
        </Text>
        <Text variant="detail" size={14} color="onSurfaceVariant">
          {t('summary.goalPace', { pace: formatPace(run.goalPaceSecPerKm) })}
        </Text>
      </View>
      <View role="list">
        {rows.map((row) => (
          <SplitRow
            key={row.index}
            row={row}
            goalFraction={goalFraction}
            columnWidths={columnWidths}
            isDecisive={row.index === decisiveKm}
          />
        ))}
      </View>
      {note && (
        <Text variant="caption" color="onSurfaceVariant">
          {note}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, paddingBottom: 14 },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -18,
    paddingHorizontal: 18,
  },
  decisiveRow: { backgroundColor: colors.primaryContainer },
  decisiveIcon: { position: 'absolute', left: 3 },
  bar: { flex: 1, marginLeft: 4 },
  trailing: { textAlign: 'right' },
}));
