import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DistanceFigure, DurationFigure, HeroCard, Text } from '../../components/index.js';
import { formatDate } from '../../format/index.js';
import { useScreenSize } from '../../theme/index.js';

export function UnfinishedRunCard({ run }) {
  const { t } = useTranslation();
  const { widthScale } = useScreenSize();
  return (
    <HeroCard contentStyle={styles.content}>
      <Text variant="label" color="accent">
        {t('home.unfinished.label', { date: formatDate(run.startedAt, 'day') })}
      </Text>
      <Text role="heading" variant="banner" size={36 * widthScale} color="onHero">
        {t('home.unfinished.title')}
      </Text>
      <Text variant="caption" size={15} color="onHeroVariant">
        {t('home.unfinished.body')}
      </Text>
      <View style={styles.totals}>
        <DistanceFigure
          label={t('run.distance')}
          distanceM={run.distanceM}
          tone="hero"
          size={32 * widthScale}
        />
        <DurationFigure
          label={t('run.time')}
          seconds={run.movingSeconds}
          tone="hero"
          size={32 * widthScale}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { width: '76%', gap: 10 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 22, marginTop: 10 },
});
