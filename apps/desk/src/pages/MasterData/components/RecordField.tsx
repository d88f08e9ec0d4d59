import type { ImportColumn } from '@sfr/contract';
import { columnWords } from '@sfr/messages';
import { useField } from 'formik';

import { CheckField, ChoiceField, CodeField, InputField, NumberField } from '../../../components';
import { useSellerChoices, useT } from '../../../hooks';
import { useCellText } from '../useCellText';
import { dataWords } from '../words';

interface Props {
  name: string;
  column: ImportColumn;
  disabled: boolean;
}

const SellerField = ({ name, column, disabled }: Props) => {
  const t = useT();
  const [{ value }] = useField<string>(name);
  const choices = useSellerChoices().filter((choice) => choice.value !== '' || !column.required);
  // A file can name a seller who has not been added yet.
  if (value !== '' && !choices.some((choice) => choice.value === value)) choices.push({ value, label: value });
  const hint = choices.length === 0 ? t(dataWords.addSellerFirst) : undefined;
  return <ChoiceField name={name} label={t(columnWords.seller)} hint={hint} choices={choices} disabled={disabled} />;
};

export const RecordField = ({ name, column, disabled }: Props) => {
  const t = useT();
  const cellText = useCellText();
  const field = { name, label: t(column.label), hint: column.hint && t(column.hint), disabled };

  if (name === 'seller') return <SellerField name={name} column={column} disabled={disabled} />;
  if (name === 'customer' && !disabled)
    return <CodeField kind="customers" name={name} label={t(columnWords.customer)} />;
  if (name === 'product' && !disabled) return <CodeField kind="products" name={name} label={t(dataWords.product)} />;
  if (column.type === 'flag') return <CheckField {...field} />;
  if (column.type === 'choice') {
    return (
      <ChoiceField {...field} choices={column.choices.map((value) => ({ value, label: cellText(column, value) }))} />
    );
  }
  if (column.type === 'number') {
    const { min, max, decimals, required } = column;
    return <NumberField {...field} {...{ min, max, decimals, required }} />;
  }
  return <InputField {...field} type={column.type === 'day' ? 'date' : 'text'} required={column.required} />;
};
