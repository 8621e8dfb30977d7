import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatPace } from '../format/index.js';
import { Text } from './Text.js';

/** The one-line totals under or beside a run's distance. */
export function TimeAndPace({ run }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="detail">{formatDuration(run.movingSeconds)}</Text>
      <Text variant="detail">{t('units.pace', { pace: formatPace(run.avgPaceSecPerKm) })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 } });
