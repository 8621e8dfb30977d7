import { createSlice } from '@reduxjs/toolkit';
import { withFailureToast } from './toastSlice.js';

export const locationAccessSlice = createSlice({
  name: 'locationAccess',
  initialState: { status: 'undetermined', canAskAgain: true, notificationsAllowed: true },
  reducers: { accessChecked: (state, { payload }) => payload },
});

const { accessChecked } = locationAccessSlice.actions;

export const canTrack = (status) => status === 'granted' || status === 'foregroundOnly';

export const selectLocationStatus = (state) => state.locationAccess.status;
/** For use after a prompt: a dismissed one leaves the status undetermined, which acts as a denial. */
export const selectAnsweredLocationStatus = (state) =>
  selectLocationStatus(state) === 'undetermined' ? 'denied' : selectLocationStatus(state);
export const selectAreNotificationsAllowed = (state) => state.locationAccess.notificationsAllowed;

export const refreshLocationAccess = () =>
  withFailureToast('locationFailed', async (dispatch, getState, { location }) => {
    dispatch(accessChecked(await location.getAccess()));
  });

/** Shows the system prompts that still apply, in order, and resolves to the resulting status. */
export const requestLocationAccess =
  ({ includeBackground }) =>
  async (dispatch, getState, { location }) => {
    let access = await location.getAccess();
    if (['undetermined', 'denied'].includes(access.status) && access.canAskAgain) {
      access = await location.requestForegroundAccess();
    }
    if (includeBackground && access.status === 'foregroundOnly') {
      access = await location.requestBackgroundAccess();
    }
    if (canTrack(access.status) && !access.notificationsAllowed) {
      access = await location.requestNotificationAccess();
    }
    dispatch(accessChecked(access));
    return access.status;
  };

export const setUpLocationAccess = () =>
  withFailureToast('locationFailed', requestLocationAccess({ includeBackground: true }));

export const openSystemSettings = () =>
  withFailureToast('settingsFailed', (dispatch, getState, { location }) =>
    location.openSettings(selectLocationStatus(getState())),
  );
