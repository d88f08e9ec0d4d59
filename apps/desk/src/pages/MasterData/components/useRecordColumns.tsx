import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Chip, IconButton } from '@mui/material';
import type { GridColDef } from '@mui/x-data-grid';
import { columnsOf, type MasterRecord } from '@sfr/contract';
import { type CustomerStatus } from '@sfr/domain';
import { columnWords, customerStatusWords, type Translator, type Wording } from '@sfr/messages';

import { widthOfText } from '../../../components';
import { useT } from '../../../hooks';
import { useCellText } from '../useCellText';
import { type ViewKind, VIEWS } from '../views';
import { dataWords } from '../words';

interface Row {
  id: number;
  record: MasterRecord;
}

const LONGEST = { amount: '$ 999.999.999,99'.length, day: '28 sept 2026'.length, other: 9 };

const NAME_HEADINGS = new Map<string, Wording>([
  ['product_name', dataWords.product],
  ['customer_name', columnWords.customer],
]);

const CustomerName = ({ record: { name, shop_name: shopName, status } }: Row) => {
  const t = useT();
  return (
    <>
      {status !== 'active' && (
        <Chip variant="outlined" label={t(customerStatusWords[status as CustomerStatus])} sx={{ mr: 1 }} />
      )}
      {[name, shopName].filter(Boolean).join(' · ')}
    </>
  );
};

const originColumn = (t: Translator): GridColDef<Row> => ({
  field: 'created_by',
  headerName: t(dataWords.createdBy),
  width: 150,
  renderCell: ({ row: { record } }) => {
    if (!record.created_by) return '';
    if (!record.likely_duplicates) return <Chip size="small" label={record.created_by} />;
    const label = t(dataWords.likelyDuplicate, { seller: String(record.created_by) });
    return (
      <Chip size="small" color="warning" variant="outlined" label={label} title={String(record.likely_duplicates)} />
    );
  },
});

export const useRecordColumns = (kind: ViewKind, onRemove?: (record: MasterRecord) => void): GridColDef<Row>[] => {
  const cellText = useCellText();
  const t = useT();
  const declared = new Map(columnsOf(kind));

  const columns = VIEWS[kind].shown.map((field): GridColDef<Row> => {
    const column = declared.get(field);
    const isCodeOfNamed = field === 'customer' && VIEWS[kind].shown.includes('customer_name');
    const heading = isCodeOfNamed ? columnWords.code : (NAME_HEADINGS.get(field) ?? column?.label);
    const label = heading ? t(heading) : field;
    const align = column?.type === 'number' ? 'right' : 'left';
    const isName = field.endsWith('name');
    // A figure with its end cut off reads as another figure.
    const isMoney = column?.type === 'number' && column.isMoney;
    const longest = isMoney ? LONGEST.amount : column?.type === 'day' ? LONGEST.day : LONGEST.other;
    return {
      field,
      headerName: label,
      valueGetter: (_value, { record }) => cellText(column, record[field]),
      renderCell: kind === 'customers' && field === 'name' ? ({ row }) => <CustomerName {...row} /> : undefined,
      align,
      headerAlign: align,
      flex: isName ? 2 : 1,
      minWidth: isName ? 200 : widthOfText(Math.max(longest, label.length)),
    };
  });

  if (kind === 'customers') columns.push(originColumn(t));
  if (onRemove) {
    columns.push({
      field: 'remove',
      headerName: t(dataWords.remove),
      width: 90,
      align: 'center',
      renderCell: ({ row: { record } }) => (
        <IconButton
          aria-label={t(dataWords.removeOne, { code: String(record.customer ?? record.product) })}
          onClick={(event) => {
            event.stopPropagation();
            onRemove(record);
          }}
        >
          <DeleteIcon fontSize="small" />
        </IconButton>
      ),
    });
  }
  return columns;
};
