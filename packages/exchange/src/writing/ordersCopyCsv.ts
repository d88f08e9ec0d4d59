import { exportProfileSchema } from '@sfr/contract';
import { addDays, type Customer, isConfirmed, lineTaxesOf, type Order } from '@sfr/domain';

import { resolveCodes } from './codes';
import type { FrozenOrder } from './frozen';
import { builtInLayout } from './layouts/builtInLayouts';
import { tableOf } from './layouts/columns';
import { layoutText } from './layouts/layoutText';
import { TARGETS } from './targets/targets';

interface CopyContext {
  customerOf: (id: string) => Customer | undefined;
  sellerCode: string;
  currency: string;
}

/** Stands where a batch has the document number, which only the backend gives. */
const COPY_MARK = 'COPY';

const asFrozen = (order: Order, { customerOf, sellerCode, currency }: CopyContext): FrozenOrder => {
  const { code = '', taxId = '', termsDays = 0 } = customerOf(order.customerId) ?? {};
  const taxes = lineTaxesOf(order);
  return {
    ...order,
    document: 0,
    documentName: COPY_MARK,
    postingDate: order.date,
    dueDate: addDays(order.date, termsDays),
    termsDays,
    sellerCode,
    currency,
    customer: { ownCode: code, code, name: order.customerName, taxId, contact: '', phone: '', address: '', area: '' },
    lines: order.lines.map((line, index) => ({
      ...line,
      line: index + 1,
      accountingCode: line.productCode,
      accountingName: line.productName,
      barcode: null,
      supplier: line.supplierName,
      unit: '',
      net: line.lineTotal,
      tax: taxes[index] ?? 0,
    })),
  };
};

/** A phone's confirmed orders in the columns of the `csv` format. Every row is marked as a copy: it is not a batch. */
export const ordersCopyCsv = (orders: readonly Order[], context: CopyContext): string => {
  const codes = resolveCodes('csv', TARGETS.csv, {
    company: { id: '', name: '', currency: context.currency, taxRate: 0 },
    profile: exportProfileSchema.parse({}),
  });
  const { start, textOf } = layoutText(
    tableOf('orders', { ...builtInLayout('orders', 'csv'), encoding: 'utf-8-bom' }),
    codes,
  );
  return start + textOf(orders.filter(isConfirmed).map((order) => asFrozen(order, context)));
};
