import { fieldProblemsOf } from '@sfr/contract';
import { saying } from '@sfr/messages';
import { type FormikErrors, setIn } from 'formik';
import type * as z from 'zod';

/** A list of plain values, such as the ageing edges, is typed in one field. */
const fieldOf = (path: PropertyKey[]) => (typeof path.at(-1) === 'number' ? path.slice(0, -1) : path).join('.');

/** A Formik `validate` from a schema of the contract, so that a form and the server refuse the same input. */
export const validateWith =
  <Values>(schema: z.ZodType, toInput: (values: Values) => unknown = (values) => values) =>
  (values: Values): FormikErrors<Values> => {
    const input = toInput(values);
    return fieldProblemsOf(schema.safeParse(input).error?.issues ?? [], input).reduceRight(
      (errors, { path, why }) => setIn(errors, fieldOf(path), saying(why)),
      {},
    );
  };
