import { createSlice } from '@reduxjs/toolkit';
import { dataDeleted } from './actions.js';

export const installSlice = createSlice({
  name: 'install',
  initialState: { id: null },
  reducers: { installIdCreated: (state, { payload }) => ({ id: payload }) },
  extraReducers: (builder) =>
    builder.addCase(dataDeleted, (state, { payload }) => ({ id: payload.installId })),
});

export const { installIdCreated } = installSlice.actions;

export const selectInstallId = (state) => state.install.id;
