import { fileColumnsOf, type ImportProblem, type ImportResult } from '@sfr/contract';

import { DataTable, Section, useColumns } from '../../../components';
import { useT } from '../../../hooks';
import { importWords } from '../words';

import { WrappedText } from './WrappedText';

export const Problems = ({ preview: { kind, problems, problemCount } }: { preview: ImportResult }) => {
  const column = useColumns<ImportProblem & { id: number }>();
  const t = useT();
  if (problemCount === 0) return null;

  const labels = new Map(fileColumnsOf(kind).map(([name, { label }]) => [name, t(label)]));
  const columns = [
    column.code('row', t(importWords.row), { width: 80 }),
    column.code('column', t(importWords.column), {
      width: 150,
      valueGetter: (_name, row) => labels.get(row.column ?? ''),
    }),
    column.code('value', t(importWords.value), { width: 180 }),
    column.text('message', t(importWords.whatIsWrong), { renderCell: ({ row }) => <WrappedText text={t(row.why)} /> }),
  ];
  const hint =
    problemCount > problems.length
      ? t(importWords.firstProblems, { count: problems.length })
      : t(importWords.problemsHint);

  return (
    <Section flush title={t(importWords.problems)} hint={hint}>
      <DataTable
        label={t(importWords.problems)}
        columns={columns}
        rows={problems.map((problem, id) => ({ id, ...problem }))}
        idOf={({ id }) => id}
        empty={null}
      />
    </Section>
  );
};
