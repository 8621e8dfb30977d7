import { selectOffer } from './playOffers.js';
import { findPurchaseResult } from './purchases.js';

// Values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
const PURCHASE_STATES = { 1: 'active', 2: 'pending' };

function assertOk(methodName, response) {
  const { responseCode, debugMessage } = response;
  if (responseCode !== RESPONSE_CODES.ok) {
    throw new Error(`${methodName} returned responseCode ${responseCode}: ${debugMessage}`);
  }
  return response;
}

function convertProduct({ productId, name, offers }) {
  const offer = selectOffer(offers);
  if (!offer) return [];
  const { price, billingPeriod, trialDays } = offer;
  return [{ id: productId, title: name, price, billingPeriod, trialDays }];
}

function convertPurchase({ purchaseState, productIds }) {
  // Google Play reports the expiry date only to a server.
  return { state: PURCHASE_STATES[purchaseState], productId: productIds[0], expiresAt: null };
}

function needsAcknowledgement({ purchaseState, isAcknowledged }) {
  return PURCHASE_STATES[purchaseState] === 'active' && !isAcknowledged;
}

/** Adapts the Google Play Billing calls of modules/store-billing/android for createBilling. */
export function createPlayStore(nativeModule) {
  let connection = null;

  // The client reconnects by itself once it has connected, so only a failed setup is repeated.
  function ensureConnection() {
    connection ??= nativeModule
      .startConnection()
      .then((response) => assertOk('startConnection', response))
      .catch((error) => {
        connection = null;
        throw error;
      });
    return connection;
  }

  async function callClient(methodName, ...parameters) {
    await ensureConnection();
    return assertOk(methodName, await nativeModule[methodName](...parameters));
  }

  // Google Play refunds a purchase that is unacknowledged after three days. A failure does not
  // withhold Pro, which is paid for: the next queryPurchases retries it.
  async function acknowledgePurchase({ purchaseToken }) {
    await callClient('acknowledgePurchase', purchaseToken).catch((error) =>
      console.warn(error.message),
    );
  }

  async function processPurchases(purchases) {
    await Promise.all(purchases.filter(needsAcknowledgement).map(acknowledgePurchase));
    return purchases.map(convertPurchase);
  }

  async function queryProducts(productIds) {
    const { products } = await callClient('queryProductDetails', productIds);
    return products.flatMap(convertProduct);
  }

  async function queryPurchases() {
    const { purchases } = await callClient('queryPurchases');
    return processPurchases(purchases);
  }

  // launchBillingFlow reports only whether the purchase sheet opened. Its outcome is an event.
  async function runBillingFlow(productId, offerToken) {
    let subscription;
    const update = new Promise((resolve) => {
      subscription = nativeModule.addListener('onPurchasesUpdated', resolve);
    });
    try {
      const response = await nativeModule.launchBillingFlow(productId, offerToken);
      return response.responseCode === RESPONSE_CODES.ok ? await update : response;
    } finally {
      subscription.remove();
    }
  }

  async function requestPurchase(productId) {
    // Product details are queried again because launchBillingFlow can refuse stale ones.
    const { products } = await callClient('queryProductDetails', [productId]);
    const offer = selectOffer(products[0]?.offers ?? []);
    if (!offer) throw new Error(`Google Play has no usable offer for productId ${productId}.`);

    const response = await runBillingFlow(productId, offer.offerToken);
    if (response.responseCode === RESPONSE_CODES.userCanceled) return 'cancelled';

    const purchases =
      response.responseCode === RESPONSE_CODES.itemAlreadyOwned
        ? await queryPurchases()
        : await processPurchases(assertOk('launchBillingFlow', response).purchases);
    return findPurchaseResult(purchases) ?? 'error';
  }

  return {
    queryProducts,
    queryPurchases,
    requestPurchase,
    // queryPurchases already covers every device of the Google account.
    syncPurchases: async () => {},
    onPurchasesUpdate: (listener) => nativeModule.addListener('onPurchasesUpdated', listener),
  };
}
