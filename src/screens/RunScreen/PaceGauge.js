import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from '../../components/index.js';
import { describePace, formatPace, isPaceKnown } from '../../format/index.js';
import { PACE_TOLERANCE_SEC_PER_KM } from '../../pacing/index.js';
import { createThemedStyles } from '../../theme/index.js';

// The deviation at either end of the gauge.
const RANGE_SEC_PER_KM = 33;
const MARKER_SIZE = 26;
const GLIDE_DURATION_MS = 700;

function Marker({ deviationSecPerKm, ringColor }) {
  const styles = useStyles();
  const offset = Math.max(-1, Math.min(1, deviationSecPerKm / RANGE_SEC_PER_KM));
  const positionStyle = useAnimatedStyle(
    () => ({ left: withTiming(`${50 - 48 * offset}%`, { duration: GLIDE_DURATION_MS }) }),
    [offset],
  );
  return <Animated.View style={[styles.marker, { borderColor: ringColor }, positionStyle]} />;
}

export function PaceGauge({ paceSecPerKm, goalPaceSecPerKm, backgroundColor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('run.targetInWords', { pace: describePace(goalPaceSecPerKm) })}
    >
      <View style={styles.track}>
        <View style={styles.band} />
        {isPaceKnown(paceSecPerKm) && (
          <Marker deviationSecPerKm={paceSecPerKm - goalPaceSecPerKm} ringColor={backgroundColor} />
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="detail" size={14} color="onRunVariant">
          {t('run.slower')}
        </Text>
        <Text variant="detailStrong" color="onHero">
          {t('run.target', { pace: formatPace(goalPaceSecPerKm) })}
        </Text>
        <Text variant="detail" size={14} color="onRunVariant">
          {t('run.faster')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 10,
    borderRadius: 4,
    backgroundColor: colors.runTrack,
  },
  band: {
    width: `${(96 * PACE_TOLERANCE_SEC_PER_KM) / RANGE_SEC_PER_KM}%`,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.runBand,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    backgroundColor: colors.onHero,
  },
  labels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
}));
