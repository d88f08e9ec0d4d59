import { addAmounts, soleRateOf, sumByRate } from '@sfr/domain';

import type { FormatWriter } from '../exportFormat';
import type { FrozenCustomer, FrozenOrder, FrozenPayment } from '../frozen';

import { openTextFile } from './textFile';

const publicCustomer = ({ ownCode, ...customer }: FrozenCustomer) => customer;

/** `{ "orders": [...] }` or `{ "payments": [...] }`, with one document on each line. */
const jsonFormat = <Frozen>(key: string, publicShapeOf: (document: Frozen) => object): FormatWriter<Frozen> => ({
  extension: 'json',
  mediaType: 'application/json',
  needsCheck: false,
  check: () => [],
  openFile: () => {
    let written = 0;
    const entryOf = (document: Frozen) => `${written++ === 0 ? '' : ','}\n${JSON.stringify(publicShapeOf(document))}`;
    return openTextFile({
      start: `{"${key}":[`,
      textOf: (documents) => documents.map(entryOf).join(''),
      end: '\n]}\n',
    });
  },
});

export const jsonOrders = () =>
  jsonFormat('orders', ({ customer, lines, ...order }: FrozenOrder) => ({
    ...order,
    taxRate: soleRateOf(lines),
    taxes: sumByRate(lines),
    customer: publicCustomer(customer),
    lines: lines.map(({ line, productCode, accountingCode, accountingName, ...figures }) => ({
      line,
      productCode: accountingCode,
      productName: accountingName,
      ...figures,
      gross: addAmounts(figures.net, figures.tax),
    })),
  }));

export const jsonPayments = () =>
  jsonFormat('payments', ({ customer, lines, ...payment }: FrozenPayment) => ({
    ...payment,
    customer: publicCustomer(customer),
    allocations: lines.map(({ invoice, dueDate, amount }) => ({ invoice: invoice || null, dueDate, amount })),
  }));
