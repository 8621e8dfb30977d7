import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, HeroCard, PaceFigure, Text } from '../../components/index.js';
import { useScreenSize } from '../../theme/index.js';
import { GoalError } from './GoalError.js';

export function PaceCard({ paceSecPerKm, paceError }) {
  const { t } = useTranslation();
  const { widthScale } = useScreenSize();
  const figureProps = { label: t('goal.targetPace'), paceSecPerKm };
  if (paceSecPerKm !== null && !paceError) {
    return (
      <HeroCard style={styles.card} contentStyle={styles.heroContent}>
        <PaceFigure {...figureProps} tone="hero" size={88 * widthScale} />
      </HeroCard>
    );
  }
  return (
    <Card style={[styles.card, styles.plainCard]}>
      <PaceFigure {...figureProps} tone={paceError ? 'error' : 'empty'} size={64} />
      <GoalError error={paceError} />
      {!paceError && (
        <Text variant="detail" color="onSurfaceVariant">
          {t('goal.incomplete')}
        </Text>
      )}
    </Card>
  );
}

/** The pace beside `children`, for when the card would not fit above the keyboard. */
export function PaceBar({ paceSecPerKm, paceError, children }) {
  const { t } = useTranslation();
  return (
    <>
      <GoalError error={paceError} />
      <View style={styles.bar}>
        <PaceFigure
          label={t('goal.targetPace')}
          paceSecPerKm={paceSecPerKm}
          tone={paceError ? 'error' : 'surface'}
          size={34}
        />
        <View style={styles.barAction}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 156 },
  heroContent: { justifyContent: 'center' },
  plainCard: { justifyContent: 'center', gap: 2, paddingHorizontal: 22 },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  barAction: { width: '50%' },
});
