import { Alert, Box, Button, Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import type { CollectionDay, Handover } from '@sfr/contract';
import { PAYMENT_METHODS } from '@sfr/domain';
import { paymentMethodWords } from '@sfr/messages';
import { Link } from 'react-router';

import { DetailDialog } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { handoverWords, paymentListWords } from '../words';

import { Differences } from './Differences';

const HandoverEntry = ({ handover: { at, by, note, methods } }: { handover: Handover }) => {
  const t = useT();
  const formats = useFormats();
  return (
    <Box>
      <Typography variant="subtitle2" component="h3">
        {t(handoverWords.countedBy, { at, by })}
      </Typography>
      {note && (
        <Typography variant="body2" sx={{ overflowWrap: 'anywhere' }}>
          {note}
        </Typography>
      )}
      <Table size="small">
        <TableHead>
          <TableRow>
            <TableCell>{t(paymentListWords.method)}</TableCell>
            <TableCell align="right">{t(handoverWords.collected)}</TableCell>
            <TableCell align="right">{t(handoverWords.handedOver)}</TableCell>
            <TableCell align="right">{t(handoverWords.difference)}</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {methods.map((counted) => (
            <TableRow key={counted.method}>
              <TableCell>{t(paymentMethodWords[counted.method])}</TableCell>
              <TableCell align="right">{formats.money(counted.collected)}</TableCell>
              <TableCell align="right">{formats.money(counted.handedOver)}</TableCell>
              <TableCell align="right">
                <Differences differences={[counted]} />
              </TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Box>
  );
};

const hasChangedSince = ({ methods }: Handover, { byMethod }: CollectionDay) =>
  PAYMENT_METHODS.some(
    (method) => byMethod[method] !== (methods.find((counted) => counted.method === method)?.collected ?? 0),
  );

interface Props {
  day: CollectionDay;
  onCount?: () => void;
  onClose: () => void;
}

export const DayDialog = ({ day, onCount, onClose }: Props) => {
  const t = useT();
  const { date, sellerCode, sellerName, count, collected, voided, handovers } = day;
  const last = handovers.at(-1);
  const payments = new URLSearchParams({ view: 'payments', seller: sellerCode, from: date, to: date });

  return (
    <DetailDialog
      width="sm"
      title={t(handoverWords.dayTitle, { seller: sellerName, date })}
      onClose={onClose}
      actions={
        <>
          <Button component={Link} to={`?${payments}`}>
            {t(handoverWords.seePayments)}
          </Button>
          {onCount && (
            <Button variant="contained" onClick={onCount}>
              {t(last ? handoverWords.countAgain : handoverWords.record)}
            </Button>
          )}
        </>
      }
    >
      <Typography>{t(handoverWords.summary, { count, collected, voided })}</Typography>
      {last && hasChangedSince(last, day) && <Alert severity="warning">{t(handoverWords.changedSince)}</Alert>}
      {handovers.map((handover, index) => (
        <HandoverEntry key={index} handover={handover} />
      ))}
    </DetailDialog>
  );
};
