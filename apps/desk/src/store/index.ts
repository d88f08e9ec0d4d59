import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';

import { officeApi } from '../api/officeApi';

import { languageSlice } from './languageSlice';
import { noticeSlice } from './noticeSlice';

export const store = configureStore({
  reducer: combineSlices(officeApi, languageSlice, noticeSlice),
  // Uploads carry files, which are not serialisable.
  middleware: (defaults) => defaults({ serializableCheck: false }).concat(officeApi.middleware),
});

setupListeners(store.dispatch);

export const useDeskDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useDeskSelector = useSelector.withTypes<ReturnType<typeof store.getState>>();
