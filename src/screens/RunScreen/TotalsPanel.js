import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DistanceFigure, DurationFigure, Figure, Text } from '../../components/index.js';
import {
  describeDuration,
  formatDuration,
  formatGap,
  formatRemainingDistance,
  UNKNOWN_TIME,
} from '../../format/index.js';
import { CARD_RADIUS, createThemedStyles } from '../../theme/index.js';

function LastSplit({ split, ...props }) {
  const { t } = useTranslation();
  return split ? (
    <DurationFigure
      label={t('run.split', { index: split.index })}
      seconds={split.seconds}
      {...props}
    />
  ) : (
    <Figure
      label={t('run.lastSplit')}
      value={UNKNOWN_TIME}
      description={t('units.unknown')}
      {...props}
    />
  );
}

function GoalProgress({ run }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goalDistanceM = run.goalDistanceKm * 1000;
  const percent = Math.min(100, (100 * run.distanceM) / goalDistanceM);
  return (
    <View style={styles.progress}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <View style={styles.progressLabels}>
        {run.status !== 'waiting' && (
          <Text
            variant="detailStrong"
            color="onHero"
            aria-label={formatGap(run.goalGapSeconds, describeDuration)}
          >
            {formatGap(run.goalGapSeconds)}
          </Text>
        )}
        <Text
          variant="detail"
          color="onRunVariant"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.remaining}
        >
          {run.goalCrossingSeconds === null
            ? t('run.remaining', {
                distance: formatRemainingDistance(goalDistanceM - run.distanceM),
              })
            : t('run.goalReached', { time: formatDuration(run.goalCrossingSeconds) })}
        </Text>
      </View>
    </View>
  );
}

export function TotalsPanel({ run, scale }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnProps = { tone: 'run', size: 46 * scale, style: styles.column };
  return (
    <View style={[styles.panel, { gap: 12 * scale ** 2, paddingVertical: 18 * scale }]}>
      <DurationFigure
        label={t('run.time')}
        seconds={run.movingSeconds}
        tone="run"
        size={78 * scale}
      />
      <View style={styles.row}>
        <DistanceFigure label={t('run.distance')} distanceM={run.distanceM} {...columnProps} />
        <LastSplit split={run.lastSplit} {...columnProps} />
      </View>
      <GoalProgress run={run} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingHorizontal: 18, borderRadius: CARD_RADIUS, backgroundColor: colors.runPanel },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  progress: { gap: 8 },
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.runTrack },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.onHero },
  progressLabels: { flexDirection: 'row', gap: 8 },
  remaining: { flex: 1, textAlign: 'right' },
}));
