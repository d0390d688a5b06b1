import { createSlice } from '@reduxjs/toolkit';

import { tripReceived } from '../trip/slice';

function isStillValid({ picks, ownedSeats }, leg, travellers) {
  const hasSameSeats = JSON.stringify(ownedSeats) === JSON.stringify(leg?.seats);
  const travellerIds = travellers.map(({ id }) => id);
  return hasSameSeats && picks.every((pick) => travellerIds.includes(pick.traveller_id));
}

// By leg id: the unpaid `picks`, and the booking's `ownedSeats` when they were selected. A purchase
// on any phone changes the owned seats, which discards the picks.
export const seatPicksSlice = createSlice({
  name: 'seatPicks',
  initialState: {},
  reducers: {
    seatPicksChanged(selections, { payload: { legId, picks, ownedSeats } }) {
      selections[legId] = { picks, ownedSeats };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tripReceived, (selections, { payload: { data: trip } }) => {
      for (const [legId, selection] of Object.entries(selections)) {
        const leg = trip.legs.find(({ id }) => id === legId);
        if (!isStillValid(selection, leg, trip.travellers)) delete selections[legId];
      }
    }),
});

export const { seatPicksChanged } = seatPicksSlice.actions;
