import { columnsOf, type EditableKind, type ImportColumn, type MasterRecord } from '@sfr/contract';
import { saying } from '@sfr/messages';
import * as yup from 'yup';

export const fieldsOf = (kind: EditableKind) => columnsOf(kind).filter(([name]) => name !== 'seen_batch');

/** A new record is active, and has no other mark. */
const blankOf = (name: string, column: ImportColumn) => {
  if (column.type === 'flag') return name === 'active';
  return column.type === 'choice' ? (column.choices[0] ?? '') : '';
};

export const valuesOf = (kind: EditableKind, record: MasterRecord | undefined): MasterRecord =>
  Object.fromEntries(fieldsOf(kind).map(([name, column]) => [name, record?.[name] ?? blankOf(name, column)]));

/** A number field checks its own limits. */
const schemaOf = (column: ImportColumn): yup.Schema =>
  'maxLength' in column
    ? yup
        .string()
        .trim()
        .max(column.maxLength, saying({ code: 'field_too_long', params: { most: column.maxLength } }))
    : yup.mixed().nullable();

export const formSchemaOf = (kind: EditableKind) =>
  yup.object(
    Object.fromEntries(
      fieldsOf(kind).map(([name, column]) => [
        name,
        column.required ? schemaOf(column).required(saying({ code: 'field_empty' })) : schemaOf(column),
      ]),
    ),
  );
