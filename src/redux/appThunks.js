import { AppState } from 'react-native';
import { dataDeleted } from './actions.js';
import { syncActiveRun } from './activeRunSlice.js';
import { refreshEntitlement, storeSubscription } from './entitlementSlice.js';
import { loadGoal } from './goalSlice.js';
import { loadHistory } from './historySlice.js';
import { installIdCreated, selectInstallId } from './installSlice.js';
import { refreshLocationAccess } from './locationAccessSlice.js';
import { withFailureToast } from './toastSlice.js';

/** Loads what the first screen shows. Rejects when the database cannot be read. */
export const loadApp = () => async (dispatch, getState, services) => {
  await services.waitForRehydration();
  if (!selectInstallId(getState())) dispatch(installIdCreated(services.createId()));
  // Not awaited: the store can be slow or unreachable.
  dispatch(refreshEntitlement());
  await services.recorder.restore();
  await Promise.all([
    dispatch(loadGoal()),
    dispatch(loadHistory()),
    dispatch(refreshLocationAccess()),
  ]);
  dispatch(syncActiveRun());
};

/**
 * Keeps the store current while the UI is mounted, and returns the function that stops it.
 * Snapshots are held back in the background, so that a locked phone renders nothing.
 */
export const subscribeToChanges =
  () =>
  (dispatch, getState, { recorder, billing }) => {
    const unsubscribeFromRecorder = recorder.subscribe(() => {
      if (AppState.currentState !== 'background') dispatch(syncActiveRun());
    });
    const unsubscribeFromBilling = billing.onEntitlementChange((subscription) =>
      dispatch(storeSubscription(subscription)),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      dispatch(syncActiveRun());
      dispatch(refreshLocationAccess());
      dispatch(refreshEntitlement());
    });
    // Catches up on a change made between `loadApp` and this subscription.
    dispatch(syncActiveRun());
    return () => {
      unsubscribeFromRecorder();
      unsubscribeFromBilling();
      appStateSubscription.remove();
    };
  };

/** Keeps the entitlement, so that Pro and the count of free recaps survive. */
export const deleteAllData = () =>
  withFailureToast('deleteFailed', async (dispatch, getState, services) => {
    if (services.recorder.getSnapshot()) throw new Error('deleteAllData requires no active run');
    await services.sharing.clearImages();
    await services.database.deleteAllData();
    dispatch(dataDeleted({ installId: services.createId() }));
  });
