import { type DayRange, isWithin, periodLabel, type ReportTable } from '@sfr/domain';
import { ordersCopyCsv, reportCsv } from '@sfr/exchange/portable';
import { inEnglish, reportWords, type Translator } from '@sfr/messages';
import { selectCompany, selectConfirmedOrders, selectCustomersById, selectSellerCode } from '@sfr/offline';

import { Dialog, ListRow } from '../../../components';
import { kitWords } from '../../../components/words';
import { useAppSelector, useT } from '../../../hooks';
import { usePrinting } from '../../../printing';
import { reportScreenWords } from '../words';

interface Props {
  tablesFor: (reader: Translator) => ReportTable[];
  range: DayRange;
  onDismiss: () => void;
}

/** Every row carries the mark, so that it survives renaming the file or pasting part of it. */
const markedAsCopy = (table: ReportTable): ReportTable => ({
  ...table,
  columns: [...table.columns, { heading: inEnglish(reportScreenWords.source), kind: 'text' }],
  rows: table.rows.map((row) => [...row, inEnglish(reportScreenWords.copy)]),
});

export const ShareDialog = ({ tablesFor, range, onDismiss }: Props) => {
  const t = useT();
  const { shareCsv } = usePrinting();
  const { currency } = useAppSelector(selectCompany);
  const sellerCode = useAppSelector(selectSellerCode) ?? '';
  const customersById = useAppSelector(selectCustomersById);
  const orders = useAppSelector(selectConfirmedOrders).filter((order) => isWithin(order.date, range));

  // A CSV file is for programs, so only its name follows the reader.
  const titles = tablesFor(t).map(({ title }) => title);
  const files = [
    ...tablesFor(inEnglish).map((table, index) => ({
      title: titles[index] ?? table.title,
      detail: t(reportScreenWords.rows, { count: table.rows.length }),
      write: () => reportCsv(markedAsCopy(table)),
    })),
    {
      title: t(reportWords.orders),
      detail: t(reportScreenWords.orderRows, { count: orders.length }),
      write: () => ordersCopyCsv(orders.reverse(), { customerOf: (id) => customersById.get(id), sellerCode, currency }),
    },
  ];
  const nameOf = (title: string) =>
    t(reportScreenWords.copyOf, { title: title.toLowerCase(), period: periodLabel(range, inEnglish) });

  return (
    <Dialog
      title={t(reportScreenWords.shareTitle)}
      message={t(reportScreenWords.shareAdvice)}
      dismissLabel={t(kitWords.cancel)}
      onDismiss={onDismiss}
    >
      {files.map(({ title, detail, write }) => (
        <ListRow
          key={title}
          mark={{ icon: 'file-delimited-outline' }}
          title={title}
          detail={detail}
          onPress={() => void shareCsv(nameOf(title), write()).then(onDismiss)}
        />
      ))}
    </Dialog>
  );
};
