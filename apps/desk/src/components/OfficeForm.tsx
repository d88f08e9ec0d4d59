import { Alert, Button, type ButtonProps } from '@mui/material';
import { clashDetailsSchema } from '@sfr/contract';
import { type Base, isSameValue } from '@sfr/domain';
import { Form, type FormikConfig, FormikProvider, type FormikValues, useFormik, useFormikContext } from 'formik';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';

import { failureOf } from '../api';
import { useT } from '../hooks';

import { ClashChoices } from './ClashChoices';
import { type Clash, ClashContext, editToSend, type FieldLook } from './clashes';

export interface OfficeFormProps<Values, Fields = Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'validate'
> {
  /** The record as the endpoint names it, where that is not the form's values. */
  toFields?: (values: Values) => Fields;
  /**
   * A form that changes a stored record sends `edit`: the changed fields and their `base`. When this rejects, the form
   * stays as typed and FormFailure shows why, or both values of each field that someone else has changed.
   */
  onSubmit: (values: Values, edit: Partial<Fields> & { base: Base }) => Promise<unknown>;
  children: ReactNode;
}

export const OfficeForm = <Values extends FormikValues, Fields extends object = Values>(
  props: OfficeFormProps<Values, Fields>,
) => {
  const { onSubmit, toFields = (values) => values as unknown as Fields, children, ...config } = props;
  const [clashes, setClashes] = useState<Clash[]>([]);
  const [looks] = useState(() => new Map<string, FieldLook>());
  const [start, setStart] = useState(config.initialValues);

  const form = useFormik<Values>({
    ...config,
    initialValues: start,
    onSubmit: async (values, { setStatus, resetForm }) => {
      const fields = toFields(values);
      setStatus(undefined);
      try {
        await onSubmit(values, editToSend(toFields(start), fields, clashes));
        setClashes([]);
        setStart(values);
        resetForm({ values });
      } catch (error) {
        const { code, why, details } = failureOf(error);
        if (code !== 'edit_clash') return setStatus(why);
        const found = Object.entries(clashDetailsSchema.parse(details).stored).map(([field, stored]): Clash => ({
          field,
          stored,
          mine: Reflect.get(fields, field),
          keeps: null,
        }));
        setClashes([
          ...clashes.filter((old) => old.keeps && !found.some(({ field }) => field === old.field)),
          ...found,
        ]);
      }
    },
  });

  // While nothing is typed, the form follows what is stored.
  const followed = useRef(config.initialValues);
  useEffect(() => {
    if (form.dirty || form.isSubmitting || isSameValue(followed.current, config.initialValues)) return;
    followed.current = config.initialValues;
    setStart(config.initialValues);
    form.resetForm({ values: config.initialValues, status: form.status });
  }, [form, config.initialValues]);

  // A save that a field stops must not look as if nothing happened, however far away that field is.
  const element = useRef<HTMLFormElement>(null);
  const refusedSave = form.isSubmitting ? 0 : form.submitCount;
  useEffect(() => {
    const mistake = refusedSave > 0 ? element.current?.querySelector<HTMLElement>('[aria-invalid=true]') : null;
    mistake?.focus();
    mistake?.scrollIntoView({ block: 'center' });
  }, [refusedSave]);

  const choose = (field: string, keeps: Clash['keeps']) =>
    setClashes(clashes.map((clash) => (clash.field === field ? { ...clash, keeps } : clash)));

  return (
    <FormikProvider value={form}>
      <ClashContext value={{ clashes, choose, looks }}>
        <Form noValidate ref={element}>
          {children}
        </Form>
      </ClashContext>
    </FormikProvider>
  );
};

export const FormFailure = () => {
  const t = useT();
  const { status } = useFormikContext();
  const { clashes } = use(ClashContext);
  return (
    <>
      {clashes.length > 0 && <ClashChoices />}
      {status && (
        <Alert severity="error" sx={{ whiteSpace: 'pre-line' }}>
          {t(status)}
        </Alert>
      )}
    </>
  );
};

export const SubmitButton = (props: ButtonProps) => {
  const { isSubmitting } = useFormikContext();
  const isUndecided = use(ClashContext).clashes.some(({ keeps }) => keeps === null);
  return <Button type="submit" variant="contained" disabled={isSubmitting || isUndecided} {...props} />;
};
