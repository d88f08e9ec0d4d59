import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Language, LANGUAGES } from '@sfr/messages';

export const LANGUAGE_KEY = 'sfr.desk.language';

/** Null follows the browser. */
const initialState = (): Language | null =>
  LANGUAGES.find((known) => known === localStorage.getItem(LANGUAGE_KEY)) ?? null;

export const languageSlice = createSlice({
  name: 'language',
  initialState,
  reducers: { chosen: (_language, { payload }: PayloadAction<Language | null>) => payload },
});
