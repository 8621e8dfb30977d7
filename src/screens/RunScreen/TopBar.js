import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLabel, Text } from '../../components/index.js';
import { formatDuration, formatGoalName } from '../../format/index.js';
import { createThemedStyles } from '../../theme/index.js';

export function GoalBar({ run }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSignal = run.status !== 'waiting' && run.status !== 'signal_lost';
  return (
    <View style={styles.bar}>
      <Text variant="detailStrong" color="onHero" numberOfLines={1} style={styles.goal}>
        {t('run.goal', {
          name: formatGoalName(run.goalDistanceKm),
          time: formatDuration(run.goalDistanceKm * run.goalPaceSecPerKm),
        })}
      </Text>
      <IconLabel
        accessible
        role="img"
        aria-label={t(hasSignal ? 'run.gpsFound' : 'run.gpsMissing')}
        icon={hasSignal ? 'crosshairs-gps' : 'crosshairs-question'}
        color="onHero"
      >
        {t('run.gps')}
      </IconLabel>
    </View>
  );
}

/** `noticeName` is a key under `run.notice` in the strings. */
export function NoticeBar({ noticeName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <IconLabel
      accessible
      role="alert"
      aria-live="polite"
      icon={noticeName === 'saveFailed' ? 'alert-outline' : 'information-outline'}
      color="heroPanel"
      style={styles.notice}
    >
      {t(`run.notice.${noticeName}`)}
    </IconLabel>
  );
}

const BAR_HEIGHT = 36;

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: BAR_HEIGHT },
  goal: { flex: 1 },
  notice: {
    minHeight: BAR_HEIGHT,
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.onHero,
  },
}));
