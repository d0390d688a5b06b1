import { createSlice } from '@reduxjs/toolkit';

export const tripSlice = createSlice({
  name: 'trip',
  initialState: { data: null, etag: null, problem: null },
  reducers: {
    tripReceived: (_trip, { payload: { data, etag } }) => ({ data, etag, problem: null }),
    tripProblemChanged(trip, { payload: problem }) {
      trip.problem = problem;
    },
  },
});

export const weatherSlice = createSlice({
  name: 'weather',
  initialState: { days: [], problem: null },
  reducers: {
    forecastReceived: (_weather, { payload: days }) => ({ days, problem: null }),
    forecastFailed(weather, { payload: problem }) {
      weather.problem = problem;
    },
  },
});

export const { tripReceived, tripProblemChanged } = tripSlice.actions;
export const { forecastReceived, forecastFailed } = weatherSlice.actions;
