import { createSlice } from '@reduxjs/toolkit';

import { phoneLanguage } from '../../i18n';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: null },
  reducers: {
    languageChosen(settings, { payload }) {
      settings.language = payload;
    },
  },
});

export const { languageChosen } = settingsSlice.actions;

export const selectLanguage = (state) => state.settings.language ?? phoneLanguage;
