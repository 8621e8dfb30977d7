import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconLabel, Text } from '../../components/index.js';
import { createThemedStyles } from '../../theme/index.js';

export function RecapCard({ recap }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card aria-live="polite" style={styles.card}>
      <IconLabel icon="creation" variant="label" color="primary">
        {t('recap.label')}
      </IconLabel>
      <Text role="heading" variant="headline">
        {t('recap.headline', { index: recap.decisiveKm })}
      </Text>
      <Text size={16}>{recap.comparison}</Text>
      <View style={styles.advice}>
        <Text variant="label" color="primary">
          {t('recap.advice')}
        </Text>
        <Text variant="subtitle" size={16}>
          {recap.advice}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6 },
  advice: {
    gap: 4,
    marginTop: 8,
    padding: 14,
    borderRadius: 14,
    backgroundColor: colors.primaryContainer,
  },
}));
