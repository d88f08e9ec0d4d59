import { type AgeingAnswer, type AgeingDocumentsAnswer, receivablesApi } from '@sfr/contract';
import { type AgeingGrouping, bandsOf } from '@sfr/domain';
import { debtWords, documentKindWords, groupingWords } from '@sfr/messages';

import { useOfficeQuery } from '../../../api';
import { DataTable, DetailDialog, Loaded, useColumns } from '../../../components';
import { useFormats, usePaging, useT } from '../../../hooks';
import type { Selection } from '../selection';
import { ageingPageWords } from '../words';

type DocumentRow = AgeingDocumentsAnswer['rows'][number];

interface Props {
  ageing: AgeingAnswer;
  by: AgeingGrouping;
  selection: Selection;
  onClose: () => void;
}

export const DocumentsDialog = ({ ageing, by, selection: { row, band }, onClose }: Props) => {
  const t = useT();
  const formats = useFormats();
  const column = useColumns<DocumentRow>();
  const wanted = { by, asOf: ageing.day, key: row?.key, band };
  const [paging, onPaging] = usePaging(wanted);
  const documents = useOfficeQuery(receivablesApi.documents, { query: { ...wanted, ...paging } });

  const bandLabel = bandsOf(ageing.totals, ageing.edges).find((candidate) => candidate.band === band)?.label;
  const isOneCustomer = by === 'customer' && row !== undefined;
  const columns = [
    ...(isOneCustomer ? [] : [column.text('customerName', t(groupingWords.customer), { flex: 2 })]),
    column.text('number', t(ageingPageWords.number)),
    column.text('kind', t(ageingPageWords.kind), { valueGetter: (_, { kind }) => t(documentKindWords[kind]) }),
    column.day('issueDate', t(debtWords.issued)),
    column.day('dueDate', t(debtWords.due)),
    column.number('daysOverdue', t(debtWords.daysOverdue), {
      width: 115,
      valueGetter: (_, { daysOverdue }) => daysOverdue || null,
    }),
    column.money('amount', t(debtWords.amount)),
    column.money('paid', t(debtWords.paid), { valueGetter: (_, { paid }) => paid || null }),
    column.money('balance', t(debtWords.balance)),
  ];

  return (
    <DetailDialog
      title={[
        row?.label ?? t(ageingPageWords.allCustomers),
        bandLabel ? t(bandLabel) : t(ageingPageWords.openDocuments),
      ].join(' · ')}
      width="lg"
      onClose={onClose}
    >
      <Loaded query={documents}>
        {({ rows, count, balance }) => (
          <DataTable
            label={t(ageingPageWords.documents)}
            columns={columns}
            rows={rows}
            idOf={({ id }) => id}
            loading={documents.isFetching}
            empty={t(ageingPageWords.noneOfThatAge)}
            totals={[
              [t(ageingPageWords.documents), formats.number(count)],
              [t(debtWords.balance), formats.money(balance)],
            ]}
            server={{ count, paging, onPaging }}
          />
        )}
      </Loaded>
    </DetailDialog>
  );
};
