import { createSlice } from '@reduxjs/toolkit';

/** @typedef {import('hamdigi-core/receiver/diagnosis.js').WhyEmpty} WhyEmpty */

const slice = createSlice({
  name: 'receiver',
  initialState: { whyEmpty: /** @type {WhyEmpty | null} */ (null) },
  reducers: {
    emptinessExplained(state, /** @type {import('@reduxjs/toolkit').PayloadAction<WhyEmpty | null>} */ { payload }) {
      state.whyEmpty = payload;
    },
  },
});

export const { emptinessExplained } = slice.actions;
export default slice.reducer;
