// A purchase is { state, productId, expiresAt }, with state 'active', 'pending' or 'unverified'.
// Pro is the only thing sold, so productId is not checked and a retired plan keeps its subscribers.

export function hasState(purchases, expectedState) {
  return purchases.some(({ state }) => state === expectedState);
}

/** Returns null for a definite "none", and throws when the purchases give no definite answer. */
export function resolveEntitlement(purchases) {
  // expiresAt is not compared with the clock: it lies in the past during a grace period.
  const purchase = purchases.find(({ state }) => state === 'active');
  if (purchase) return { productId: purchase.productId, expiresAt: purchase.expiresAt };

  if (hasState(purchases, 'unverified')) {
    throw new Error('The entitlement is unknown: a transaction failed signature verification.');
  }
  return null;
}

/** Returns 'ok' or 'pending', or null when no purchase is paid or awaiting payment. */
export function findPurchaseResult(purchases) {
  if (hasState(purchases, 'active')) return 'ok';
  return hasState(purchases, 'pending') ? 'pending' : null;
}
