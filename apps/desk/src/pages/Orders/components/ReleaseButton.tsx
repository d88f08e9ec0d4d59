import { Button } from '@mui/material';
import { type OfficeOrder, ordersApi } from '@sfr/contract';
import { type MouseEvent, useState } from 'react';

import { useOfficeAction } from '../../../api';
import { useNotify, useT } from '../../../hooks';
import { actionWords, doneWords, ordersWords } from '../words';

import { creditWords } from './creditWords';

/** One click, since holding it again undoes it. */
export const ReleaseButton = ({ order }: { order: OfficeOrder }) => {
  const t = useT();
  const notify = useNotify();
  const act = useOfficeAction(ordersApi.act);
  const [isSent, setSent] = useState(false);
  const subject = t(ordersWords.oneOrder, { name: order.documentLabel });

  const release = (event: MouseEvent) => {
    event.stopPropagation();
    setSent(true);
    act({ body: { action: 'release', documents: [order.document] } }).then(
      () => notify.success(t(doneWords.release, { subject })),
      (error: unknown) => {
        setSent(false);
        notify.failure(error);
      },
    );
  };
  return (
    <Button aria-label={t(actionWords.release, { subject })} disabled={isSent} onClick={release}>
      {t(creditWords.release)}
    </Button>
  );
};
