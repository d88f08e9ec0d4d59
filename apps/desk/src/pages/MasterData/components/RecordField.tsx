import type { ImportColumn } from '@sfr/contract';
import { WEEKDAY_NAMES } from '@sfr/domain';
import { useField } from 'formik';

import { CheckField, ChoiceField, InputField } from '../../../components';
import { useSellerChoices, useT } from '../../../hooks';

import { CodeField } from './CodeField';

const WEEKDAY_CHOICES = [
  { value: '', label: 'None' },
  ...Object.entries(WEEKDAY_NAMES).map(([value, label]) => ({ value, label })),
];

const INPUT_TYPES: Partial<Record<ImportColumn['type'], string>> = { number: 'number', day: 'date' };

interface Props {
  name: string;
  column: ImportColumn;
  disabled: boolean;
}

const SellerField = ({ name, column, disabled }: Props) => {
  const [{ value }] = useField<string>(name);
  const choices = useSellerChoices().filter((choice) => choice.value !== '' || !column.required);
  // A file can name a seller who has not been added yet.
  if (value !== '' && !choices.some((choice) => choice.value === value)) choices.push({ value, label: value });
  const hint = choices.length === 0 ? 'Add a seller on the Sellers page first' : undefined;
  return <ChoiceField name={name} label="Seller" hint={hint} choices={choices} disabled={disabled} />;
};

export const RecordField = ({ name, column, disabled }: Props) => {
  const t = useT();
  const field = { name, label: t(column.label), hint: column.hint && t(column.hint), disabled };

  if (name === 'seller') return <SellerField name={name} column={column} disabled={disabled} />;
  if (name === 'customer' && !disabled) return <CodeField kind="customers" name={name} label="Customer" />;
  if (name === 'product' && !disabled) return <CodeField kind="products" name={name} label="Product" />;
  if (column.type === 'flag') return <CheckField {...field} />;
  if (column.type === 'weekday') return <ChoiceField {...field} choices={WEEKDAY_CHOICES} />;
  return <InputField {...field} type={INPUT_TYPES[column.type]} required={column.required} />;
};
