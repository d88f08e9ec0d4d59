import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import type { FormikValues } from 'formik';
import { type ReactNode, useId } from 'react';

import { useT } from '../hooks';

import { FormFailure, OfficeForm, type OfficeFormProps, SubmitButton } from './OfficeForm';
import { kitWords } from './words';

interface DialogProps {
  title: string;
  submitLabel: string;
  danger?: boolean;
  onClose: () => void;
}

/** Open while it is mounted. It closes after a successful submit, and a stray click beside it loses nothing. */
export const FormDialog = <Values extends FormikValues, Fields extends object = Values>(
  props: DialogProps & OfficeFormProps<Values, Fields>,
) => {
  const { title, submitLabel, danger = false, onClose, onSubmit, children, ...form } = props;
  const t = useT();
  const titleId = useId();
  return (
    <Dialog
      open
      fullWidth
      scroll="body"
      aria-labelledby={titleId}
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
    >
      <OfficeForm {...form} onSubmit={(values, edit) => onSubmit(values, edit).then(onClose)}>
        <DialogTitle id={titleId}>{title}</DialogTitle>
        <DialogContent sx={{ overflow: 'visible' }}>
          <Stack spacing={2} sx={{ pt: 1 }}>
            {children}
            <FormFailure />
          </Stack>
        </DialogContent>
        <DialogActions sx={{ px: 3, pb: 2 }}>
          <Button onClick={onClose}>{t(kitWords.cancel)}</Button>
          <SubmitButton color={danger ? 'error' : 'primary'}>{submitLabel}</SubmitButton>
        </DialogActions>
      </OfficeForm>
    </Dialog>
  );
};

export const ConfirmDialog = ({
  onConfirm,
  ...props
}: DialogProps & { onConfirm: () => Promise<unknown>; children: ReactNode }) => (
  <FormDialog {...props} initialValues={{}} onSubmit={onConfirm} />
);
