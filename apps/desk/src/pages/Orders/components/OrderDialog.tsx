import { Alert, Button } from '@mui/material';
import { type OrderDetail, ordersApi } from '@sfr/contract';
import { canApplyAction, ORDER_ACTIONS, type OrderAction } from '@sfr/domain';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { DetailDialog, Loaded } from '../../../components';
import { useFormats } from '../../../hooks';
import { VoidDialog } from '../../Batches/components/VoidDialog';
import { CheckList } from '../../Export/components/CheckList';

import { Facts } from './Facts';
import { ACTION_WORDS, OrderActionDialog } from './OrderActionDialog';
import { OrderHistory } from './OrderHistory';
import { OrderLines } from './OrderLines';
import { OrderStateChip } from './OrderStateChip';

const OrderActions = ({ order }: { order: OrderDetail }) => {
  const [action, setAction] = useState<OrderAction | 'void' | null>(null);
  const close = () => setAction(null);
  const { batch, document, documentLabel } = order;
  return (
    <>
      {ORDER_ACTIONS.filter((offered) => canApplyAction(offered, order)).map((offered) => (
        <Button key={offered} color={offered === 'cancel' ? 'error' : 'primary'} onClick={() => setAction(offered)}>
          {ACTION_WORDS[offered].doing('order')}
        </Button>
      ))}
      {batch !== null && (
        <Button color="error" onClick={() => setAction('void')}>
          Void from batch {batch}
        </Button>
      )}
      {action === 'void' && batch !== null && (
        <VoidDialog
          batch={batch}
          subject={`order ${documentLabel}`}
          parts={{ documents: [document] }}
          onClose={close}
        />
      )}
      {action !== null && action !== 'void' && <OrderActionDialog action={action} orders={[order]} onClose={close} />}
    </>
  );
};

const OrderBody = ({ order }: { order: OrderDetail }) => {
  const formats = useFormats();
  return (
    <>
      <Facts
        facts={[
          ['State', <OrderStateChip key="state" state={order.state} />],
          ['Customer', `${order.customerName} (${order.customerCode})`],
          ['Date', formats.day(order.date)],
          ['Seller', order.sellerCode],
          ["Seller's number", order.number],
          ...(order.invoiced ? [['Invoice', 'Accounting has billed it'] as const] : []),
        ]}
      />
      {order.stateReason !== null && <Alert severity="warning">{order.stateReason}</Alert>}
      {order.checkItems.length > 0 && <CheckList items={order.checkItems} />}
      <OrderLines order={order} />
      <OrderHistory events={order.events} />
    </>
  );
};

export const OrderDialog = ({ document, onClose }: { document: string; onClose: () => void }) => {
  const query = useOfficeQuery(ordersApi.get, { params: { document } });
  return (
    <DetailDialog
      title={`Order ${query.data?.documentLabel ?? document}`}
      actions={query.data && <OrderActions order={query.data} />}
      onClose={onClose}
    >
      <Loaded query={query}>{(order) => <OrderBody order={order} />}</Loaded>
    </DetailDialog>
  );
};
