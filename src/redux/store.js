import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2.js';
import { activeRunSlice } from './activeRunSlice.js';
import { entitlementSlice } from './entitlementSlice.js';
import { goalSlice } from './goalSlice.js';
import { historySlice } from './historySlice.js';
import { installSlice } from './installSlice.js';
import { locationAccessSlice } from './locationAccessSlice.js';
import { recapSlice } from './recapSlice.js';
import { settingsSlice } from './settingsSlice.js';
import { toastSlice } from './toastSlice.js';

const rootReducer = combineSlices(
  activeRunSlice,
  entitlementSlice,
  goalSlice,
  historySlice,
  installSlice,
  locationAccessSlice,
  recapSlice,
  settingsSlice,
  toastSlice,
);

/** Thunks receive `services` and `waitForRehydration` as their third argument. */
export function createStore(services) {
  const persistConfig = {
    key: 'hushpace',
    version: 1,
    storage: services.keyValueStorage,
    whitelist: [settingsSlice.name, entitlementSlice.name, installSlice.name],
    // A field added in a later release gets its default next to the stored ones.
    stateReconciler: autoMergeLevel2,
    // A timeout would replace slow-loading settings with the defaults.
    timeout: 0,
  };
  const waitForRehydration = () => rehydration;
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, waitForRehydration } },
        // Both development checks would otherwise walk the whole history on every fix.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST], ignoreState: true },
      }),
  });
  const rehydration = new Promise((resolve) => persistStore(store, null, resolve));
  return { store, waitForRehydration };
}
