import { Button, Dialog, DialogActions, DialogContent, type DialogProps, DialogTitle, Stack } from '@mui/material';
import { type ReactNode, useId } from 'react';

import { useT } from '../hooks';

import { kitWords } from './words';

interface Props {
  title: string;
  width?: DialogProps['maxWidth'];
  actions?: ReactNode;
  /** Only its button closes it, since what it shows cannot be shown again. */
  isShownOnce?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** What lies behind a row. Open while it is mounted. */
export const DetailDialog = ({ title, width = 'md', actions, isShownOnce = false, onClose, children }: Props) => {
  const t = useT();
  const titleId = useId();
  return (
    <Dialog
      open
      fullWidth
      maxWidth={width}
      scroll="body"
      aria-labelledby={titleId}
      onClose={isShownOnce ? undefined : onClose}
    >
      <DialogTitle id={titleId}>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>{children}</Stack>
      </DialogContent>
      <DialogActions sx={{ px: 3, pb: 2, flexWrap: 'wrap' }}>
        {actions}
        <Button onClick={onClose}>{t(kitWords.close)}</Button>
      </DialogActions>
    </Dialog>
  );
};
