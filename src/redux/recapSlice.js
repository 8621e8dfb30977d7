import { createSlice } from '@reduxjs/toolkit';
import { buildRecapRequest, MAX_PREVIOUS_RUN_COUNT } from '../recap/index.js';
import { dataDeleted } from './actions.js';
import { freeRecapUsed, selectIsPro, selectRemainingFreeRecapCount } from './entitlementSlice.js';
import { selectInstallId } from './installSlice.js';
import { withFailureToast } from './toastSlice.js';

// By run id: `{ status, recap }`, where status is 'absent', 'loading', 'failed' or 'ready'.
export const recapSlice = createSlice({
  name: 'recaps',
  initialState: {},
  reducers: {
    recapChanged(state, { payload: { runId, status, recap = null } }) {
      state[runId] = { status, recap };
    },
  },
  extraReducers: (builder) => builder.addCase(dataDeleted, () => ({})),
});

const { recapChanged } = recapSlice.actions;

/** Undefined until `loadRecap` has read the cache. */
export const selectRecapEntry = (state, runId) => state.recaps[runId];

/** Requests in flight reserve a free recap each, so that two runs cannot share the last one. */
export function selectCanRequestRecap(state) {
  const pendingCount = Object.values(state.recaps).filter(
    ({ status }) => status === 'loading',
  ).length;
  return selectIsPro(state) || selectRemainingFreeRecapCount(state) > pendingCount;
}

export const loadRecap = (runId) =>
  withFailureToast('historyLoadFailed', async (dispatch, getState, { database }) => {
    const recap = (await database.getFinishedRun(runId))?.recap;
    if (selectRecapEntry(getState(), runId)) return;
    dispatch(recapChanged({ runId, status: recap ? 'ready' : 'absent', recap }));
  });

const generateRecap =
  (run) =>
  async (dispatch, getState, { database, recap: client, clock }) => {
    const isFree = !selectIsPro(getState());
    const previousRuns = await database.listFinishedRuns({
      limit: MAX_PREVIOUS_RUN_COUNT,
      beforeRunId: run.id,
    });
    const request = buildRecapRequest({
      installId: selectInstallId(getState()),
      run,
      previousRuns,
    });
    const recap = {
      ...(await client.requestRecap(request)),
      decisiveKm: request.decisiveKm,
      runId: run.id,
      createdAt: new Date(clock.now()).toISOString(),
    };
    // The two stores share no transaction. In this order, a kill between them favours the runner.
    const isStored = await database.saveRecap(recap);
    if (isStored && isFree) dispatch(freeRecapUsed());
    return recap;
  };

export const requestRecap =
  (runId) =>
  async (dispatch, getState, { database }) => {
    const isInFlight = selectRecapEntry(getState(), runId)?.status === 'loading';
    if (isInFlight || !selectCanRequestRecap(getState())) return;
    dispatch(recapChanged({ runId, status: 'loading' }));
    try {
      const run = await database.getFinishedRun(runId);
      const recap = run.recap ?? (await dispatch(generateRecap(run)));
      dispatch(recapChanged({ runId, status: 'ready', recap }));
    } catch {
      dispatch(recapChanged({ runId, status: 'failed' }));
    }
  };
