import { LIMITS } from '@sfr/domain';
import { setPassword } from '@sfr/offline';
import { FormikProvider, useFormik } from 'formik';
import { object, ref, string } from 'yup';

import { Button, Column, FormField, ProblemNotice } from '../../../components';
import { useAppDispatch, useTask } from '../../../hooks';

const LENGTH_RULE = `Use at least ${LIMITS.passwordMinLength} characters`;
const MISMATCH = 'The two passwords differ';

const firstPasswordSchema = object({
  password: string().required(LENGTH_RULE).min(LIMITS.passwordMinLength, LENGTH_RULE),
  repeated: string()
    .required(MISMATCH)
    .oneOf([ref('password')], MISMATCH),
});

const changeSchema = firstPasswordSchema.shape({ current: string().required('Enter your current password') });

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', maxLength: LIMITS.nameLength } as const;

interface Props {
  /** False after a one-time code, when there is no password yet. */
  asksCurrent: boolean;
  onSaved?: () => void;
}

export const PasswordForm = ({ asksCurrent, onSaved }: Props) => {
  const dispatch = useAppDispatch();
  const { run, busy, problem } = useTask();

  const form = useFormik({
    initialValues: { current: '', password: '', repeated: '' },
    validationSchema: asksCurrent ? changeSchema : firstPasswordSchema,
    onSubmit: ({ password, current }) =>
      run(() => dispatch(setPassword({ password, current: asksCurrent ? current : undefined })), onSaved),
  });
  const submit = () => void form.submitForm();

  return (
    <FormikProvider value={form}>
      <Column>
        {asksCurrent && (
          <FormField name="current" label="Current password" autoComplete="current-password" {...SECRET} />
        )}
        <FormField name="password" label="New password" hint={LENGTH_RULE} autoComplete="new-password" {...SECRET} />
        <FormField
          name="repeated"
          label="Repeat the password"
          autoComplete="new-password"
          onSubmitEditing={submit}
          {...SECRET}
        />
        <ProblemNotice problem={problem} />
        <Button label="Save password" busy={busy} onPress={submit} />
      </Column>
    </FormikProvider>
  );
};
