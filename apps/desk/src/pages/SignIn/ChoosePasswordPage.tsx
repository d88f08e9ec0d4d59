import { Stack } from '@mui/material';
import { sessionApi } from '@sfr/contract';

import { useOfficeAction } from '../../api';
import { FormFailure, OfficeForm, SubmitButton } from '../../components/OfficeForm';

import { EntryCard } from './components/EntryCard';
import { NEW_PASSWORD_VALUES, NewPasswordFields, newPasswordSchema } from './components/NewPasswordFields';

export const ChoosePasswordPage = () => {
  const setPassword = useOfficeAction(sessionApi.setPassword);
  return (
    <EntryCard title="Choose a password">
      <OfficeForm
        initialValues={NEW_PASSWORD_VALUES}
        validationSchema={newPasswordSchema}
        onSubmit={({ password }) => setPassword({ body: { password } })}
      >
        <Stack spacing={2}>
          <NewPasswordFields />
          <FormFailure />
          <SubmitButton size="large">Save password</SubmitButton>
        </Stack>
      </OfficeForm>
    </EntryCard>
  );
};
