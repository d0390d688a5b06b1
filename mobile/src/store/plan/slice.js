import { createSlice } from '@reduxjs/toolkit';

// The ids of the hotel activities that are in the day plan.
export const starsSlice = createSlice({
  name: 'stars',
  initialState: [],
  reducers: {
    starToggled: (ids, { payload: id }) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
  },
});

export const { starToggled } = starsSlice.actions;
