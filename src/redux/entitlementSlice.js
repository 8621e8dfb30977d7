import { createSlice } from '@reduxjs/toolkit';

const FREE_RECAP_COUNT = 3;

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    isPro: false,
    productId: null,
    expiresAt: null,
    freeRecapsUsed: 0,
    lastCheckedAt: null,
  },
  reducers: {
    subscriptionChecked: (state, { payload: { subscription, checkedAt } }) => ({
      ...state,
      isPro: subscription !== null,
      productId: subscription?.productId ?? null,
      expiresAt: subscription?.expiresAt ?? null,
      lastCheckedAt: checkedAt,
    }),
    freeRecapUsed: (state) => ({ ...state, freeRecapsUsed: state.freeRecapsUsed + 1 }),
  },
});

export const { freeRecapUsed } = entitlementSlice.actions;

export const selectIsPro = (state) => state.entitlement.isPro;
export const selectRemainingFreeRecapCount = (state) =>
  FREE_RECAP_COUNT - state.entitlement.freeRecapsUsed;

/** `subscription` is a definite answer from the store: `{ productId, expiresAt }` or null. */
export const storeSubscription =
  (subscription) =>
  (dispatch, getState, { clock }) => {
    const checkedAt = new Date(clock.now()).toISOString();
    dispatch(entitlementSlice.actions.subscriptionChecked({ subscription, checkedAt }));
  };

export const refreshEntitlement =
  () =>
  async (dispatch, getState, { billing }) => {
    const wasPro = selectIsPro(getState());
    try {
      const subscription = await billing.getEntitlement();
      // A query that began before a purchase must not revoke that purchase.
      const isOutdated = !wasPro && selectIsPro(getState());
      if (!isOutdated) dispatch(storeSubscription(subscription));
    } catch {
      // Without a definite answer from the store, the cached entitlement stays in force.
    }
  };

export const loadProducts =
  () =>
  (dispatch, getState, { billing }) =>
    billing.getProducts();

/** Resolves to 'ok', 'cancelled', 'pending' or 'error'. Only 'ok' grants Pro. */
export const purchaseProduct =
  (productId) =>
  async (dispatch, getState, { billing }) => {
    const result = await billing.purchase(productId);
    if (result === 'ok') dispatch(storeSubscription({ productId, expiresAt: null }));
    return result;
  };

/** Resolves to 'restored', 'nothingToRestore' or 'storeUnavailable'. */
export const restorePurchases =
  () =>
  async (dispatch, getState, { billing }) => {
    try {
      const subscription = await billing.restore();
      dispatch(storeSubscription(subscription));
      return subscription ? 'restored' : 'nothingToRestore';
    } catch {
      return 'storeUnavailable';
    }
  };
