import WarningIcon from '@mui/icons-material/WarningAmber';
import { Alert, Stack, Tooltip } from '@mui/material';
import type { OrderCredit } from '@sfr/contract';

import { useFormats, useT } from '../../../hooks';

import { creditWords } from './creditWords';
import { Facts } from './Facts';

/** The debt beside an order in the list. */
export const DebtCell = ({ credit: { totalDue, concerns } }: { credit: OrderCredit }) => {
  const t = useT();
  const debt = useFormats().money(totalDue);
  if (concerns.length === 0) return debt;
  const why = concerns.map((concern) => t(concern)).join('. ');
  return (
    <Tooltip title={why} describeChild>
      <Stack direction="row" spacing={0.5} sx={{ alignItems: 'center', justifyContent: 'end', color: 'error.main' }}>
        <WarningIcon fontSize="small" role="img" aria-hidden={false} aria-label={why} />
        <span>{debt}</span>
      </Stack>
    </Tooltip>
  );
};

export const CustomerCredit = ({ credit }: { credit: OrderCredit }) => {
  const t = useT();
  const formats = useFormats();
  const { totalDue, overdue, collected, unseenOrders, creditLimit, concerns } = credit;
  return (
    <>
      <Facts
        facts={[
          [t(creditWords.owes), formats.money(totalDue)],
          ...(collected > 0 ? [[t(creditWords.collected), formats.money(collected)] as const] : []),
          [t(creditWords.overdue), formats.money(overdue)],
          [t(creditWords.unbilled), formats.money(unseenOrders)],
          [t(creditWords.limit), creditLimit === null ? t(creditWords.noLimit) : formats.money(creditLimit)],
        ]}
      />
      {concerns.length > 0 && <Alert severity="error">{t(creditWords.today, { concerns })}</Alert>}
    </>
  );
};
