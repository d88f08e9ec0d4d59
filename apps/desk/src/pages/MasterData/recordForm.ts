import { type Cell, columnsOf, type EditableKind, type ImportColumn, type MasterRecord } from '@sfr/contract';
import * as yup from 'yup';

import { VIEWS } from './views';

export type FormValues = Record<string, Exclude<Cell, null>>;

export const fieldsOf = (kind: EditableKind) => columnsOf(kind).filter(([name]) => name !== 'seen_batch');

export const valuesOf = (kind: EditableKind, record: MasterRecord | undefined): FormValues =>
  Object.fromEntries(fieldsOf(kind).map(([name, { type }]) => [name, record?.[name] ?? (type === 'flag' ? true : '')]));

const schemaOf = (column: ImportColumn): yup.Schema => {
  if (column.type === 'number') {
    return yup.number().min(column.min, 'The least is ${min}').max(column.max, 'The most is ${max}');
  }
  return 'maxLength' in column
    ? yup.string().trim().max(column.maxLength, 'Use at most ${max} characters')
    : yup.mixed();
};

export const formSchemaOf = (kind: EditableKind) =>
  yup.object(
    Object.fromEntries(
      fieldsOf(kind).map(([name, column]) => [
        name,
        column.required ? schemaOf(column).required('This cannot be empty') : schemaOf(column),
      ]),
    ),
  );

/** Only what names the record and what was changed, so that a newer stock figure or seller's edit is not undone. */
export const recordToSave = (
  kind: EditableKind,
  values: FormValues,
  stored: MasterRecord | undefined,
): MasterRecord => {
  const before = valuesOf(kind, stored);
  const key: string[] = VIEWS[kind].key;
  const sent = fieldsOf(kind).filter(
    ([name, { required }]) => required || key.includes(name) || values[name] !== before[name],
  );
  const record: MasterRecord = Object.fromEntries(sent.map(([name]) => [name, values[name] ?? null]));
  return stored?.seen_batch === undefined ? record : { ...record, seen_batch: stored.seen_batch };
};
