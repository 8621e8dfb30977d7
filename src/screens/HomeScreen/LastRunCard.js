import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  DistanceFigure,
  Icon,
  SplitSparkline,
  Text,
  TimeAndPace,
} from '../../components/index.js';
import { describeDuration, describeRunTotals, formatDate, formatGap } from '../../format/index.js';
import { getGoalResult } from '../../pacing/goal/index.js';

export function LastRunCard({ run, onPress }) {
  const { t } = useTranslation();
  const { outcome, gapSeconds } = getGoalResult(run);
  const title = t('home.lastRun', { date: formatDate(run.startedAt, 'day') });
  const label = [title, describeRunTotals(run), formatGap(gapSeconds, describeDuration)].join(', ');
  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" color="onSurfaceVariant">
          {title}
        </Text>
        <Icon name="chevron-right" color="onSurfaceVariant" size={20} />
      </View>
      <View style={styles.row}>
        <DistanceFigure accessible={false} distanceM={run.distanceM} size={44} />
        <SplitSparkline run={run} width={84} />
      </View>
      <View style={styles.row}>
        <TimeAndPace run={run} />
        <Text variant="detailStrong" color={outcome === 'behind' ? 'paceSlow' : 'paceOn'}>
          {formatGap(gapSeconds)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
