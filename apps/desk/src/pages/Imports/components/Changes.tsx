import { type Cell, columnsOf, type ImportChange, type ImportResult } from '@sfr/contract';

import { DataTable, Section, useColumns } from '../../../components';
import { useT } from '../../../hooks';
import { useCellText } from '../../MasterData/useCellText';
import { changeWords, importWords } from '../words';

import { WrappedText } from './WrappedText';

const ACTION_ORDER = ['removed', 'changed', 'added'];

export const Changes = ({ preview: { kind, changes, added, changed, removed } }: { preview: ImportResult }) => {
  const column = useColumns<{ id: number; action: string; subject: string; details: string }>();
  const t = useT();
  const cellText = useCellText();
  const declared = new Map(columnsOf(kind));

  const detailsOf = ({ action, fields }: ImportChange): string =>
    fields
      .map(({ column: name, before, after }) => {
        const shown = (cell: Cell) => cellText(declared.get(name), cell) || t(importWords.blank);
        const label = declared.get(name)?.label;
        const values = { added: [after], changed: [before, after], removed: [before] }[action];
        return `${label ? t(label) : name}: ${values.map(shown).join(' → ')}`;
      })
      .join(' · ');

  const rows = [...changes]
    .sort((a, b) => ACTION_ORDER.indexOf(a.action) - ACTION_ORDER.indexOf(b.action))
    .map((change, id) => ({
      id,
      action: t(changeWords[change.action]),
      subject: t(change.about),
      details: detailsOf(change),
    }));
  const columns = [
    column.code('action', t(importWords.change), { width: 100 }),
    column.text('subject', t(importWords.record)),
    column.text('details', t(importWords.details), {
      flex: 3,
      renderCell: ({ row }) => <WrappedText text={row.details} />,
    }),
  ];
  const isPartial = added + changed + removed > changes.length;

  return (
    <Section flush title={t(importWords.whatChanges)} hint={isPartial && t(importWords.firstChanges)}>
      <DataTable
        label={t(importWords.changes)}
        columns={columns}
        rows={rows}
        idOf={({ id }) => id}
        empty={t(importWords.noChanges)}
      />
    </Section>
  );
};
