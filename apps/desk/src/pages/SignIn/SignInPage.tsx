import { Alert, Stack } from '@mui/material';
import { sessionApi } from '@sfr/contract';
import { saying } from '@sfr/messages';
import { object, string } from 'yup';

import { useOfficeAction } from '../../api';
import { InputField } from '../../components/fields';
import { FormFailure, OfficeForm, SubmitButton } from '../../components/OfficeForm';
import { useT } from '../../hooks';

import { EntryCard } from './components/EntryCard';
import { signInWords } from './words';

const schema = object({
  email: string().required(saying({ code: 'enter_email' })),
  secret: string().required(saying({ code: 'enter_secret' })),
});

export const SignInPage = ({ hasExpired = false }: { hasExpired?: boolean }) => {
  const t = useT();
  const signIn = useOfficeAction(sessionApi.signIn);
  return (
    <EntryCard title={t(signInWords.title)}>
      <OfficeForm
        initialValues={{ email: '', secret: '' }}
        validationSchema={schema}
        onSubmit={(body) => signIn({ body })}
      >
        <Stack spacing={2}>
          {hasExpired && <Alert severity="info">{t(signInWords.hasEnded)}</Alert>}
          <InputField name="email" label={t(signInWords.email)} type="email" autoComplete="username" autoFocus />
          <InputField name="secret" label={t(signInWords.secret)} type="password" autoComplete="current-password" />
          <FormFailure />
          <SubmitButton size="large">{t(signInWords.signIn)}</SubmitButton>
        </Stack>
      </OfficeForm>
    </EntryCard>
  );
};
