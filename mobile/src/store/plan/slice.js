import { createSlice } from '@reduxjs/toolkit';

export const starsSlice = createSlice({ name: 'stars', initialState: [], reducers: {} });
