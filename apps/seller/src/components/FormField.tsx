import { useField } from 'formik';

import { Field, type FieldProps } from './Field';

/** A field of the enclosing Formik form. Its error shows once the seller has left it or tried to save. */
export const FormField = ({ name, ...field }: FieldProps & { name: string }) => {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);

  return (
    <Field
      value={value}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      error={touched ? error : null}
      {...field}
    />
  );
};
