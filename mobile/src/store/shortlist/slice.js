import { createSlice } from '@reduxjs/toolkit';

// Newest first, with enough to show each offline. A price would go stale, and is left out.
export const shortlistSlice = createSlice({
  name: 'shortlist',
  initialState: [],
  reducers: {
    heartPressed(shortlist, { payload: { id, name, destination_name, photo_url } }) {
      const others = shortlist.filter((product) => product.id !== id);
      if (others.length < shortlist.length) return others;
      return [{ id, name, destination_name, photo_url }, ...others];
    },
  },
  selectors: {
    selectShortlist: (shortlist) => shortlist,
    selectIsShortlisted: (shortlist, id) => shortlist.some((product) => product.id === id),
  },
});

export const { heartPressed } = shortlistSlice.actions;
export const { selectShortlist, selectIsShortlisted } = shortlistSlice.selectors;
