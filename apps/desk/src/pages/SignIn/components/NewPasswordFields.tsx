import { LIMITS } from '@sfr/domain';
import { object, ref, string } from 'yup';

import { InputField } from '../../../components/fields';

export const NEW_PASSWORD_VALUES = { password: '', repeated: '' };

export const newPasswordSchema = object({
  password: string()
    .required('Enter a password')
    .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters`),
  repeated: string()
    .required('Enter the password again')
    .oneOf([ref('password')], 'The two passwords differ'),
});

export const NewPasswordFields = () => (
  <>
    <InputField name="password" label="New password" type="password" autoComplete="new-password" />
    <InputField name="repeated" label="Repeat it" type="password" autoComplete="new-password" />
  </>
);
