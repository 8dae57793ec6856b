import { createSlice } from '@reduxjs/toolkit';

const initialState = { waitingCount: 0, sentCount: 0, sendFailed: false };

const slice = createSlice({
  name: 'reporter',
  initialState,
  reducers: {
    reporterChanged(
      state,
      /** @type {import('@reduxjs/toolkit').PayloadAction<Partial<typeof initialState>>} */ { payload },
    ) {
      Object.assign(state, payload);
    },
    reporterStopped: () => initialState,
  },
});

export const { reporterChanged, reporterStopped } = slice.actions;
export default slice.reducer;
