import { Duration } from 'luxon';

/** The same ids in App Store Connect and Play Console, in the order of getProducts(). */
export const PRODUCT_IDS = ['app.hushpace.pro.annual', 'app.hushpace.pro.monthly'];

const PERIOD_NAMES = { P1M: 'month', P1Y: 'year' };

export function countDays(isoPeriod) {
  return Duration.fromISO(isoPeriod).as('days');
}

/** Drops a product whose billingPeriod has no name, because its renewal terms cannot be shown. */
export function normalizeProducts(storeProducts) {
  return storeProducts
    .map(({ billingPeriod, ...product }) => ({ ...product, period: PERIOD_NAMES[billingPeriod] }))
    .filter(({ period }) => period)
    .sort((first, second) => PRODUCT_IDS.indexOf(first.id) - PRODUCT_IDS.indexOf(second.id));
}
