import { createSlice } from '@reduxjs/toolkit';
import { dataDeleted } from './actions.js';

const initialState = { voiceOn: true, splitsOn: true, autoPauseOn: true, onboarded: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) => builder.addCase(dataDeleted, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
export const selectIsOnboarded = (state) => state.settings.onboarded;
