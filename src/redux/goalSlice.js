import { createSlice } from '@reduxjs/toolkit';
import { dataDeleted } from './actions.js';
import { withFailureToast } from './toastSlice.js';

export const goalSlice = createSlice({
  name: 'goal',
  initialState: null,
  reducers: { goalLoaded: (state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(dataDeleted, () => null),
});

const { goalLoaded } = goalSlice.actions;

export const selectGoal = (state) => state.goal;

export const loadGoal =
  () =>
  async (dispatch, getState, { database }) => {
    dispatch(goalLoaded(await database.getActiveGoal()));
  };

/** Resolves to true once the goal is stored. */
export const saveGoal = (values) =>
  withFailureToast('goalSaveFailed', async (dispatch, getState, { database, clock, createId }) => {
    const goal = { ...values, id: createId(), createdAt: new Date(clock.now()).toISOString() };
    await database.saveGoal(goal);
    dispatch(goalLoaded(goal));
    return true;
  });
