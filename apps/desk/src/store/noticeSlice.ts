import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Notice {
  text: string;
  severity: 'success' | 'error';
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    shown: (_state, { payload }: PayloadAction<Notice>) => payload,
    dismissed: () => null,
  },
});
