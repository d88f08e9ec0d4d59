import { Alert, Button, type ButtonProps } from '@mui/material';
import { Form, Formik, type FormikConfig, type FormikValues, useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { failureOf } from '../api';
import { useT } from '../hooks';

export interface OfficeFormProps<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'validate'
> {
  /** When it rejects, the form stays as typed and FormFailure shows why. */
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

export const OfficeForm = <Values extends FormikValues>({ onSubmit, children, ...config }: OfficeFormProps<Values>) => (
  <Formik
    {...config}
    onSubmit={async (values, { setStatus, resetForm }) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
        resetForm({ values });
      } catch (error) {
        setStatus(failureOf(error).why);
      }
    }}
  >
    <Form noValidate>{children}</Form>
  </Formik>
);

export const FormFailure = () => {
  const t = useT();
  const { status } = useFormikContext();
  return status ? (
    <Alert severity="error" sx={{ whiteSpace: 'pre-line' }}>
      {t(status)}
    </Alert>
  ) : null;
};

export const SubmitButton = (props: ButtonProps) => (
  <Button type="submit" variant="contained" disabled={useFormikContext().isSubmitting} {...props} />
);
