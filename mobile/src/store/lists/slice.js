import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shownItems } from '@solferd/rules/lists.js';

import { tripReceived } from '../trip/slice';

// The items themselves come with the trip. `answers` are the server's replies to this phone's
// edits since then, and `draft` is a new item that was typed but not added.
export const listsSlice = createSlice({
  name: 'lists',
  initialState: { answers: [], draft: '' },
  reducers: {
    editAnswered: (lists, { payload: answer }) => ({
      ...lists,
      answers: [...lists.answers.filter(({ id }) => id !== answer.id), answer],
    }),
    draftKept(lists, { payload: draft }) {
      lists.draft = draft;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tripReceived, (lists, { payload: { data } }) => {
      lists.answers = lists.answers.filter(({ revision }) => revision > data.booking.revision);
    }),
});

export const { editAnswered, draftKept } = listsSlice.actions;

// The `data` of each is the `edit`, with the `list` and `text` to show if it is refused.
const listEntries = (queue) => queue.filter(({ kind }) => kind === 'listEdit');

export const selectItems = createSelector(
  [(pocket) => pocket.trip.data, (pocket) => pocket.lists.answers, (pocket) => pocket.queue],
  (trip, answers, queue) => {
    const edits = listEntries(queue).flatMap(({ refusal, data }) => (refusal ? [] : data.edit));
    return trip ? shownItems(trip, answers, edits) : [];
  },
);

const selectItemsById = createSelector(
  selectItems,
  (items) => new Map(items.map((item) => [item.id, item])),
);

export const selectItem = (pocket, id) => selectItemsById(pocket).get(id);

export const selectList = (pocket, list) =>
  selectItems(pocket).filter((item) => item.list === list);

export const selectRefusedEdits = (pocket, list) =>
  listEntries(pocket.queue).filter(({ refusal, data }) => refusal && data.list === list);

export const tally = (items) => ({
  done: items.filter((item) => item.done).length,
  total: items.length,
});
