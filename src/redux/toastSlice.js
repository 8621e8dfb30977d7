import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  // `messageName` is a key under `toasts` in the strings. It outlives the fade-out.
  initialState: { messageName: null, isVisible: false },
  reducers: {
    toastShown: (state, { payload }) => ({ messageName: payload, isVisible: true }),
    toastDismissed: (state) => ({ ...state, isVisible: false }),
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;

export const selectToast = (state) => state.toast;

/** Wraps `thunk` so that a rejection shows the toast `messageName` and resolves to false. */
export const withFailureToast = (messageName, thunk) => async (dispatch) => {
  try {
    return await dispatch(thunk);
  } catch (error) {
    console.warn(`${messageName}: ${error.message}`);
    dispatch(toastShown(messageName));
    return false;
  }
};
