import { addAmounts } from '@sfr/domain';

import type { FrozenOrder } from '../frozenOrder';
import type { FormatWriter } from '../orderFormat';

import { openTextFile } from './textFile';

const publicShapeOf = ({ customer: { ownCode, ...customer }, lines, ...order }: FrozenOrder) => ({
  ...order,
  customer,
  lines: lines.map(({ ownCode, ...line }) => ({ ...line, gross: addAmounts(line.net, line.tax) })),
});

/** `{ "orders": [...] }`, with one order on each line. */
export const jsonFormat = (): FormatWriter => ({
  extension: 'json',
  mediaType: 'application/json',
  needsCheck: false,
  check: () => [],
  openFile: () => {
    let written = 0;
    const entryOf = (order: FrozenOrder) => `${written++ === 0 ? '' : ','}\n${JSON.stringify(publicShapeOf(order))}`;
    return openTextFile({ start: '{"orders":[', textOf: (orders) => orders.map(entryOf).join(''), end: '\n]}\n' });
  },
});
