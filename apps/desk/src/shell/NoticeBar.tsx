import { Alert, Snackbar } from '@mui/material';

import { useDeskDispatch, useDeskSelector } from '../store';
import { noticeSlice } from '../store/noticeSlice';

const SUCCESS_SHOWN_MS = 5_000;

/** A success fades; a failure stays until it is dismissed. */
export const NoticeBar = () => {
  const notice = useDeskSelector(noticeSlice.selectSlice);
  const dispatch = useDeskDispatch();
  if (!notice) return null;

  const dismiss = () => dispatch(noticeSlice.actions.dismissed());
  return (
    <Snackbar
      key={notice.text}
      open
      anchorOrigin={{ vertical: 'bottom', horizontal: 'center' }}
      autoHideDuration={notice.severity === 'success' ? SUCCESS_SHOWN_MS : null}
      onClose={(_event, reason) => reason !== 'clickaway' && dismiss()}
    >
      <Alert variant="filled" severity={notice.severity} onClose={dismiss}>
        {notice.text}
      </Alert>
    </Snackbar>
  );
};
