import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../components/index.js';

/** The primary button for the paywall's state, with the renewal terms of `product`. */
export function PurchaseAction({ paywall, product }) {
  const { t } = useTranslation();
  if (paywall.catalog.status === 'loading')
    return <Button disabled isBusy label={t('paywall.loading')} />;
  if (!product) return <Button label={t('common.retry')} onPress={paywall.reloadCatalog} />;

  const hasTrial = product.trialDays > 0;
  const isPurchasing = paywall.pendingAction === 'purchase';
  const buyLabel = hasTrial
    ? t('paywall.startTrial', { days: product.trialDays })
    : t('paywall.subscribe');
  return (
    <>
      <Button
        label={isPurchasing ? t('paywall.purchasing') : buyLabel}
        isBusy={isPurchasing}
        disabled={paywall.pendingAction === 'restore'}
        onPress={() => paywall.requestPurchase(product.id)}
      />
      <Text variant="detail" size={13} color="onSurfaceVariant" style={styles.terms}>
        {t(hasTrial ? 'paywall.trialTerms' : 'paywall.terms', {
          price: product.price,
          period: t(`paywall.periods.${product.period}`),
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ terms: { textAlign: 'center' } });
