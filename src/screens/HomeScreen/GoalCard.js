import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  DurationFigure,
  Figure,
  HeroCard,
  PaceFigure,
  Text,
} from '../../components/index.js';
import { formatGoalDistance, formatGoalName } from '../../format/index.js';
import { useScreenSize } from '../../theme/index.js';

export function GoalCard({ goal, onEdit }) {
  const { t } = useTranslation();
  const { widthScale, isShort } = useScreenSize();
  const distance = formatGoalDistance(goal.distanceKm);
  const editButton = (
    <Button
      variant="hero"
      size="small"
      icon="pencil-outline"
      label={t('home.edit')}
      aria-label={t('home.editGoal')}
      onPress={onEdit}
    />
  );
  return (
    <HeroCard action={editButton} contentStyle={isShort ? styles.shortContent : styles.content}>
      <View>
        <Text variant="label" color="onHeroVariant">
          {t('home.goalLabel')}
        </Text>
        <Text variant="title" size={23 * widthScale} color="onHero" allowFontScaling={false}>
          {formatGoalName(goal.distanceKm)}
        </Text>
      </View>
      <PaceFigure
        paceSecPerKm={goal.paceSecPerKm}
        tone="hero"
        size={(isShort ? 88 : 104) * widthScale}
      />
      <View style={styles.details}>
        <Figure
          label={t('home.distance')}
          value={distance}
          unit={t('units.km')}
          description={t('units.distanceInWords', { distance })}
          tone="hero"
          size={28}
        />
        <DurationFigure
          label={t('home.targetTime')}
          seconds={goal.targetSeconds}
          tone="hero"
          size={28}
        />
      </View>
    </HeroCard>
  );
}

export function NoGoalCard() {
  const { t } = useTranslation();
  const { widthScale, isShort } = useScreenSize();
  return (
    <HeroCard style={!isShort && styles.emptyCard} contentStyle={styles.emptyContent}>
      <Text role="heading" variant="banner" size={52 * widthScale} color="onHero">
        {t('home.noGoalTitle')}
      </Text>
      <Text color="onHeroVariant">{t('home.noGoalBody')}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 22 },
  shortContent: { gap: 6, paddingVertical: 16 },
  details: { flexDirection: 'row', gap: 26 },
  emptyCard: { minHeight: 300 },
  emptyContent: { width: '66%', justifyContent: 'center', gap: 12 },
});
