import { createSelector, createSlice } from '@reduxjs/toolkit';
import { dataDeleted } from './actions.js';
import { selectIsPro } from './entitlementSlice.js';
import { withFailureToast } from './toastSlice.js';

const FREE_RUN_COUNT = 5;
const PAGE_SIZE = 20;

// `runs` holds the newest finished runs, with their splits, without gaps.
const initialState = { runs: [], totalCount: 0 };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyLoaded: (state, { payload }) => payload,
    pageLoaded(state, { payload: { beforeRunId, runs } }) {
      // Overlapping requests for the same page append it once.
      if (state.runs.at(-1)?.id === beforeRunId) state.runs.push(...runs);
    },
    runDeleted(state, { payload: runId }) {
      const index = state.runs.findIndex((run) => run.id === runId);
      if (index === -1) return;
      state.runs.splice(index, 1);
      state.totalCount -= 1;
    },
  },
  extraReducers: (builder) => builder.addCase(dataDeleted, () => initialState),
});

const { historyLoaded, pageLoaded, runDeleted } = historySlice.actions;

const selectLoadedRuns = (state) => state.history.runs;

export const selectVisibleRuns = createSelector([selectLoadedRuns, selectIsPro], (runs, isPro) =>
  isPro ? runs : runs.slice(0, FREE_RUN_COUNT),
);
export const selectLastRun = (state) => selectLoadedRuns(state)[0];
export const selectVisibleRun = (state, runId) =>
  selectVisibleRuns(state).find((run) => run.id === runId);
export const selectIsRunLocked = (state, runId) =>
  !selectVisibleRun(state, runId) && selectLoadedRuns(state).some((run) => run.id === runId);
export const selectLockedRunCount = (state) =>
  selectIsPro(state) ? 0 : Math.max(0, state.history.totalCount - FREE_RUN_COUNT);

export const loadHistory =
  () =>
  async (dispatch, getState, { database }) => {
    const runs = await database.listFinishedRuns({ limit: PAGE_SIZE });
    dispatch(historyLoaded({ runs, totalCount: await database.countFinishedRuns() }));
  };

export const reloadHistory = () => withFailureToast('historyLoadFailed', loadHistory());

export const loadNextPage = () =>
  withFailureToast('historyLoadFailed', async (dispatch, getState, { database }) => {
    const { runs: loadedRuns, totalCount } = getState().history;
    if (loadedRuns.length >= totalCount) return;
    const beforeRunId = loadedRuns.at(-1)?.id;
    const runs = await database.listFinishedRuns({ limit: PAGE_SIZE, beforeRunId });
    dispatch(pageLoaded({ beforeRunId, runs }));
  });

/** Resolves to true once the run is deleted. */
export const deleteRun = (runId) =>
  withFailureToast('deleteFailed', async (dispatch, getState, { database, sharing }) => {
    await sharing.clearImages();
    await database.deleteRun(runId);
    dispatch(runDeleted(runId));
    if (selectLoadedRuns(getState()).length < PAGE_SIZE) await dispatch(loadNextPage());
    return true;
  });
