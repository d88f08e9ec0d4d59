import { LIMITS } from '@sfr/domain';
import type { Message, Translator } from '@sfr/messages';
import { setPassword } from '@sfr/offline';
import { FormikProvider, useFormik } from 'formik';
import { object, ref, string } from 'yup';

import { Button, Column, FormField, ProblemNotice } from '../../../components';
import { useAppDispatch, useTask, useT } from '../../../hooks';
import { signInWords } from '../words';

const LENGTH_RULE: Message = { code: 'weak_password', params: { count: LIMITS.passwordMinLength } };

const schemaOf = (t: Translator, asksCurrent: boolean) =>
  object({
    current: asksCurrent ? string().required(t(signInWords.currentMissing)) : string(),
    password: string().required(t(LENGTH_RULE)).min(LIMITS.passwordMinLength, t(LENGTH_RULE)),
    repeated: string()
      .required(t(signInWords.mismatch))
      .oneOf([ref('password')], t(signInWords.mismatch)),
  });

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', maxLength: LIMITS.nameLength } as const;

interface Props {
  /** False after a one-time code, when there is no password yet. */
  asksCurrent: boolean;
  onSaved?: () => void;
}

export const PasswordForm = ({ asksCurrent, onSaved }: Props) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const { run, busy, problem } = useTask();

  const form = useFormik({
    initialValues: { current: '', password: '', repeated: '' },
    validationSchema: schemaOf(t, asksCurrent),
    onSubmit: ({ password, current }) =>
      run(() => dispatch(setPassword({ password, current: asksCurrent ? current : undefined })), onSaved),
  });
  const submit = () => void form.submitForm();

  return (
    <FormikProvider value={form}>
      <Column>
        {asksCurrent && (
          <FormField
            name="current"
            label={t(signInWords.currentPassword)}
            autoComplete="current-password"
            {...SECRET}
          />
        )}
        <FormField
          name="password"
          label={t(signInWords.newPassword)}
          hint={t(LENGTH_RULE)}
          autoComplete="new-password"
          {...SECRET}
        />
        <FormField
          name="repeated"
          label={t(signInWords.repeatPassword)}
          autoComplete="new-password"
          onSubmitEditing={submit}
          {...SECRET}
        />
        <ProblemNotice problem={problem} />
        <Button label={t(signInWords.savePassword)} busy={busy} onPress={submit} />
      </Column>
    </FormikProvider>
  );
};
