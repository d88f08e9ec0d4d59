import { LIMITS } from '@sfr/domain';
import type { Translator } from '@sfr/messages';
import { selectAccount, selectServerAddress, signIn } from '@sfr/offline';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { Button, Column, FormField, Notice, Row, Text, useSnackbar } from '../../../components';
import { useAppDispatch, useAppSelector, useT } from '../../../hooks';
import { signInWords } from '../words';

const signInSchema = (t: Translator) =>
  object({
    serverAddress: string().trim().required(t(signInWords.serverMissing)),
    accessCode: string().trim().required(t(signInWords.accessCodeMissing)),
    secret: string().required(t(signInWords.secretMissing)),
  });

/** A refusal with any other code is about no one field. */
const FIELD_AT_FAULT = new Map([
  ['bad_server_address', 'serverAddress'],
  ['needs_https', 'serverAddress'],
  ['unknown_access_code', 'accessCode'],
  ['wrong_credentials', 'secret'],
]);

export const SignInForm = ({ onSignedIn }: { onSignedIn?: () => void }) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const serverAddress = useAppSelector(selectServerAddress);
  const accessCode = useAppSelector((state) => selectAccount(state)?.accessCode ?? '');
  const [serverShown, setServerShown] = useState(serverAddress === '');
  const [failure, setFailure] = useState<string | null>(null);

  const form = useFormik({
    initialValues: { serverAddress, accessCode, secret: '' },
    validationSchema: signInSchema(t),
    // Checking on leaving a field would wipe the server's own message from it.
    validateOnBlur: false,
    onSubmit: async (values, { setFieldError }) => {
      setFailure(null);
      const result = await dispatch(signIn(values));
      if (result.ok) {
        if (result.value.offline) showMessage(t(signInWords.workingOffline));
        onSignedIn?.();
        return;
      }
      const field = FIELD_AT_FAULT.get(result.error.code);
      if (field) setFieldError(field, t(result.error));
      else setFailure(t(result.error));
      if (field === 'serverAddress') setServerShown(true);
    },
  });
  const submit = () => void form.submitForm();

  return (
    <FormikProvider value={form}>
      <Column>
        {serverShown && (
          <FormField
            name="serverAddress"
            label={t(signInWords.serverAddress)}
            hint={t(signInWords.serverHint)}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <FormField
          name="accessCode"
          label={t(signInWords.accessCode)}
          autoCapitalize="characters"
          autoComplete="username"
          autoCorrect={false}
          maxLength={LIMITS.codeLength}
        />
        <FormField
          name="secret"
          label={t(signInWords.secret)}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          maxLength={LIMITS.nameLength}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {failure && <Notice tone="danger" text={failure} />}
        <Button label={t(signInWords.signIn)} busy={form.isSubmitting} onPress={submit} />
        {!serverShown && (
          <Row wrap>
            <Text variant="caption" numberOfLines={2} style={styles.server}>
              {serverAddress}
            </Text>
            <Button mode="text" label={t(signInWords.changeServer)} onPress={() => setServerShown(true)} />
          </Row>
        )}
      </Column>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  server: { flex: 1 },
});
