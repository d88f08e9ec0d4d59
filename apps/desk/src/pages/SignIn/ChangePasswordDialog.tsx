import { sessionApi } from '@sfr/contract';
import { string } from 'yup';

import { useOfficeAction } from '../../api';
import { InputField } from '../../components/fields';
import { FormDialog } from '../../components/FormDialog';
import { useNotify } from '../../hooks';

import { NEW_PASSWORD_VALUES, NewPasswordFields, newPasswordSchema } from './components/NewPasswordFields';

const schema = newPasswordSchema.shape({ current: string().required('Enter your current password') });

export const ChangePasswordDialog = ({ onClose }: { onClose: () => void }) => {
  const setPassword = useOfficeAction(sessionApi.setPassword);
  const notify = useNotify();
  return (
    <FormDialog
      title="Change password"
      submitLabel="Save password"
      initialValues={{ current: '', ...NEW_PASSWORD_VALUES }}
      validationSchema={schema}
      onSubmit={async ({ current, password }) => {
        await setPassword({ body: { current, password } });
        notify.success('Password changed');
      }}
      onClose={onClose}
    >
      <InputField name="current" label="Current password" type="password" autoComplete="current-password" />
      <NewPasswordFields />
    </FormDialog>
  );
};
