import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components/index.js';
import { createThemedStyles } from '../../theme/index.js';

const STEP_ICONS = { pocket: 'cellphone-lock', cues: 'account-voice', splits: 'flag-checkered' };

/** Stands where the last run will be, until there is one. */
export function HowItWorksCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="onSurfaceVariant">
        {t('home.firstRun.title')}
      </Text>
      {Object.entries(STEP_ICONS).map(([stepName, icon]) => (
        <View key={stepName} style={styles.step}>
          <View style={styles.badge}>
            <Icon name={icon} color="primary" size={20} />
          </View>
          <Text variant="item" size={16} style={styles.text}>
            {t(`home.firstRun.${stepName}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: { padding: 8, borderRadius: 18, backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
