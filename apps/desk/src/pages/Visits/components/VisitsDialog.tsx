import { Box, Table, TableBody, TableCell, TableContainer, TableHead, TableRow, Typography } from '@mui/material';
import { visitsApi } from '@sfr/contract';
import { periodLabel, VISIT_RESULTS } from '@sfr/domain';
import { groupingWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { ChoiceFilter, DetailDialog, Loaded, Pager } from '../../../components';
import { usePaging, useT } from '../../../hooks';
import type { Selection } from '../selection';
import { analysisWords, resultWords } from '../words';

import { VisitRow } from './VisitRow';

/** A plain table and not the data grid, since a note is shown whole, with its line breaks. */
export const VisitsDialog = ({ selection, onClose }: { selection: Selection; onClose: () => void }) => {
  const { title, ...filters } = selection;
  const t = useT();
  const [result, setResult] = useState(selection.result);
  const [paging, setPaging] = usePaging(result);
  const query = useOfficeQuery(visitsApi.list, { query: { ...filters, result, ...paging } });
  const results = [
    { value: '', label: t(analysisWords.everyOutcome) },
    ...VISIT_RESULTS.map((value) => ({ value, label: t(resultWords[value]) })),
  ];

  return (
    <DetailDialog title={title} width="lg" onClose={onClose}>
      <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 2, pt: 1 }}>
        <Typography color="textSecondary">{periodLabel(filters, t)}</Typography>
        {selection.result === undefined && (
          <ChoiceFilter
            label={t(analysisWords.outcome)}
            value={result ?? ''}
            choices={results}
            onChange={(value) => setResult(VISIT_RESULTS.find((known) => known === value))}
          />
        )}
      </Box>
      <Loaded query={query}>
        {({ rows, count }) =>
          count === 0 ? (
            <Typography color="textSecondary" sx={{ p: 4, textAlign: 'center' }}>
              {t(analysisWords.noSuchVisits)}
            </Typography>
          ) : (
            <TableContainer>
              <Table size="small" aria-label={t(analysisWords.title)} sx={{ tableLayout: 'fixed', minWidth: 900 }}>
                <TableHead>
                  <TableRow>
                    <TableCell width={125}>{t(analysisWords.day)}</TableCell>
                    <TableCell width={240}>{t(groupingWords.customer)}</TableCell>
                    <TableCell width={140}>{t(groupingWords.seller)}</TableCell>
                    <TableCell width={150}>{t(analysisWords.outcome)}</TableCell>
                    <TableCell>{t(analysisWords.reasonAndNote)}</TableCell>
                    <TableCell width={110} align="right">
                      {t(analysisWords.distance)}
                    </TableCell>
                  </TableRow>
                </TableHead>
                <TableBody>
                  {rows.map((visit) => (
                    <VisitRow key={visit.id} visit={visit} />
                  ))}
                </TableBody>
              </Table>
              <Pager count={count} paging={paging} onPaging={setPaging} />
            </TableContainer>
          )
        }
      </Loaded>
    </DetailDialog>
  );
};
