import { failureOf } from '../api/request';
import { useDeskDispatch } from '../store';
import { noticeSlice } from '../store/noticeSlice';

/** Short messages at the foot of the window. */
export const useNotify = () => {
  const dispatch = useDeskDispatch();
  const { shown } = noticeSlice.actions;
  return {
    success: (text: string) => void dispatch(shown({ text, severity: 'success' })),
    failure: (error: unknown) => void dispatch(shown({ text: failureOf(error).message, severity: 'error' })),
  };
};
