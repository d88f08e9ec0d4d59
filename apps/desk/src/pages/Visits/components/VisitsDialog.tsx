import {
  Box,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TablePagination,
  TableRow,
  Typography,
} from '@mui/material';
import { visitsApi } from '@sfr/contract';
import { VISIT_RESULTS } from '@sfr/domain';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { ChoiceFilter, DetailDialog, Loaded } from '../../../components';
import { useFormats, usePaging } from '../../../hooks';
import type { Selection } from '../selection';

import { RESULT_LOOKS, VisitRow } from './VisitRow';

const RESULTS = [
  { value: '', label: 'Every outcome' },
  ...VISIT_RESULTS.map((value) => ({ value, label: RESULT_LOOKS[value].label })),
];

/** A plain table and not the data grid, since a note is shown whole, with its line breaks. */
export const VisitsDialog = ({ selection, onClose }: { selection: Selection; onClose: () => void }) => {
  const { title, ...filters } = selection;
  const formats = useFormats();
  const [result, setResult] = useState(selection.result);
  const [paging, setPaging] = usePaging(result);
  const query = useOfficeQuery(visitsApi.list, { query: { ...filters, result, ...paging } });

  return (
    <DetailDialog title={title} width="lg" onClose={onClose}>
      <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 2, pt: 1 }}>
        <Typography color="textSecondary">{`${formats.day(filters.from)} to ${formats.day(filters.to)}`}</Typography>
        {selection.result === undefined && (
          <ChoiceFilter
            label="Outcome"
            value={result ?? ''}
            choices={RESULTS}
            onChange={(value) => setResult(VISIT_RESULTS.find((known) => known === value))}
          />
        )}
      </Box>
      <Loaded query={query}>
        {({ rows, count }) =>
          count === 0 ? (
            <Typography color="textSecondary" sx={{ p: 4, textAlign: 'center' }}>
              No such visits in these days.
            </Typography>
          ) : (
            <TableContainer>
              <Table size="small" aria-label="Visits" sx={{ tableLayout: 'fixed', minWidth: 900 }}>
                <TableHead>
                  <TableRow>
                    <TableCell width={125}>Day</TableCell>
                    <TableCell width={240}>Customer</TableCell>
                    <TableCell width={140}>Seller</TableCell>
                    <TableCell width={125}>Outcome</TableCell>
                    <TableCell>Reason and note</TableCell>
                    <TableCell width={110} align="right">
                      Distance
                    </TableCell>
                  </TableRow>
                </TableHead>
                <TableBody>
                  {rows.map((visit) => (
                    <VisitRow key={visit.id} visit={visit} />
                  ))}
                </TableBody>
              </Table>
              <TablePagination
                component="div"
                count={count}
                page={paging.page}
                rowsPerPage={paging.pageSize}
                rowsPerPageOptions={[]}
                onPageChange={(_, page) => setPaging({ ...paging, page })}
              />
            </TableContainer>
          )
        }
      </Loaded>
    </DetailDialog>
  );
};
