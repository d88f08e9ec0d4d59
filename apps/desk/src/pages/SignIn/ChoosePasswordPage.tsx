import { Stack } from '@mui/material';
import { sessionApi } from '@sfr/contract';

import { useOfficeAction } from '../../api';
import { FormFailure, OfficeForm, SubmitButton } from '../../components/OfficeForm';
import { useT } from '../../hooks';

import { EntryCard } from './components/EntryCard';
import { NEW_PASSWORD_VALUES, NewPasswordFields, newPasswordSchema } from './components/NewPasswordFields';
import { signInWords } from './words';

export const ChoosePasswordPage = () => {
  const t = useT();
  const setPassword = useOfficeAction(sessionApi.setPassword);
  return (
    <EntryCard title={t(signInWords.choosePassword)}>
      <OfficeForm
        initialValues={NEW_PASSWORD_VALUES}
        validationSchema={newPasswordSchema}
        onSubmit={({ password }) => setPassword({ body: { password } })}
      >
        <Stack spacing={2}>
          <NewPasswordFields />
          <FormFailure />
          <SubmitButton size="large">{t(signInWords.savePassword)}</SubmitButton>
        </Stack>
      </OfficeForm>
    </EntryCard>
  );
};
