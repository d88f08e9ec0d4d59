import DownIcon from '@mui/icons-material/ArrowDownward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Checkbox, IconButton, TableCell, TableRow, TextField, type TextFieldProps } from '@mui/material';
import { isConstantField, type LayoutField, LAYOUT_FIELDS } from '@sfr/contract';
import { type BatchKind } from '@sfr/domain';
import { fieldOf } from '@sfr/exchange/portable';
import { messageIn } from '@sfr/messages';
import type { FormikErrors } from 'formik';
import { memo } from 'react';

import { NumberInput } from '../../../components';
import { useT } from '../../../hooks';
import type { ColumnValues } from '../layoutForm';
import { layoutWords, fieldGroupWords } from '../words';

export type ChangeColumns = (change: (columns: ColumnValues[]) => ColumnValues[]) => void;

interface Props {
  kind: BatchKind;
  column: ColumnValues;
  index: number;
  count: number;
  errors?: FormikErrors<ColumnValues>;
  changeColumns: ChangeColumns;
}

const SCOPES = ['document', 'line', 'row'] as const;

const FieldOptions = memo(({ kind }: { kind: BatchKind }) => {
  const t = useT();
  return SCOPES.map((scope) => (
    <optgroup key={scope} label={t(fieldGroupWords[`${kind}_${scope}`])}>
      {LAYOUT_FIELDS[kind][scope].map((field) => (
        <option key={field} value={field}>
          {t({ code: fieldOf(kind, field).label })}
        </option>
      ))}
    </optgroup>
  ));
});

// It takes its values as props and not from the form, so that typing in one row does not redraw the others.
export const ColumnRow = memo(({ kind, column, index, count, errors, changeColumns }: Props) => {
  const t = useT();
  const which = { place: index + 1 };
  const others = (columns: ColumnValues[]) => columns.filter(({ key }) => key !== column.key);
  const set = (changes: Partial<ColumnValues>) =>
    changeColumns((columns) => columns.map((each) => (each.key === column.key ? { ...each, ...changes } : each)));
  const moveTo = (place: number) =>
    changeColumns((columns) => [...others(columns).slice(0, place), column, ...others(columns).slice(place)]);

  const problemIn = (name: 'heading' | 'field' | 'value' | 'width') => errors?.[name] && t(messageIn(errors[name]));
  const look = (label: string): Pick<TextFieldProps, 'fullWidth' | 'slotProps'> => ({
    fullWidth: true,
    slotProps: {
      htmlInput: { 'aria-label': t(layoutWords.ofColumn, { label, ...which }) },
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
        <TextField
          {...input('heading', t(layoutWords.heading))}
          onChange={({ target }) => set({ heading: target.value })}
        />
      </TableCell>
      <TableCell>
        <TextField
          select
          {...input('field', t(layoutWords.value))}
          onChange={({ target }) => set({ field: target.value as LayoutField })}
        >
          <FieldOptions kind={kind} />
        </TextField>
      </TableCell>
      <TableCell sx={{ width: 140 }}>
        {isConstantField(column.field) && (
          <TextField
            {...input('value', t(layoutWords.constant))}
            onChange={({ target }) => set({ value: target.value })}
          />
        )}
      </TableCell>
      <TableCell sx={{ width: 100 }}>
        <NumberInput
          {...look(t(layoutWords.width))}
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
          slotProps={{ input: { 'aria-label': t(layoutWords.matchesOn, which) } }}
        />
      </TableCell>
      <TableCell sx={{ whiteSpace: 'nowrap' }}>
        <IconButton aria-label={t(layoutWords.moveUp, which)} disabled={index === 0} onClick={() => moveTo(index - 1)}>
          <UpIcon fontSize="small" />
        </IconButton>
        <IconButton
          aria-label={t(layoutWords.moveDown, which)}
          disabled={index === count - 1}
          onClick={() => moveTo(index + 1)}
        >
          <DownIcon fontSize="small" />
        </IconButton>
        <IconButton
          aria-label={t(layoutWords.removeColumn, which)}
          disabled={count === 1}
          onClick={() => changeColumns(others)}
        >
          <DeleteIcon fontSize="small" />
        </IconButton>
      </TableCell>
    </TableRow>
  );
});
