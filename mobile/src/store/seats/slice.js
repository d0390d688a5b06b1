import { createSlice } from '@reduxjs/toolkit';

import { purchasePaid } from '../payment/slice';

// The selected but unpaid seats, as `{ code, traveller_id }` arrays by leg id.
export const seatPicksSlice = createSlice({
  name: 'seatPicks',
  initialState: {},
  reducers: {
    seatPicksChanged(picksByLeg, { payload: { legId, picks } }) {
      picksByLeg[legId] = picks;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(purchasePaid, (picksByLeg, { payload: { order } }) => {
      if (order.purpose === 'seat') delete picksByLeg[order.leg_id];
    }),
});

export const { seatPicksChanged } = seatPicksSlice.actions;
