import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/index.js';

export function PageDots({ count, activeIndex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.progress', { step: activeIndex + 1, stepCount: count });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, opacity: 0.5, backgroundColor: colors.outline },
  activeDot: { width: 22, opacity: 1, backgroundColor: colors.primary },
}));
