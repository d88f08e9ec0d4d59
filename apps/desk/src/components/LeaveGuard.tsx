import { Button, Dialog, DialogActions, DialogTitle } from '@mui/material';
import { useFormikContext } from 'formik';
import { useId } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

/** Asks before unsaved changes to the enclosing form are lost. */
export const LeaveGuard = () => {
  const { dirty, isSubmitting } = useFormikContext();
  const blocker = useBlocker(dirty && !isSubmitting);
  const titleId = useId();
  useBeforeUnload((event) => dirty && event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog open aria-labelledby={titleId} onClose={() => blocker.reset()}>
      <DialogTitle id={titleId}>Leave without saving?</DialogTitle>
      <DialogActions sx={{ px: 3, pb: 2 }}>
        <Button onClick={() => blocker.reset()}>Keep editing</Button>
        <Button variant="contained" color="error" onClick={() => blocker.proceed()}>
          Discard changes
        </Button>
      </DialogActions>
    </Dialog>
  );
};
