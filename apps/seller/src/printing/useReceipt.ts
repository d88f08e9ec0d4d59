import type { Order } from '@sfr/domain';
import { markPrinted, selectCompany, selectCustomer } from '@sfr/offline';

import { useSnackbar } from '../components';
import { useAppStore, useCustomerReader, useT } from '../hooks';

import type { Receipt } from './receipt';
import { receiptPage } from './receiptPage';
import { receiptText } from './receiptText';
import { usePrinting } from './usePrinting';
import { receiptWords } from './words';

/** The ways in which an order's receipt reaches the customer. Prints are counted. */
export const useReceipt = (order: Order) => {
  const t = useT();
  const store = useAppStore();
  const reader = useCustomerReader();
  const show = useSnackbar();
  const printing = usePrinting();

  const receipt = (): Receipt => {
    const state = store.getState();
    return { company: selectCompany(state), customer: selectCustomer(state, order.customerId), order };
  };

  return {
    print: async () => {
      if (!(await printing.print(receiptPage(receipt(), reader)))) return;
      const counted = await store.dispatch(markPrinted(order.id));
      if (!counted.ok) show(t(counted.error));
    },
    sharePdf: () =>
      printing.sharePdf(reader.t(receiptWords.title, { number: order.number }), receiptPage(receipt(), reader)),
    shareText: () => printing.shareText(receiptText(receipt(), reader)),
  };
};
