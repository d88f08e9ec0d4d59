import { Typography } from '@mui/material';
import { collectionsApi, disputeAnswerSchema, type OfficeDispute } from '@sfr/contract';
import { disputeCauseWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import {
  ChoiceFilter,
  DataTable,
  DetailDialog,
  FilterBar,
  FormDialog,
  InputField,
  Loaded,
  Section,
  useColumns,
  validateWith,
} from '../../../components';
import { useCan, useFilters, useNotify, useT } from '../../../hooks';
import { collectionsWords, disputeListWords, paymentListWords, viewWords } from '../words';

import { SellerFilter } from './SellerFilter';

const DisputeDialog = ({ dispute, onClose }: { dispute: OfficeDispute; onClose: () => void }) => {
  const t = useT();
  const notify = useNotify();
  const can = useCan();
  const send = useOfficeAction(collectionsApi.answerDispute);
  const { id, invoiceNumber, customerName, sellerCode, date, balance, cause, note, answer, answeredAt, answeredBy } =
    dispute;
  const title = t(disputeListWords.title, { number: invoiceNumber, customer: customerName });
  const facts = (
    <>
      <Typography>
        {t(disputeListWords.facts, { cause: t(disputeCauseWords[cause]), balance, seller: sellerCode, date })}
      </Typography>
      {note && <Typography sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>“{note}”</Typography>}
      {answeredAt && (
        <Typography variant="body2" color="textSecondary">
          {t(disputeListWords.answeredBy, { at: answeredAt, by: answeredBy ?? '' })}
        </Typography>
      )}
    </>
  );

  if (!can(collectionsApi.answerDispute)) {
    return (
      <DetailDialog width="sm" title={title} onClose={onClose}>
        {facts}
        {answer && <Typography sx={{ overflowWrap: 'anywhere' }}>{answer}</Typography>}
      </DetailDialog>
    );
  }
  return (
    <FormDialog
      title={title}
      submitLabel={t(disputeListWords.send)}
      initialValues={{ answer: answer ?? '' }}
      validate={validateWith(disputeAnswerSchema)}
      onSubmit={(_values, edit) =>
        send({ params: { id }, body: edit }).then(() => notify.success(t(disputeListWords.sent)))
      }
      onClose={onClose}
    >
      {facts}
      <InputField
        name="answer"
        label={t(disputeListWords.answer)}
        hint={t(disputeListWords.answerHint)}
        multiline
        minRows={2}
        autoFocus
      />
    </FormDialog>
  );
};

export const DisputesView = () => {
  const t = useT();
  const [filters, setFilters] = useFilters({ answered: '', seller: '' });
  const answered = filters.answered !== '';
  const query = useOfficeQuery(collectionsApi.disputes, { query: { ...filters, answered } });
  const column = useColumns<OfficeDispute>();
  const [opened, setOpened] = useState<OfficeDispute | null>(null);

  const columns = [
    column.day('date', t(collectionsWords.date)),
    column.text('customerName', t(collectionsWords.customer)),
    column.code('invoiceNumber', t(disputeListWords.invoice), { width: 120 }),
    column.text('cause', t(disputeListWords.cause), { valueGetter: (_, row) => t(disputeCauseWords[row.cause]) }),
    answered ? column.text('answer', t(disputeListWords.answer)) : column.text('note', t(disputeListWords.note)),
    column.money('balance', t(disputeListWords.balance)),
  ];

  return (
    <>
      <FilterBar>
        <ChoiceFilter
          label={t(paymentListWords.show)}
          value={answered ? 'yes' : ''}
          onChange={(value) => setFilters({ answered: value })}
          choices={[
            { value: '', label: t(disputeListWords.open) },
            { value: 'yes', label: t(disputeListWords.answered) },
          ]}
        />
        <SellerFilter />
      </FilterBar>
      <Loaded query={query}>
        {(disputes) => (
          <Section flush>
            <DataTable
              label={t(viewWords.disputes)}
              columns={columns}
              rows={disputes}
              idOf={({ id }) => id}
              loading={query.isFetching}
              empty={t(disputeListWords.none)}
              onOpen={setOpened}
            />
          </Section>
        )}
      </Loaded>
      {opened && <DisputeDialog dispute={opened} onClose={() => setOpened(null)} />}
    </>
  );
};
