import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, IconLabel, Lanes, Text } from '../../components/index.js';
import { createThemedStyles, useScreenSize } from '../../theme/index.js';

export function PaywallHero({ onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  const benefitProps = {
    variant: isShort ? 'detail' : 'item',
    color: 'onHero',
    iconColor: 'accent',
    iconSize: 20,
  };
  return (
    <View style={styles.hero}>
      <View style={[styles.content, isShort && styles.shortContent, { paddingTop: top }]}>
        <View style={[styles.heading, isShort && styles.shortHeading]}>
          <View style={styles.close}>
            <IconButton icon="close" color="onHero" label={t('common.close')} onPress={onClose} />
          </View>
          <Text variant="label" color="onHeroVariant">
            {t('paywall.label')}
          </Text>
        </View>
        <Text
          role="heading"
          variant="banner"
          size={isShort ? 26 : 44}
          color="onHero"
          style={!isShort && styles.title}
        >
          {t('paywall.title')}
        </Text>
        <IconLabel icon="creation" {...benefitProps}>
          {t('paywall.recaps')}
        </IconLabel>
        <IconLabel icon="history" {...benefitProps}>
          {t('paywall.history')}
        </IconLabel>
      </View>
      <Lanes />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.heroBackground },
  content: { flexShrink: 1, gap: 8, paddingLeft: 24, paddingRight: 6, paddingBottom: 24 },
  shortContent: { gap: 3, paddingBottom: 12 },
  heading: { alignItems: 'flex-start', gap: 12 },
  shortHeading: { flexDirection: 'row', alignItems: 'center', gap: 0, marginBottom: -8 },
  close: { marginLeft: -14 },
  title: { maxWidth: 220, marginTop: -4 },
}));
