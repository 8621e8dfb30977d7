import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  HeroStatusBar,
  InfoCard,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
} from '../../components/index.js';
import { selectIsPro } from '../../redux/index.js';
import { PaywallHero } from './PaywallHero.js';
import { PlanOption, PlanPlaceholder } from './PlanOption.js';
import { PurchaseAction } from './PurchaseAction.js';
import { usePaywall } from './usePaywall.js';

const NOTICE_ICONS = {
  pending: { icon: 'clock-outline' },
  error: { icon: 'alert-circle-outline', iconColor: 'error' },
  nothingToRestore: { icon: 'information-outline' },
  storeUnavailable: { icon: 'store-off-outline', iconColor: 'error' },
};

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const isPro = useSelector(selectIsPro);
  const isFocused = useIsFocused();
  const paywall = usePaywall();
  const { catalog, noticeName, pendingAction } = paywall;
  const [selectedIndex, setSelectedIndex] = useState(0);

  // Covers a purchase, a restore and a pending payment that the store approves later.
  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  const linkProps = { variant: 'text', size: 'small', style: styles.link };
  return (
    <Screen isFullBleed>
      <HeroStatusBar />
      <PaywallHero onClose={() => navigation.goBack()} />
      <ScreenBody hasFooter>
        <View style={styles.plans}>
          {noticeName && (
            <InfoCard
              accessible
              role="alert"
              aria-live="polite"
              {...NOTICE_ICONS[noticeName]}
              {...t(`paywall.notices.${noticeName}`, { returnObjects: true })}
            />
          )}
          {catalog.status === 'loading' && (
            <>
              <PlanPlaceholder />
              <PlanPlaceholder />
            </>
          )}
          {catalog.products.map((product, index) => (
            <PlanOption
              key={product.id}
              product={product}
              isSelected={index === selectedIndex}
              disabled={pendingAction !== null}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
          {t('paywall.alwaysFree')}
        </Text>
      </ScreenBody>
      <ScreenFooter style={styles.footer}>
        <PurchaseAction paywall={paywall} product={catalog.products[selectedIndex]} />
        <View style={styles.links}>
          <Button
            {...linkProps}
            label={t('paywall.restore')}
            isBusy={pendingAction === 'restore'}
            onPress={paywall.requestRestore}
          />
          <Button
            {...linkProps}
            label={t('terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            {...linkProps}
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 10, marginTop: 12 },
  note: { textAlign: 'center' },
  footer: { gap: 6 },
  links: { flexDirection: 'row', marginVertical: -6 },
  link: { flexGrow: 1, paddingHorizontal: 0 },
});
