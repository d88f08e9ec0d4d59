import { failureOf } from '../api/request';
import { useDeskDispatch } from '../store';
import { noticeSlice } from '../store/noticeSlice';

import { useT } from './useLanguage';

/** Short messages at the foot of the window. */
export const useNotify = () => {
  const dispatch = useDeskDispatch();
  const t = useT();
  const { shown } = noticeSlice.actions;
  return {
    success: (text: string) => void dispatch(shown({ text, severity: 'success' })),
    failure: (error: unknown) => void dispatch(shown({ text: t(failureOf(error).why), severity: 'error' })),
  };
};
