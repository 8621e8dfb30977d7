import pLimit from 'p-limit';

import { normalizeProducts, PRODUCT_IDS } from './products.js';
import { findPurchaseResult, hasState, resolveEntitlement } from './purchases.js';

/** Applies the rules common to both stores to the result of createAppStore or createPlayStore. */
export function createBilling(store) {
  const listeners = new Set();
  let purchaseInFlight = null;

  // Queries run in order, so a slow "none" cannot arrive after, and revoke, a newer purchase.
  const enqueueQuery = pLimit(1);
  const queryPurchases = () => enqueueQuery(store.queryPurchases);

  async function getProducts() {
    const products = normalizeProducts(await store.queryProducts(PRODUCT_IDS));
    if (products.length === 0) {
      throw new Error(`Store unavailable: no monthly or annual plan in ${PRODUCT_IDS.join(', ')}.`);
    }
    return products;
  }

  // Call this at launch and on each return to the app: no event reports an expiry, and the query
  // also acknowledges or finishes every outstanding purchase.
  async function getEntitlement() {
    return resolveEntitlement(await queryPurchases());
  }

  async function restore() {
    // Synchronizing prompts for App Store credentials, so it is skipped when it cannot add anything.
    const purchases = await queryPurchases().catch(() => []);
    if (hasState(purchases, 'active')) return resolveEntitlement(purchases);

    await store.syncPurchases();
    return getEntitlement();
  }

  async function purchaseUnlessOwned(productId) {
    // Google Play would sell the second plan to a subscriber of the first, and bill both.
    return findPurchaseResult(await queryPurchases()) ?? store.requestPurchase(productId);
  }

  function purchase(productId) {
    purchaseInFlight ??= purchaseUnlessOwned(productId)
      .catch((error) => {
        console.warn(`Purchase of productId ${productId} failed: ${error.message}`);
        return 'error';
      })
      .finally(() => {
        purchaseInFlight = null;
      });
    return purchaseInFlight;
  }

  /** listener receives the entitlement, or null, after each update from the store. */
  function onEntitlementChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function publishEntitlement() {
    getEntitlement().then(
      (entitlement) => listeners.forEach((listener) => listener(entitlement)),
      // Without a definite answer, the cached entitlement stays in force.
      () => {},
    );
  }

  store.onPurchasesUpdate(publishEntitlement);

  return { getProducts, getEntitlement, restore, purchase, onEntitlementChange };
}
