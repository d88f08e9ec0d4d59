import { LIMITS } from '@sfr/domain';
import { saying } from '@sfr/messages';
import { object, ref, string } from 'yup';

import { InputField } from '../../../components/fields';
import { useT } from '../../../hooks';
import { signInWords } from '../words';

export const NEW_PASSWORD_VALUES = { password: '', repeated: '' };

export const newPasswordSchema = object({
  password: string()
    .required(saying({ code: 'enter_new_password' }))
    .min(LIMITS.passwordMinLength, saying({ code: 'field_too_short', params: { least: LIMITS.passwordMinLength } })),
  repeated: string()
    .required(saying({ code: 'repeat_new_password' }))
    .oneOf([ref('password')], saying({ code: 'passwords_differ' })),
});

export const NewPasswordFields = () => {
  const t = useT();
  return (
    <>
      <InputField name="password" label={t(signInWords.newPassword)} type="password" autoComplete="new-password" />
      <InputField name="repeated" label={t(signInWords.repeatIt)} type="password" autoComplete="new-password" />
    </>
  );
};
