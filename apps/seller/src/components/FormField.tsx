import { messageIn } from '@sfr/messages';
import { useField } from 'formik';

import { useT } from '../hooks/useLanguage';

import { Field, type FieldProps } from './Field';

/** A field of the enclosing Formik form. Its error shows once the seller has left it or tried to save. */
export const FormField = ({ name, ...field }: FieldProps & { name: string }) => {
  const t = useT();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);

  return (
    <Field
      value={value}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      error={touched && error ? t(messageIn(error)) : null}
      {...field}
    />
  );
};
