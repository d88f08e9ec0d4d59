import AddIcon from '@mui/icons-material/Add';
import { Button, Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import { type LayoutColumn, MAX_LAYOUT_COLUMNS } from '@sfr/contract';
import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';

import { Section, useFieldLook } from '../../../components';
import { useT } from '../../../hooks';
import type { ColumnValues, LayoutValues } from '../layoutForm';
import { layoutWords } from '../words';

import { type ChangeColumns, ColumnRow } from './ColumnRow';

const HEADINGS = [
  layoutWords.number,
  layoutWords.heading,
  layoutWords.holds,
  layoutWords.constant,
  layoutWords.width,
  layoutWords.matched,
  layoutWords.arrange,
];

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
  const t = useT();
  const { values, errors, setValues } = useFormikContext<LayoutValues>();
  const changeColumns: ChangeColumns = useCallback(
    (change) => void setValues((latest) => ({ ...latest, columns: change(latest.columns) })),
    [setValues],
  );
  const { columns } = values;
  useFieldLook('columns', {
    label: t(layoutWords.columns),
    describe: (held: LayoutColumn[]) =>
      held
        .map(
          ({ heading, field, value, width, matched }) =>
            `${heading} (${[field, value, width, matched && '✓'].filter(Boolean).join(' ')})`,
        )
        .join(', '),
  });

  return (
    <Section flush title={t(layoutWords.columns)} hint={t(layoutWords.columnsHint)}>
      <TableContainer>
        <Table size="small" aria-label={t(layoutWords.columns)} sx={TABLE_STYLE}>
          <TableHead>
            <TableRow>
              {HEADINGS.map((heading) => (
                <TableCell key={heading.en}>{t(heading)}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {columns.map((column, index) => (
              <ColumnRow
                key={column.key}
                kind={values.kind}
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
        {t(layoutWords.addColumn)}
      </Button>
    </Section>
  );
};
