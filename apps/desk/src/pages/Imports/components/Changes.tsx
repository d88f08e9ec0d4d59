import { type Cell, columnsOf, type ImportChange, type ImportResult } from '@sfr/contract';

import { DataTable, Section, useColumns } from '../../../components';
import { useCellText } from '../../MasterData/useCellText';

import { WrappedText } from './WrappedText';

const ACTIONS = { removed: 'Removed', changed: 'Changed', added: 'Added' };
const ACTION_ORDER = Object.keys(ACTIONS);

export const Changes = ({ preview: { kind, changes, added, changed, removed } }: { preview: ImportResult }) => {
  const column = useColumns<{ id: number; action: string; subject: string; details: string }>();
  const cellText = useCellText();
  const declared = new Map(columnsOf(kind));

  const detailsOf = ({ action, fields }: ImportChange): string =>
    fields
      .map(({ column: name, before, after }) => {
        const shown = (cell: Cell) => cellText(declared.get(name), cell) || 'blank';
        const values = { added: [after], changed: [before, after], removed: [before] }[action];
        return `${declared.get(name)?.label.en}: ${values.map(shown).join(' → ')}`;
      })
      .join(' · ');

  const rows = [...changes]
    .sort((a, b) => ACTION_ORDER.indexOf(a.action) - ACTION_ORDER.indexOf(b.action))
    .map((change, id) => ({ id, action: ACTIONS[change.action], subject: change.subject, details: detailsOf(change) }));
  const columns = [
    column.code('action', 'Change', { width: 100 }),
    column.text('subject', 'Record'),
    column.text('details', 'Details', { flex: 3, renderCell: ({ row }) => <WrappedText text={row.details} /> }),
  ];
  const isPartial = added + changed + removed > changes.length;

  return (
    <Section flush title="What changes" hint={isPartial && 'The first of each kind of change.'}>
      <DataTable
        label="Changes"
        columns={columns}
        rows={rows}
        idOf={({ id }) => id}
        empty="Nothing. The file says what is stored already."
      />
    </Section>
  );
};
