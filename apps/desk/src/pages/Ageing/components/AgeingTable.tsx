import { Link } from '@mui/material';
import type { AgeingAnswer, AgeingRow } from '@sfr/contract';
import { type AgeingGrouping, bandsOf, createSearch, groupedBy, standingOf } from '@sfr/domain';
import { debtWords, groupingWords, reportWords } from '@sfr/messages';
import { type MouseEvent, useMemo, useState } from 'react';

import { DataTable, SearchFilter, Section, useColumns, widthOfText } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import type { Selection } from '../selection';
import { ageingPageWords } from '../words';

interface Props {
  ageing: AgeingAnswer;
  by: AgeingGrouping;
  loading: boolean;
  onOpen: (selection: Selection) => void;
}

export const AgeingTable = ({ ageing: { rows, totals, edges }, by, loading, onOpen }: Props) => {
  const t = useT();
  const { money } = useFormats();
  const column = useColumns<AgeingRow>();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(rows, { name: (row) => row.label, details: (row) => row.key }), [rows]);
  const isSearching = query.trim() !== '';

  const bands = bandsOf(totals, edges).map((band) => ({ ...band, label: t(band.label) }));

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
        label={t(reportWords.ageingBy, groupedBy(by, t))}
        columns={[
          column.text('label', t(groupingWords[by]), { minWidth: 140 }),
          ...(by === 'area' ? [] : [column.code('key', t(reportWords.code), { width: 80 })]),
          // Before the bands, which long amounts push out of view.
          column.money('total', t(debtWords.totalDue), {
            width: 100,
            renderCell: ({ row }) => <strong>{money(row.total)}</strong>,
          }),
          ...bandColumns,
        ]}
        rows={isSearching ? search(query) : rows}
        idOf={(row) => `row ${row.key}`}
        loading={loading}
        empty={t(isSearching ? ageingPageWords.noMatch : ageingPageWords.noDocuments)}
        toolbar={<SearchFilter label={t(ageingPageWords.search)} value={query} onChange={setQuery} />}
        totals={
          isSearching
            ? undefined
            : [
                ...bands.map(({ label, amount }) => [label, money(amount)] as const),
                [t(debtWords.totalDue), money(totals.total)],
              ]
        }
        onOpen={(row) => onOpen({ row })}
      />
    </Section>
  );
};
