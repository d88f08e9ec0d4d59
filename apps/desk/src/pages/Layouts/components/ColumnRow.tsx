import DownIcon from '@mui/icons-material/ArrowDownward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Checkbox, IconButton, TableCell, TableRow, TextField, type TextFieldProps } from '@mui/material';
import { isConstantField, type LayoutField } from '@sfr/contract';
import { LAYOUT_FIELDS } from '@sfr/exchange/portable';
import { messageIn } from '@sfr/messages';
import type { FormikErrors } from 'formik';
import { memo } from 'react';

import { NumberInput } from '../../../components';
import { useT } from '../../../hooks';
import { FIELD_GROUPS } from '../choices';
import type { ColumnValues } from '../layoutForm';

export type ChangeColumns = (change: (columns: ColumnValues[]) => ColumnValues[]) => void;

interface Props {
  column: ColumnValues;
  index: number;
  count: number;
  errors?: FormikErrors<ColumnValues>;
  changeColumns: ChangeColumns;
}

const FIELD_OPTIONS = FIELD_GROUPS.map(({ label, fields }) => (
  <optgroup key={label} label={label}>
    {fields.map((field) => (
      <option key={field} value={field}>
        {LAYOUT_FIELDS[field].label}
      </option>
    ))}
  </optgroup>
));

// It takes its values as props and not from the form, so that typing in one row does not redraw the others.
export const ColumnRow = memo(({ column, index, count, errors, changeColumns }: Props) => {
  const t = useT();
  const which = `column ${index + 1}`;
  const others = (columns: ColumnValues[]) => columns.filter(({ key }) => key !== column.key);
  const set = (changes: Partial<ColumnValues>) =>
    changeColumns((columns) => columns.map((each) => (each.key === column.key ? { ...each, ...changes } : each)));
  const moveTo = (place: number) =>
    changeColumns((columns) => [...others(columns).slice(0, place), column, ...others(columns).slice(place)]);

  const problemIn = (name: 'heading' | 'field' | 'value' | 'width') => errors?.[name] && t(messageIn(errors[name]));
  const look = (label: string): Pick<TextFieldProps, 'fullWidth' | 'slotProps'> => ({
    fullWidth: true,
    slotProps: {
      htmlInput: { 'aria-label': `${label} of ${which}` },
      select: { native: true },
      formHelperText: { sx: { width: '1px', mx: 0, whiteSpace: 'nowrap' } },
    },
  });
  const input = (name: 'heading' | 'field' | 'value', label: string): TextFieldProps => ({
    ...look(label),
    value: column[name],
    error: problemIn(name) !== undefined,
    helperText: problemIn(name),
  });

  return (
    <TableRow sx={{ verticalAlign: 'top' }}>
      <TableCell sx={{ color: 'text.secondary', lineHeight: '40px' }}>{index + 1}</TableCell>
      <TableCell>
        <TextField {...input('heading', 'Heading')} onChange={({ target }) => set({ heading: target.value })} />
      </TableCell>
      <TableCell>
        <TextField
          select
          {...input('field', 'Value')}
          onChange={({ target }) => set({ field: target.value as LayoutField })}
        >
          {FIELD_OPTIONS}
        </TextField>
      </TableCell>
      <TableCell sx={{ width: 140 }}>
        {isConstantField(column.field) && (
          <TextField {...input('value', 'Constant')} onChange={({ target }) => set({ value: target.value })} />
        )}
      </TableCell>
      <TableCell sx={{ width: 100 }}>
        <NumberInput
          {...look('Width')}
          decimals={0}
          value={column.width}
          problem={problemIn('width')}
          onChange={(width) => set({ width })}
        />
      </TableCell>
      <TableCell>
        <Checkbox
          checked={column.matched}
          onChange={(_event, matched) => set({ matched })}
          slotProps={{ input: { 'aria-label': `Accounting matches on ${which}` } }}
        />
      </TableCell>
      <TableCell sx={{ whiteSpace: 'nowrap' }}>
        <IconButton aria-label={`Move ${which} up`} disabled={index === 0} onClick={() => moveTo(index - 1)}>
          <UpIcon fontSize="small" />
        </IconButton>
        <IconButton aria-label={`Move ${which} down`} disabled={index === count - 1} onClick={() => moveTo(index + 1)}>
          <DownIcon fontSize="small" />
        </IconButton>
        <IconButton aria-label={`Remove ${which}`} disabled={count === 1} onClick={() => changeColumns(others)}>
          <DeleteIcon fontSize="small" />
        </IconButton>
      </TableCell>
    </TableRow>
  );
});
