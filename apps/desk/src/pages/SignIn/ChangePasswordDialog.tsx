import { sessionApi } from '@sfr/contract';
import { saying } from '@sfr/messages';
import { string } from 'yup';

import { useOfficeAction } from '../../api';
import { InputField } from '../../components/fields';
import { FormDialog } from '../../components/FormDialog';
import { useNotify, useT } from '../../hooks';

import { NEW_PASSWORD_VALUES, NewPasswordFields, newPasswordSchema } from './components/NewPasswordFields';
import { signInWords } from './words';

const schema = newPasswordSchema.shape({ current: string().required(saying({ code: 'enter_current_password' })) });

export const ChangePasswordDialog = ({ onClose }: { onClose: () => void }) => {
  const t = useT();
  const setPassword = useOfficeAction(sessionApi.setPassword);
  const notify = useNotify();
  return (
    <FormDialog
      title={t(signInWords.changePassword)}
      submitLabel={t(signInWords.savePassword)}
      initialValues={{ current: '', ...NEW_PASSWORD_VALUES }}
      validationSchema={schema}
      onSubmit={async ({ current, password }) => {
        await setPassword({ body: { current, password } });
        notify.success(t(signInWords.passwordChanged));
      }}
      onClose={onClose}
    >
      <InputField
        name="current"
        label={t(signInWords.currentPassword)}
        type="password"
        autoComplete="current-password"
      />
      <NewPasswordFields />
    </FormDialog>
  );
};
