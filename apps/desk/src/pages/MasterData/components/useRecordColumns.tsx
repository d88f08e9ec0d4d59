import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Chip, IconButton } from '@mui/material';
import type { GridColDef } from '@mui/x-data-grid';
import { columnsOf, type MasterRecord } from '@sfr/contract';
import { columnWords, type Translator, type Wording } from '@sfr/messages';

import { useT } from '../../../hooks';
import { useCellText } from '../useCellText';
import { type ViewKind, VIEWS } from '../views';
import { dataWords } from '../words';

interface Row {
  id: number;
  record: MasterRecord;
}

const NAME_HEADINGS = new Map<string, Wording>([
  ['product_name', dataWords.product],
  ['customer_name', columnWords.customer],
]);

const originColumn = (t: Translator): GridColDef<Row> => ({
  field: 'created_by',
  headerName: t(dataWords.createdBy),
  width: 180,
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
    const heading = NAME_HEADINGS.get(field) ?? column?.label;
    const label = heading ? t(heading) : field;
    const align = column?.type === 'number' ? 'right' : 'left';
    const isName = field.endsWith('name');
    return {
      field,
      headerName: label,
      valueGetter: (_value, { record }) => cellText(column, record[field]),
      align,
      headerAlign: align,
      flex: isName ? 2 : 1,
      minWidth: isName ? 160 : Math.max(80, label.length * 10),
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
