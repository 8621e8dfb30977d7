import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DistanceFigure,
  DurationFigure,
  HeroCard,
  IconLabel,
  PaceFigure,
} from '../../components/index.js';
import { describeDuration, formatGoalResult } from '../../format/index.js';
import { getGoalResult } from '../../pacing/goal/index.js';
import { createThemedStyles, useScreenSize } from '../../theme/index.js';

export function TotalsCard({ run }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { widthScale } = useScreenSize();
  const { outcome, isShort } = getGoalResult(run);
  const isBehind = outcome === 'behind';
  return (
    <HeroCard contentStyle={styles.content}>
      <DistanceFigure
        distanceM={run.distanceM}
        tone="hero"
        size={(run.distanceM < 10000 ? 96 : 80) * widthScale}
      />
      <View style={styles.row}>
        <DurationFigure
          label={t('summary.movingTime')}
          seconds={run.movingSeconds}
          tone="hero"
          size={32 * widthScale}
        />
        <PaceFigure
          label={t('summary.averagePace')}
          paceSecPerKm={run.avgPaceSecPerKm}
          tone="hero"
          size={32 * widthScale}
        />
      </View>
      <IconLabel
        accessible
        role="group"
        aria-label={formatGoalResult(run, describeDuration)}
        icon={isShort ? 'flag-outline' : 'flag-checkered'}
        color={isBehind ? 'heroPanel' : 'onAccent'}
        style={[styles.result, isBehind && styles.behindResult]}
      >
        {formatGoalResult(run)}
      </IconLabel>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 8, paddingTop: 14 },
  row: { flexDirection: 'row', gap: 24 },
  result: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 4,
    paddingVertical: 7,
    paddingHorizontal: 14,
    borderRadius: 18,
    backgroundColor: colors.accent,
  },
  behindResult: { backgroundColor: colors.onHeroVariant },
}));
