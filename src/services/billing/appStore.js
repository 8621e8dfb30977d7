import { countDays, PRODUCT_IDS } from './products.js';

const RESULTS_BY_STATUS = { userCancelled: 'cancelled', pending: 'pending' };

function convertProduct(product) {
  // isEligibleForIntroOffer can be true when the offer is absent or is a paid discount.
  const hasTrial = product.isEligibleForIntroOffer && product.isIntroOfferFree;
  return {
    id: product.id,
    title: product.displayName,
    price: product.displayPrice,
    billingPeriod: product.subscriptionPeriod,
    trialDays: hasTrial ? countDays(product.introOfferPeriod) : 0,
  };
}

function convertTransaction({ isVerified, productId, expirationTimeMs }) {
  if (!isVerified) return { state: 'unverified' };
  const expiresAt = expirationTimeMs ? new Date(expirationTimeMs).toISOString() : null;
  return { state: 'active', productId, expiresAt };
}

/** Adapts the StoreKit 2 calls of modules/store-billing/ios for createBilling. */
export function createAppStore(nativeModule) {
  // An unverified transaction grants nothing, so it stays unfinished and StoreKit delivers it again.
  // A failure is not an error of the caller: the next queryPurchases retries it.
  function finishTransactions(transactions) {
    return Promise.allSettled(
      transactions
        .filter(({ isVerified }) => isVerified)
        .map(({ id }) => nativeModule.finishTransaction(id)),
    );
  }

  async function queryProducts(productIds) {
    return (await nativeModule.getProducts(productIds)).map(convertProduct);
  }

  async function queryPurchases() {
    await finishTransactions(await nativeModule.getUnfinishedTransactions());
    const transactions = await nativeModule.getCurrentEntitlements();
    // StoreKit answers from its cache and reports no failure, so offline it can miss a renewal.
    // The product request rejects when the App Store is unreachable, which prevents a false "none".
    if (transactions.length === 0) await nativeModule.getProducts(PRODUCT_IDS);
    return transactions.map(convertTransaction);
  }

  async function requestPurchase(productId) {
    const { status, transaction } = await nativeModule.purchase(productId);
    if (status in RESULTS_BY_STATUS) return RESULTS_BY_STATUS[status];
    if (!transaction?.isVerified) {
      throw new Error(`StoreKit returned status ${status} without a verified transaction.`);
    }
    await finishTransactions([transaction]);
    return 'ok';
  }

  return {
    queryProducts,
    queryPurchases,
    requestPurchase,
    syncPurchases: () => nativeModule.syncTransactions(),
    onPurchasesUpdate: (listener) => nativeModule.addListener('onTransactionUpdate', listener),
  };
}
