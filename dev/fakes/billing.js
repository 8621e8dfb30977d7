const PRODUCTS = [
  { id: 'app.hushpace.pro.annual', title: 'Hushpace Pro Annual', price: '$29.99', period: 'year' },
  {
    id: 'app.hushpace.pro.monthly',
    title: 'Hushpace Pro Monthly',
    price: '$4.99',
    period: 'month',
  },
];
const TRIAL_DAYS = 7;

/** An in-memory store with the interface of createDeviceBilling, plus methods that force outcomes. */
export function createFakeBilling({ delayMs = 0 } = {}) {
  const listeners = new Set();
  let purchaseResult = 'ok';
  let isReachable = true;
  let isTrialEligible = true;
  let entitlement = null;
  let pendingProductId = null;
  let restorableProductId = null;

  async function simulateLatency() {
    // A zero delay sets no timer, so tests with frozen timers can await every method.
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  async function simulateRequest() {
    await simulateLatency();
    if (!isReachable) throw new Error('Store unavailable: setReachable(false) is in effect.');
  }

  function grantEntitlement(productId) {
    // Google Play reports no expiry date to the device, and neither does this store.
    entitlement = { productId, expiresAt: null };
    isTrialEligible = false;
    pendingProductId = null;
    restorableProductId = null;
  }

  return {
    async getProducts() {
      await simulateRequest();
      const trialDays = isTrialEligible ? TRIAL_DAYS : 0;
      return PRODUCTS.map((product) => ({ ...product, trialDays }));
    },

    async purchase(productId) {
      await simulateLatency();
      if (!isReachable || !PRODUCTS.some(({ id }) => id === productId)) return 'error';
      if (purchaseResult === 'ok') grantEntitlement(productId);
      if (purchaseResult === 'pending') pendingProductId = productId;
      return purchaseResult;
    },

    async getEntitlement() {
      await simulateRequest();
      return entitlement;
    },

    async restore() {
      await simulateRequest();
      if (restorableProductId) grantEntitlement(restorableProductId);
      return entitlement;
    },

    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setPurchaseResult(result) {
      purchaseResult = result;
    },

    setReachable(value) {
      isReachable = value;
    },

    setTrialEligible(value) {
      isTrialEligible = value;
    },

    /** Notifies no listener: the real stores reveal an expiry only to the next query. */
    expireSubscription() {
      entitlement = null;
    },

    approvePendingPurchase() {
      if (!pendingProductId) return;
      grantEntitlement(pendingProductId);
      listeners.forEach((listener) => listener(entitlement));
    },

    /** Adds a subscription that only restore() finds, as after a reinstall. */
    addRestorablePurchase() {
      restorableProductId = PRODUCTS[0].id;
    },
  };
}
