import { Button, Dialog, DialogActions, DialogTitle } from '@mui/material';
import { useFormikContext } from 'formik';
import { useId } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { useT } from '../hooks';

import { kitWords } from './words';

/** Asks before unsaved changes to the enclosing form are lost. */
export const LeaveGuard = () => {
  const t = useT();
  const { dirty, isSubmitting } = useFormikContext();
  const blocker = useBlocker(dirty && !isSubmitting);
  const titleId = useId();
  useBeforeUnload((event) => dirty && event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog open aria-labelledby={titleId} onClose={() => blocker.reset()}>
      <DialogTitle id={titleId}>{t(kitWords.leaveTitle)}</DialogTitle>
      <DialogActions sx={{ px: 3, pb: 2 }}>
        <Button onClick={() => blocker.reset()}>{t(kitWords.keepEditing)}</Button>
        <Button variant="contained" color="error" onClick={() => blocker.proceed()}>
          {t(kitWords.discard)}
        </Button>
      </DialogActions>
    </Dialog>
  );
};
