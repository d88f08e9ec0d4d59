import { Button, Table, TableBody, TableCell, TableContainer, TableHead, TableRow, Typography } from '@mui/material';
import { type EditDecision, type WaitingEdit, waitingEditsApi } from '@sfr/contract';
import { type CustomerField, nameOfField } from '@sfr/domain';
import { columnWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { kitWords, Section } from '../../../components';
import { useCan, useFormats, useNotify, useT } from '../../../hooks';
import { homeWords } from '../words';

const EDITS_SHOWN = 20;

const EditRow = ({ id, customer, customerName, seller, receivedAt, values, stored }: WaitingEdit) => {
  const t = useT();
  const formats = useFormats();
  const notify = useNotify();
  const canDecide = useCan()(waitingEditsApi.decide);
  const send = useOfficeAction(waitingEditsApi.decide);
  const [isDeciding, setDeciding] = useState(false);
  const textOf = (held: WaitingEdit['values']) =>
    Object.values(held)
      .filter((value) => (value ?? '') !== '')
      .join(', ') || t(kitWords.blank);

  const decide = async (action: EditDecision['action']) => {
    setDeciding(true);
    await send({ params: { id }, body: { action, base: stored } }).catch((error) => {
      notify.failure(error);
      setDeciding(false);
    });
  };

  return (
    <TableRow sx={{ '& td': { overflowWrap: 'anywhere' } }}>
      <TableCell>
        {customerName}
        <Typography variant="caption" component="div" color="textSecondary">
          {customer}
        </Typography>
      </TableCell>
      <TableCell>
        {Object.keys(values)
          .map((field) => t(nameOfField(field as CustomerField)))
          .join(', ')}
      </TableCell>
      <TableCell>{textOf(stored)}</TableCell>
      <TableCell>
        {textOf(values)}
        <Typography variant="caption" component="div" color="textSecondary">
          {seller} · {formats.moment(receivedAt)}
        </Typography>
      </TableCell>
      <TableCell align="right" sx={{ whiteSpace: 'nowrap' }}>
        {canDecide && (
          <>
            <Button disabled={isDeciding} onClick={() => decide('drop')}>
              {t(homeWords.drop)}
            </Button>
            <Button disabled={isDeciding} variant="outlined" sx={{ ml: 1 }} onClick={() => decide('take')}>
              {t(homeWords.take)}
            </Button>
          </>
        )}
      </TableCell>
    </TableRow>
  );
};

export const WaitingEdits = () => {
  const t = useT();
  const { data } = useOfficeQuery(waitingEditsApi.list, { query: { pageSize: EDITS_SHOWN } });
  if (!data || data.count === 0) return null;

  const title = t(homeWords.waitingEdits, { count: data.count });
  const headings = [
    columnWords.customer,
    homeWords.field,
    homeWords.storedValue,
    homeWords.sellersValue,
    homeWords.decision,
  ];
  return (
    <Section flush title={title} hint={t(homeWords.waitingEditsHint)}>
      <TableContainer>
        <Table size="small" aria-label={title} sx={{ minWidth: 720 }}>
          <TableHead>
            <TableRow>
              {headings.map((heading) => (
                <TableCell key={heading.en} align={heading === headings.at(-1) ? 'right' : 'left'}>
                  {t(heading)}
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {data.rows.map((edit) => (
              <EditRow key={edit.id} {...edit} />
            ))}
          </TableBody>
        </Table>
      </TableContainer>
    </Section>
  );
};
