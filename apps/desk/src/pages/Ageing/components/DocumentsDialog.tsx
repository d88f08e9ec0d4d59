import { type AgeingAnswer, type AgeingDocumentsAnswer, receivablesApi } from '@sfr/contract';
import { type AgeingGrouping, bandsOf, DOCUMENT_KIND_LABELS } from '@sfr/domain';

import { useOfficeQuery } from '../../../api';
import { DataTable, DetailDialog, Loaded, useColumns } from '../../../components';
import { useFormats, usePaging } from '../../../hooks';
import type { Selection } from '../selection';

type DocumentRow = AgeingDocumentsAnswer['rows'][number];

interface Props {
  ageing: AgeingAnswer;
  by: AgeingGrouping;
  selection: Selection;
  onClose: () => void;
}

export const DocumentsDialog = ({ ageing, by, selection: { row, band }, onClose }: Props) => {
  const formats = useFormats();
  const column = useColumns<DocumentRow>();
  const wanted = { by, asOf: ageing.day, key: row?.key, band };
  const [paging, onPaging] = usePaging(wanted);
  const documents = useOfficeQuery(receivablesApi.documents, { query: { ...wanted, ...paging } });

  const bandLabel = bandsOf(ageing.totals, ageing.edges).find((candidate) => candidate.band === band)?.label;
  const isOneCustomer = by === 'customer' && row !== undefined;
  const columns = [
    ...(isOneCustomer ? [] : [column.text('customerName', 'Customer', { flex: 2 })]),
    column.text('number', 'Number'),
    column.text('kind', 'Kind', { valueGetter: (_, { kind }) => DOCUMENT_KIND_LABELS[kind] }),
    column.day('issueDate', 'Issued'),
    column.day('dueDate', 'Due'),
    column.number('daysOverdue', 'Days overdue', {
      width: 115,
      valueGetter: (_, { daysOverdue }) => daysOverdue || null,
    }),
    column.money('amount', 'Amount'),
    column.money('paid', 'Paid', { valueGetter: (_, { paid }) => paid || null }),
    column.money('balance', 'Balance'),
  ];

  return (
    <DetailDialog
      title={[row?.label ?? 'All customers', bandLabel ?? 'Open documents'].join(' · ')}
      width="lg"
      onClose={onClose}
    >
      <Loaded query={documents}>
        {({ rows, count, balance }) => (
          <DataTable
            label="Documents"
            columns={columns}
            rows={rows}
            idOf={({ id }) => id}
            loading={documents.isFetching}
            empty="There are no documents of that age."
            totals={[
              ['Documents', formats.number(count)],
              ['Balance', formats.money(balance)],
            ]}
            server={{ count, paging, onPaging }}
          />
        )}
      </Loaded>
    </DetailDialog>
  );
};
