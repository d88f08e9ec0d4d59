import { countOf, type DayRange, isWithin, periodLabel, type ReportTable } from '@sfr/domain';
import { ordersCopyCsv, reportCsv } from '@sfr/exchange/portable';
import { inEnglish } from '@sfr/messages';
import { selectCompany, selectConfirmedOrders, selectCustomersById, selectSellerCode } from '@sfr/offline';

import { Dialog, ListRow } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { usePrinting } from '../../../printing';

interface Props {
  tables: ReportTable[];
  range: DayRange;
  onDismiss: () => void;
}

/** Every row carries the mark, so that it survives renaming the file or pasting part of it. */
const markedAsCopy = (table: ReportTable): ReportTable => ({
  ...table,
  columns: [...table.columns, { heading: 'Source', kind: 'text' }],
  rows: table.rows.map((row) => [...row, 'COPY']),
});

export const ShareDialog = ({ tables, range, onDismiss }: Props) => {
  const { shareCsv } = usePrinting();
  const { currency } = useAppSelector(selectCompany);
  const sellerCode = useAppSelector(selectSellerCode) ?? '';
  const customersById = useAppSelector(selectCustomersById);
  const orders = useAppSelector(selectConfirmedOrders).filter((order) => isWithin(order.date, range));

  const files = [
    ...tables.map((table) => ({
      title: table.title,
      detail: countOf(table.rows.length, 'row'),
      write: () => reportCsv(markedAsCopy(table)),
    })),
    {
      title: 'Orders',
      detail: `${countOf(orders.length, 'order')}, a row per line`,
      write: () => ordersCopyCsv(orders.reverse(), { customerOf: (id) => customersById.get(id), sellerCode, currency }),
    },
  ];

  return (
    <Dialog
      title="Share as CSV"
      message="The file is marked as a copy. Accounting gets its orders from the office."
      dismissLabel="Cancel"
      onDismiss={onDismiss}
    >
      {files.map(({ title, detail, write }) => (
        <ListRow
          key={title}
          mark={{ icon: 'file-delimited-outline' }}
          title={title}
          detail={detail}
          onPress={() =>
            void shareCsv(`Copy of ${title.toLowerCase()} ${periodLabel(range, inEnglish)}`, write()).then(onDismiss)
          }
        />
      ))}
    </Dialog>
  );
};
