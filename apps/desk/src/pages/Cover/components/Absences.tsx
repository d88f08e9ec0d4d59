import { Button } from '@mui/material';
import { type Absence, coverApi } from '@sfr/contract';
import { groupingWords } from '@sfr/messages';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, useColumns } from '../../../components';
import { useCan, useFormats, useNotify, useT } from '../../../hooks';
import { coverWords } from '../words';

export const Absences = ({ nameOf }: { nameOf: (sellerCode: string) => string }) => {
  const t = useT();
  const formats = useFormats();
  const notify = useNotify();
  const canUndo = useCan()(coverApi.removeAbsence);
  const column = useColumns<Absence>();
  const query = useOfficeQuery(coverApi.absences);
  const remove = useOfficeAction(coverApi.removeAbsence);

  const whoIsAway = ({ seller }: Absence) => (seller === null ? t(coverWords.holiday) : nameOf(seller));
  const undo = ({ date, seller }: Absence) =>
    void remove({ params: { date }, query: { seller: seller ?? undefined } }).then(
      () => notify.success(t(coverWords.undone)),
      notify.failure,
    );

  const columns = [
    column.day('date', t(groupingWords.date), { width: 220, valueFormatter: formats.longDay }),
    column.text('seller', t(coverWords.absent), { valueGetter: (_, row) => whoIsAway(row) }),
    column.text('coveredBy', t(coverWords.coveredBy), {
      valueGetter: (code: string | null) => (code === null ? t(coverWords.nobody) : nameOf(code)),
    }),
    column.number('stops', t(coverWords.stops)),
    column.text('by', t(coverWords.setBy)),
    column.code('actions', t(coverWords.actions), {
      sortable: false,
      renderCell: ({ row }) => (
        <Button
          size="small"
          disabled={!canUndo}
          aria-label={t(coverWords.undoFor, { seller: whoIsAway(row), date: row.date })}
          onClick={() => undo(row)}
        >
          {t(coverWords.undo)}
        </Button>
      ),
    }),
  ];

  return (
    <Section title={t(coverWords.coming)} flush>
      <Loaded query={query}>
        {(absences) => (
          <DataTable
            label={t(coverWords.coming)}
            columns={columns}
            rows={absences}
            idOf={({ date, seller }) => `${date} ${seller ?? ''}`}
            empty={t(coverWords.noneComing)}
          />
        )}
      </Loaded>
    </Section>
  );
};
