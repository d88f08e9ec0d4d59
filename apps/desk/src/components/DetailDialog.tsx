import { Button, Dialog, DialogActions, DialogContent, type DialogProps, DialogTitle, Stack } from '@mui/material';
import { type ReactNode, useId } from 'react';

interface Props {
  title: string;
  width?: DialogProps['maxWidth'];
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** What lies behind a row. Open while it is mounted. */
export const DetailDialog = ({ title, width = 'md', actions, onClose, children }: Props) => {
  const titleId = useId();
  return (
    <Dialog open fullWidth maxWidth={width} scroll="body" aria-labelledby={titleId} onClose={onClose}>
      <DialogTitle id={titleId}>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>{children}</Stack>
      </DialogContent>
      <DialogActions sx={{ px: 3, pb: 2, flexWrap: 'wrap' }}>
        {actions}
        <Button onClick={onClose}>Close</Button>
      </DialogActions>
    </Dialog>
  );
};
