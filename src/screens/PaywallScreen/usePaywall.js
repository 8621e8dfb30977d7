import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadProducts, purchaseProduct, restorePurchases, toastShown } from '../../redux/index.js';

const LOADING_CATALOG = { status: 'loading', products: [] };

/**
 * `catalog.status` is 'loading', 'ready' or 'unavailable'. `pendingAction` is 'purchase', 'restore'
 * or null. `noticeName` is a key under `paywall.notices` in the strings, or null.
 */
export function usePaywall() {
  const dispatch = useDispatch();
  const [catalog, setCatalog] = useState(LOADING_CATALOG);
  const [pendingAction, setPendingAction] = useState(null);
  const [noticeName, setNoticeName] = useState(null);

  useEffect(() => {
    if (catalog.status !== 'loading') return;
    dispatch(loadProducts()).then(
      (products) => setCatalog({ status: 'ready', products }),
      () => setCatalog({ status: 'unavailable', products: [] }),
    );
  }, [dispatch, catalog.status]);

  function reloadCatalog() {
    setNoticeName(null);
    setCatalog(LOADING_CATALOG);
  }

  async function runAction(actionName, thunk) {
    if (pendingAction) return;
    setNoticeName(null);
    setPendingAction(actionName);
    const result = await dispatch(thunk);
    setPendingAction(null);
    if (result === 'ok') dispatch(toastShown('purchased'));
    else if (result === 'restored') dispatch(toastShown('restored'));
    else if (result !== 'cancelled') setNoticeName(result);
  }

  return {
    catalog,
    pendingAction,
    noticeName: noticeName ?? (catalog.status === 'unavailable' ? 'storeUnavailable' : null),
    reloadCatalog,
    requestPurchase: (productId) => runAction('purchase', purchaseProduct(productId)),
    requestRestore: () => runAction('restore', restorePurchases()),
  };
}
