import { LIMITS } from '@sfr/domain';
import { selectAccount, selectServerAddress, signIn } from '@sfr/offline';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { Button, Column, FormField, Notice, Row, Text, useSnackbar } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks';

const signInSchema = object({
  serverAddress: string().trim().required('Enter the address that your company gave you'),
  accessCode: string().trim().required('Enter your access code'),
  secret: string().required('Enter your password or one-time code'),
});

/** A refusal with any other code is about no one field. */
const FIELD_AT_FAULT = new Map([
  ['bad_server_address', 'serverAddress'],
  ['unknown_access_code', 'accessCode'],
  ['wrong_credentials', 'secret'],
]);

export const SignInForm = ({ onSignedIn }: { onSignedIn?: () => void }) => {
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const serverAddress = useAppSelector(selectServerAddress);
  const accessCode = useAppSelector((state) => selectAccount(state)?.accessCode ?? '');
  const [serverShown, setServerShown] = useState(serverAddress === '');
  const [failure, setFailure] = useState<string | null>(null);

  const form = useFormik({
    initialValues: { serverAddress, accessCode, secret: '' },
    validationSchema: signInSchema,
    // Checking on leaving a field would wipe the server's own message from it.
    validateOnBlur: false,
    onSubmit: async (values, { setFieldError }) => {
      setFailure(null);
      const result = await dispatch(signIn(values));
      if (result.ok) {
        if (result.value.offline) showMessage('No connection: you are working offline');
        onSignedIn?.();
        return;
      }
      const field = FIELD_AT_FAULT.get(result.error.code);
      if (field) setFieldError(field, result.error.message);
      else setFailure(result.error.message);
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
            label="Server address"
            hint="For example, https://orders.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <FormField
          name="accessCode"
          label="Access code"
          autoCapitalize="characters"
          autoComplete="username"
          autoCorrect={false}
          maxLength={LIMITS.codeLength}
        />
        <FormField
          name="secret"
          label="Password or one-time code"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          maxLength={LIMITS.nameLength}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {failure && <Notice tone="danger" text={failure} />}
        <Button label="Sign in" busy={form.isSubmitting} onPress={submit} />
        {!serverShown && (
          <Row>
            <Text variant="caption" numberOfLines={2} style={styles.server}>
              {serverAddress}
            </Text>
            <Button mode="text" label="Change server" onPress={() => setServerShown(true)} />
          </Row>
        )}
      </Column>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  server: { flex: 1 },
});
