import { createSlice } from '@reduxjs/toolkit';
import { selectGoal } from './goalSlice.js';
import { reloadHistory } from './historySlice.js';
import { canTrack, requestLocationAccess } from './locationAccessSlice.js';
import { withFailureToast } from './toastSlice.js';

export const MIN_RUN_DISTANCE_M = 100;

// The recorder's latest snapshot, or null when no run is active.
export const activeRunSlice = createSlice({
  name: 'activeRun',
  initialState: null,
  reducers: { snapshotReceived: (state, { payload }) => payload },
});

export const selectActiveRun = (state) => state.activeRun;
export const selectHasActiveRun = (state) => state.activeRun !== null;
export const selectHasLiveRun = (state) => state.activeRun?.isInterrupted === false;
export const selectInterruptedRun = (state) =>
  state.activeRun?.isInterrupted ? state.activeRun : null;

export const syncActiveRun =
  () =>
  (dispatch, getState, { recorder }) => {
    dispatch(activeRunSlice.actions.snapshotReceived(recorder.getSnapshot()));
  };

/** Starts a run, or resumes the interrupted one. Resolves to 'started', 'blocked' or false. */
export const startTracking = () =>
  withFailureToast('startFailed', async (dispatch, getState, { recorder }) => {
    const status = await dispatch(requestLocationAccess({ includeBackground: false }));
    if (!canTrack(status)) return 'blocked';
    if (selectInterruptedRun(getState())) await recorder.resume();
    else await recorder.start(selectGoal(getState()));
    dispatch(syncActiveRun());
    return 'started';
  });

export const pauseRun =
  () =>
  (dispatch, getState, { recorder }) =>
    recorder.pause();

export const resumeRun =
  () =>
  (dispatch, getState, { recorder }) =>
    recorder.resume();

/** Resolves to the id of the finished run, or false when it is still active. */
export const finishRun = () =>
  withFailureToast('finishFailed', async (dispatch, getState, { recorder }) => {
    const runId = await recorder.finish();
    await dispatch(reloadHistory());
    return runId;
  });

/** Resolves to true once the run is gone. */
export const discardRun = () =>
  withFailureToast('deleteFailed', async (dispatch, getState, { recorder }) => {
    await recorder.discard();
    return true;
  });
