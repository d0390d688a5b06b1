import { createSlice } from '@reduxjs/toolkit';

// An account is `{ id, role, name, destination_id, tokenKey }`. A traveller's id is the booking's.
export const accountsSlice = createSlice({
  name: 'accounts',
  initialState: { activeId: null, all: [] },
  reducers: {
    accountAdded(accounts, { payload: account }) {
      accounts.all = [...accounts.all.filter(({ id }) => id !== account.id), account];
      accounts.activeId = account.id;
    },
    accountUpdated(accounts, { payload: account }) {
      Object.assign(accounts.all.find(({ id }) => id === account.id) ?? {}, account);
    },
    accountChosen(accounts, { payload: chosenId }) {
      if (accounts.all.some(({ id }) => id === chosenId)) accounts.activeId = chosenId;
    },
    accountRemoved(accounts, { payload: removedId }) {
      accounts.all = accounts.all.filter(({ id }) => id !== removedId);
      if (accounts.activeId === removedId) accounts.activeId = accounts.all.at(-1)?.id ?? null;
    },
  },
});

export const { accountAdded, accountUpdated, accountChosen, accountRemoved } =
  accountsSlice.actions;

export const selectAccount = (state, accountId = state.accounts.activeId) =>
  state.accounts.all.find(({ id }) => id === accountId);
