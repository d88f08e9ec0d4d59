import { Button, Typography } from '@mui/material';
import { type ImportLogEntry, importsApi } from '@sfr/contract';
import { kindWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { ConfirmDialog, DataTable, Loaded, Section, useColumns } from '../../../components';
import { useNotify, usePaging, useT } from '../../../hooks';

const remarkOn = ({ undoneAt, forced }: ImportLogEntry): string => {
  if (undoneAt) return 'Undone';
  return forced ? 'Confirmed' : '';
};

export const ImportLog = () => {
  const [paging, setPaging] = usePaging(null);
  const log = useOfficeQuery(importsApi.log, { query: paging });
  const undo = useOfficeAction(importsApi.undoPortfolio);
  const [undoing, setUndoing] = useState<ImportLogEntry | null>(null);
  const column = useColumns<ImportLogEntry>();
  const t = useT();
  const notify = useNotify();

  const undoButton = (entry: ImportLogEntry) => (
    <Button size="small" onClick={() => setUndoing(entry)}>
      Undo
    </Button>
  );
  const columns = [
    column.moment('importedAt', 'When', { width: 170 }),
    column.code('kind', 'What', { valueGetter: (_kind, { kind }) => t(kindWords[kind]), width: 130 }),
    column.text('source', 'From'),
    column.text('importedBy', 'By'),
    column.number('rows', 'Rows', { width: 80 }),
    column.number('added', 'Added', { width: 80 }),
    column.number('changed', 'Changed'),
    column.number('removed', 'Removed'),
    column.code('canUndo', 'Note', {
      width: 100,
      renderCell: ({ row }) => (row.canUndo ? undoButton(row) : remarkOn(row)),
    }),
  ];

  return (
    <Section flush title="Past imports">
      <Loaded query={log}>
        {({ rows, count }) => (
          <DataTable
            label="Past imports"
            columns={columns}
            rows={rows}
            idOf={({ position }) => position}
            server={{ count, paging, onPaging: setPaging }}
            empty="Nothing has been imported yet. Start with customers and products; the other kinds name them."
          />
        )}
      </Loaded>
      {undoing && (
        <ConfirmDialog
          danger
          title="Undo this portfolio import?"
          submitLabel="Undo the import"
          onConfirm={() => undo({ params: undoing }).then(() => notify.success('The import was undone'))}
          onClose={() => setUndoing(null)}
        >
          <Typography>
            The portfolio goes back to what it was before {undoing.source}. Phones get it at their next download.
            Customers that the import created stay.
          </Typography>
        </ConfirmDialog>
      )}
    </Section>
  );
};
