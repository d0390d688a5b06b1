import { createSlice } from '@reduxjs/toolkit';

export const guidebookSlice = createSlice({ name: 'guidebook', initialState: {}, reducers: {} });
