import { Button, Typography } from '@mui/material';
import { type ImportLogEntry, importsApi } from '@sfr/contract';
import { kindWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { ConfirmDialog, DataTable, DetailDialog, Loaded, Section, useColumns } from '../../../components';
import { useCan, useNotify, usePaging, useT } from '../../../hooks';

import { logWords } from './logWords';

export const ImportLog = () => {
  const [paging, setPaging] = usePaging(null);
  const log = useOfficeQuery(importsApi.log, { query: paging });
  const mayUndo = useCan()(importsApi.undoPortfolio);
  const undo = useOfficeAction(importsApi.undoPortfolio);
  const [undoing, setUndoing] = useState<ImportLogEntry | null>(null);
  const [refused, setRefused] = useState<ImportLogEntry | null>(null);
  const column = useColumns<ImportLogEntry>();
  const t = useT();
  const notify = useNotify();

  const noteOn = (entry: ImportLogEntry) => {
    if (entry.undoneAt) return t(logWords.undone);
    if (!(entry.canUndo && mayUndo) && !entry.refusal) return entry.forced ? t(logWords.confirmed) : '';
    return (
      <Button
        size="small"
        color={entry.refusal ? 'error' : 'primary'}
        onClick={() => (entry.refusal ? setRefused : setUndoing)(entry)}
      >
        {t(entry.refusal ? logWords.refused : logWords.undo)}
      </Button>
    );
  };
  const columns = [
    column.moment('importedAt', t(logWords.when)),
    column.code('kind', t(logWords.what), { valueGetter: (_kind, { kind }) => t(kindWords[kind]), width: 110 }),
    column.text('source', t(logWords.from), { valueGetter: (_source, { from }) => t(from), minWidth: 140 }),
    column.text('importedBy', t(logWords.by), { minWidth: 170 }),
    column.number('added', t(logWords.added), { width: 80 }),
    column.number('changed', t(logWords.changed)),
    column.number('removed', t(logWords.removed)),
    column.code('canUndo', t(logWords.note), {
      width: 110,
      renderCell: ({ row }) => noteOn(row),
    }),
  ];

  return (
    <Section flush title={t(logWords.title)}>
      <Loaded query={log}>
        {({ rows, count }) => (
          <DataTable
            label={t(logWords.title)}
            columns={columns}
            rows={rows}
            idOf={({ position }) => position}
            server={{ count, paging, onPaging: setPaging }}
            empty={t(logWords.empty)}
          />
        )}
      </Loaded>
      {refused?.refusal && (
        <DetailDialog title={t(logWords.refusedTitle, { from: refused.from })} onClose={() => setRefused(null)}>
          <Typography sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>{t(refused.refusal)}</Typography>
        </DetailDialog>
      )}
      {undoing && (
        <ConfirmDialog
          danger
          title={t(logWords.undoTitle)}
          submitLabel={t(logWords.undoIt)}
          onConfirm={() => undo({ params: undoing }).then(() => notify.success(t(logWords.wasUndone)))}
          onClose={() => setUndoing(null)}
        >
          <Typography>{t(logWords.undoDetail, { from: undoing.from })}</Typography>
        </ConfirmDialog>
      )}
    </Section>
  );
};
