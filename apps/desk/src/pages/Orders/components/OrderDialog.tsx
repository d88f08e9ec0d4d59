import { Alert, Button } from '@mui/material';
import { type OrderDetail, ordersApi, batchesApi } from '@sfr/contract';
import { canApplyAction, ORDER_ACTIONS, type OrderAction } from '@sfr/domain';
import { type Translator } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { DetailDialog, Loaded } from '../../../components';
import { useFormats, useT, useCan } from '../../../hooks';
import { VoidDialog } from '../../Batches/components/VoidDialog';
import { CheckList } from '../../Export/components/CheckList';
import { ordersWords, actionWords } from '../words';

import { CustomerCredit } from './CustomerCredit';
import { Facts } from './Facts';
import { OrderActionDialog } from './OrderActionDialog';
import { OrderHistory } from './OrderHistory';
import { OrderLines } from './OrderLines';
import { OrderStateChip } from './OrderStateChip';

const OrderActions = ({ order }: { order: OrderDetail }) => {
  const t = useT();
  const can = useCan();
  const [action, setAction] = useState<OrderAction | 'void' | null>(null);
  const close = () => setAction(null);
  const { batch, document, documentLabel } = order;
  return (
    <>
      {ORDER_ACTIONS.filter((offered) => can(ordersApi.act) && canApplyAction(offered, order)).map((offered) => (
        <Button key={offered} color={offered === 'cancel' ? 'error' : 'primary'} onClick={() => setAction(offered)}>
          {t(actionWords[offered], { subject: t(ordersWords.thisOrder) })}
        </Button>
      ))}
      {batch !== null && can(batchesApi.void) && (
        <Button color="error" onClick={() => setAction('void')}>
          {t(ordersWords.voidFrom, { batch })}
        </Button>
      )}
      {action === 'void' && batch !== null && (
        <VoidDialog
          batch={batch}
          subject={t(ordersWords.oneOrder, { name: documentLabel })}
          parts={{ documents: [document] }}
          onClose={close}
        />
      )}
      {action !== null && action !== 'void' && <OrderActionDialog action={action} orders={[order]} onClose={close} />}
    </>
  );
};

const invoiceOf = ({ invoiceNumber, billedForLess }: OrderDetail, t: Translator) => {
  const invoice = invoiceNumber || t(ordersWords.isBilled);
  return billedForLess === null ? invoice : t(ordersWords.billedForLess, { invoice, amount: billedForLess });
};

const OrderBody = ({ order }: { order: OrderDetail }) => {
  const t = useT();
  const formats = useFormats();
  return (
    <>
      <Facts
        facts={[
          [t(ordersWords.state), <OrderStateChip key="state" state={order.state} />],
          [t(ordersWords.customer), `${order.customerName} (${order.customerCode})`],
          [t(ordersWords.date), formats.day(order.date)],
          [t(ordersWords.seller), order.sellerCode],
          [t(ordersWords.sellersNumber), order.number],
          ...(order.deliveryDate ? [[t(ordersWords.deliveryDate), formats.day(order.deliveryDate)] as const] : []),
          ...(order.poNumber ? [[t(ordersWords.poNumber), order.poNumber] as const] : []),
          ...(order.note ? [[t(ordersWords.note), order.note] as const] : []),
          ...(order.invoiced ? [[t(ordersWords.invoice), invoiceOf(order, t)] as const] : []),
        ]}
      />
      {order.stateWhy && <Alert severity="warning">{t(order.stateWhy)}</Alert>}
      {order.credit && <CustomerCredit credit={order.credit} />}
      {order.checkItems.length > 0 && <CheckList items={order.checkItems} />}
      <OrderLines order={order} />
      <OrderHistory events={order.events} />
    </>
  );
};

export const OrderDialog = ({ document, onClose }: { document: string; onClose: () => void }) => {
  const t = useT();
  const query = useOfficeQuery(ordersApi.get, { params: { document } });
  return (
    <DetailDialog
      title={t(ordersWords.named, { name: query.data?.documentLabel ?? document })}
      actions={query.data && <OrderActions order={query.data} />}
      onClose={onClose}
    >
      <Loaded query={query}>{(order) => <OrderBody order={order} />}</Loaded>
    </DetailDialog>
  );
};
