// Device features that screens use and that keep no state.
import { withFailureToast } from './toastSlice.js';

export const getAppVersion =
  () =>
  (dispatch, getState, { appVersion }) =>
    appVersion;

export const playImpactHaptic =
  () =>
  (dispatch, getState, { haptics }) =>
    haptics.playImpact();

/** Returns the function that lets the screen sleep again. */
export const keepScreenAwake =
  () =>
  (dispatch, getState, { keepAwake }) => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  };

export const speakSample = (text) =>
  withFailureToast('speechFailed', (dispatch, getState, { recorder }) =>
    recorder.speakSample(text),
  );

export const getShareCardSize =
  () =>
  (dispatch, getState, { sharing }) =>
    sharing.getCardSize();

export const shareRun = ({ runId, cardRef, fileName, dialogTitle }) =>
  withFailureToast('shareFailed', async (dispatch, getState, { sharing, database }) => {
    await sharing.shareView(cardRef, { fileName, dialogTitle });
    await database.incrementShareCount(runId);
  });
