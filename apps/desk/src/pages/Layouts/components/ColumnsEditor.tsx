import AddIcon from '@mui/icons-material/Add';
import { Button, Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import { type LayoutColumn, MAX_LAYOUT_COLUMNS } from '@sfr/contract';
import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';

import { Section, useFieldLook } from '../../../components';
import type { ColumnValues, LayoutValues } from '../layoutForm';

import { type ChangeColumns, ColumnRow } from './ColumnRow';

const HEADINGS = ['No.', 'Heading', 'Holds', 'Constant', 'Width', 'Matched', 'Arrange'];

const HINT =
  'Free text is shortened to its width; a code never is. Tick Matched where accounting looks the value up: an order ' +
  'then waits if the value is blank or would be changed.';

// The scroll margin keeps a focused control from hiding behind the preview.
const TABLE_STYLE = {
  minWidth: 820,
  '& td, & th': { px: 1 },
  '& :is(input, select, button)': { scrollMarginBottom: '40vh' },
};

const withNewColumn = (columns: ColumnValues[]): ColumnValues[] => {
  const key = Math.max(...columns.map((column) => column.key)) + 1;
  return [...columns, { key, heading: '', field: 'constant', value: '', width: null, matched: false }];
};

export const ColumnsEditor = () => {
  const { values, errors, setValues } = useFormikContext<LayoutValues>();
  const changeColumns: ChangeColumns = useCallback(
    (change) => void setValues((latest) => ({ ...latest, columns: change(latest.columns) })),
    [setValues],
  );
  const { columns } = values;
  useFieldLook('columns', {
    label: 'Columns',
    describe: (held: LayoutColumn[]) =>
      held
        .map(
          ({ heading, field, value, width, matched }) =>
            `${heading} (${[field, value, width, matched && '✓'].filter(Boolean).join(' ')})`,
        )
        .join(', '),
  });

  return (
    <Section flush title="Columns" hint={HINT}>
      <TableContainer>
        <Table size="small" aria-label="Columns" sx={TABLE_STYLE}>
          <TableHead>
            <TableRow>
              {HEADINGS.map((heading) => (
                <TableCell key={heading}>{heading}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {columns.map((column, index) => (
              <ColumnRow
                key={column.key}
                column={column}
                index={index}
                count={columns.length}
                errors={getIn(errors, `columns.${index}`)}
                changeColumns={changeColumns}
              />
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      <Button
        startIcon={<AddIcon />}
        disabled={columns.length >= MAX_LAYOUT_COLUMNS}
        onClick={() => changeColumns(withNewColumn)}
        sx={{ m: 1 }}
      >
        Add a column
      </Button>
    </Section>
  );
};
