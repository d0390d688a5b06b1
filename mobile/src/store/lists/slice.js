import { createSlice } from '@reduxjs/toolkit';

export const listsSlice = createSlice({ name: 'lists', initialState: {}, reducers: {} });
