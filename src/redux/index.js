export {
  discardRun,
  finishRun,
  MIN_RUN_DISTANCE_M,
  pauseRun,
  resumeRun,
  selectActiveRun,
  selectHasActiveRun,
  selectHasLiveRun,
  selectInterruptedRun,
  startTracking,
} from './activeRunSlice.js';
export { deleteAllData, loadApp, subscribeToChanges } from './appThunks.js';
export {
  getAppVersion,
  getShareCardSize,
  keepScreenAwake,
  playImpactHaptic,
  shareRun,
  speakSample,
} from './deviceThunks.js';
export {
  loadProducts,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
  selectIsPro,
  selectRemainingFreeRecapCount,
} from './entitlementSlice.js';
export { saveGoal, selectGoal } from './goalSlice.js';
export {
  deleteRun,
  loadNextPage,
  reloadHistory,
  selectIsRunLocked,
  selectLastRun,
  selectLockedRunCount,
  selectVisibleRun,
  selectVisibleRuns,
} from './historySlice.js';
export {
  canTrack,
  openSystemSettings,
  refreshLocationAccess,
  selectAnsweredLocationStatus,
  selectAreNotificationsAllowed,
  selectLocationStatus,
  setUpLocationAccess,
} from './locationAccessSlice.js';
export { loadRecap, requestRecap, selectCanRequestRecap, selectRecapEntry } from './recapSlice.js';
export { selectIsOnboarded, selectSettings, settingsChanged } from './settingsSlice.js';
export { createStore } from './store.js';
export { selectToast, toastDismissed, toastShown } from './toastSlice.js';
