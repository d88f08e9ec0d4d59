import type { ImportProblem, ImportResult } from '@sfr/contract';

import { DataTable, Section, useColumns } from '../../../components';
import { useFormats } from '../../../hooks';

import { WrappedText } from './WrappedText';

export const Problems = ({ preview: { problems, problemCount } }: { preview: ImportResult }) => {
  const column = useColumns<ImportProblem & { id: number }>();
  const { number } = useFormats();
  if (problemCount === 0) return null;

  const columns = [
    column.code('row', 'Row', { width: 80 }),
    column.code('column', 'Column', { width: 120 }),
    column.code('value', 'Value', { width: 180 }),
    column.text('message', 'What is wrong', { renderCell: ({ row }) => <WrappedText text={row.message} /> }),
  ];
  const shown = problemCount > problems.length ? `These are the first ${number(problems.length)}. ` : '';

  return (
    <Section flush title="Problems" hint={`${shown}Change how the file is read, or correct it and choose it again.`}>
      <DataTable
        label="Problems"
        columns={columns}
        rows={problems.map((problem, id) => ({ id, ...problem }))}
        idOf={({ id }) => id}
        empty={null}
      />
    </Section>
  );
};
