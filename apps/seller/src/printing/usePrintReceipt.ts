import type { Order } from '@sfr/domain';
import { markPrinted, selectCompany, selectCustomer } from '@sfr/offline';

import { useSnackbar } from '../components';
import { useAppStore, useFormats } from '../hooks';

import { receiptPage } from './receiptPage';
import { usePrinting } from './usePrinting';

/** Prints an order's receipt and counts the print. */
export const usePrintReceipt = () => {
  const store = useAppStore();
  const formats = useFormats();
  const show = useSnackbar();
  const { print } = usePrinting();

  return async (order: Order): Promise<void> => {
    const state = store.getState();
    const receipt = { company: selectCompany(state), customer: selectCustomer(state, order.customerId), order };
    if (!(await print(receiptPage(receipt, formats)))) return;
    const counted = await store.dispatch(markPrinted(order.id));
    if (!counted.ok) show(counted.error.message);
  };
};
