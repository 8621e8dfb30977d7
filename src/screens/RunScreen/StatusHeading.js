import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/index.js';
import { isPaceKnown } from '../../format/index.js';

const STATUS_ICONS = {
  waiting: 'crosshairs-question',
  warmup: 'run',
  on_target: 'check',
  fast: 'chevron-double-up',
  slow: 'chevron-double-down',
  auto_paused: 'pause',
  paused: 'pause',
  signal_lost: 'crosshairs-off',
};

function getHint(t, { status, paceSecPerKm, goalPaceSecPerKm }) {
  if (status !== 'fast' && status !== 'slow') return t(`run.hint.${status}`);
  if (!isPaceKnown(paceSecPerKm)) return '';
  const deviation = Math.round(paceSecPerKm) - Math.round(goalPaceSecPerKm);
  const seconds = status === 'slow' ? deviation : -deviation;
  // The status holds for some seconds after the pace is back.
  return seconds > 0 ? t(`run.hint.${status}`, { seconds }) : t('run.hint.nearTarget');
}

export function StatusHeading({ run, scale, hasHint }) {
  const { t } = useTranslation();
  const size = Math.max(32, 46 * scale);
  return (
    <View>
      <View style={styles.row}>
        <Icon name={STATUS_ICONS[run.status]} color="onHero" size={size * 0.86} />
        <Text role="heading" variant="banner" size={size} color="onHero" numberOfLines={1}>
          {t(`run.status.${run.status}`)}
        </Text>
      </View>
      {hasHint && (
        <Text
          variant="item"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.hint}
        >
          {getHint(t, run)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  hint: { minHeight: 22, marginTop: 2 },
});
