import { Alert, Stack } from '@mui/material';
import { sessionApi } from '@sfr/contract';
import { object, string } from 'yup';

import { useOfficeAction } from '../../api';
import { InputField } from '../../components/fields';
import { FormFailure, OfficeForm, SubmitButton } from '../../components/OfficeForm';

import { EntryCard } from './components/EntryCard';

const schema = object({
  email: string().required('Enter your email'),
  secret: string().required('Enter your password or one-time code'),
});

export const SignInPage = ({ hasExpired = false }: { hasExpired?: boolean }) => {
  const signIn = useOfficeAction(sessionApi.signIn);
  return (
    <EntryCard title="Sign in to the desk">
      <OfficeForm
        initialValues={{ email: '', secret: '' }}
        validationSchema={schema}
        onSubmit={(body) => signIn({ body })}
      >
        <Stack spacing={2}>
          {hasExpired && (
            <Alert severity="info">Your sign-in has ended. Sign in again to carry on where you were.</Alert>
          )}
          <InputField name="email" label="Email" type="email" autoComplete="username" autoFocus />
          <InputField name="secret" label="Password or one-time code" type="password" autoComplete="current-password" />
          <FormFailure />
          <SubmitButton size="large">Sign in</SubmitButton>
        </Stack>
      </OfficeForm>
    </EntryCard>
  );
};
