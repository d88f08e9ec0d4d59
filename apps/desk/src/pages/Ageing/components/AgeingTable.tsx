import { Link } from '@mui/material';
import type { AgeingAnswer, AgeingRow } from '@sfr/contract';
import { AGEING_GROUPING_LABELS, type AgeingGrouping, bandsOf, createSearch, standingOf } from '@sfr/domain';
import { type MouseEvent, useMemo, useState } from 'react';

import { DataTable, SearchFilter, Section, useColumns, widthOfText } from '../../../components';
import { useFormats } from '../../../hooks';
import type { Selection } from '../selection';

interface Props {
  ageing: AgeingAnswer;
  by: AgeingGrouping;
  loading: boolean;
  onOpen: (selection: Selection) => void;
}

export const AgeingTable = ({ ageing: { rows, totals, edges }, by, loading, onOpen }: Props) => {
  const { money } = useFormats();
  const column = useColumns<AgeingRow>();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(rows, { name: (row) => row.label, details: (row) => row.key }), [rows]);
  const isSearching = query.trim() !== '';

  const bands = bandsOf(totals, edges);

  const bandColumns = bands.map(({ band, label }, index) =>
    column.money(`band${index}`, label, {
      width: widthOfText(label.length),
      valueGetter: (_, row) => bandsOf(row, edges)[index]?.amount,
      renderCell: ({ row, value, tabIndex }) => {
        const open = (event: MouseEvent) => {
          event.stopPropagation();
          onOpen({ row, band });
        };
        const isLate = typeof band === 'number' && standingOf(row) === 'overdue';
        return value === 0 ? (
          '–'
        ) : (
          <Link
            component="button"
            underline="hover"
            color={isLate ? 'error' : 'inherit'}
            tabIndex={tabIndex}
            onClick={open}
            sx={{ font: 'inherit', verticalAlign: 'baseline' }}
          >
            {money(value)}
          </Link>
        );
      },
    }),
  );

  return (
    <Section flush>
      <DataTable
        label={`Ageing by ${by}`}
        columns={[
          column.text('label', AGEING_GROUPING_LABELS[by], { minWidth: 140 }),
          ...(by === 'area' ? [] : [column.code('key', 'Code', { width: 80 })]),
          ...bandColumns,
          column.money('total', 'Total due', {
            width: 100,
            renderCell: ({ row }) => <strong>{money(row.total)}</strong>,
          }),
        ]}
        rows={isSearching ? search(query) : rows}
        idOf={(row) => `row ${row.key}`}
        loading={loading}
        empty={isSearching ? 'Nothing matches the search.' : 'The portfolio has no open documents.'}
        toolbar={<SearchFilter label="Search by name or code" value={query} onChange={setQuery} />}
        totals={
          isSearching
            ? undefined
            : [...bands.map(({ label, amount }) => [label, money(amount)] as const), ['Total due', money(totals.total)]]
        }
        onOpen={(row) => onOpen({ row })}
      />
    </Section>
  );
};
