import { type FormikErrors, setIn } from 'formik';
import type * as z from 'zod';

/** A Formik `validate` from a schema of the contract, so that a form and the server refuse the same input. */
export const validateWith =
  <Values>(schema: z.ZodType, toInput: (values: Values) => unknown = (values) => values) =>
  (values: Values): FormikErrors<Values> =>
    (schema.safeParse(toInput(values)).error?.issues ?? []).reduceRight(
      (errors, { path, message }) => setIn(errors, String(path[0]), message),
      {},
    );
