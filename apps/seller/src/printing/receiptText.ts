import type { OrderLine } from '@sfr/domain';

import type { Reader } from '../hooks';

import { casesOf, factsOf, type Receipt, sumsOf } from './receipt';
import { receiptWords } from './words';

const labelled = ([label, value]: [string, string]) => `${label}: ${value}`;

const paragraph = (...lines: (string | false)[]) => lines.filter(Boolean).join('\n');

/** For a chat app, whose type is proportional and whose lines are short: nothing stands in columns. */
export const receiptText = ({ company, order }: Receipt, reader: Reader): string => {
  const { t, formats } = reader;

  const lineText = (line: OrderLine) => {
    const cases = casesOf(line, reader);
    const working = [
      formats.number(line.qty),
      cases && `(${cases})`,
      `× ${formats.price(line.unitPrice)}`,
      line.discountPct > 0 && t(receiptWords.off, { discount: line.discountPct }),
      `= ${formats.money(line.lineTotal)}`,
    ];
    return `${line.productName}\n  ${working.filter(Boolean).join(' ')}`;
  };

  return [
    paragraph(
      company.name,
      t(receiptWords.title, { number: order.number }),
      order.customerName,
      ...factsOf(order, reader).map(labelled),
      order.cancelReason !== null && `${t(receiptWords.cancelled)} ${order.cancelReason}`,
    ),
    paragraph(...order.lines.map(lineText)),
    paragraph(...sumsOf(order, reader).map(labelled), labelled([t(receiptWords.total), formats.money(order.total)])),
    paragraph(
      order.note !== null && labelled([t(receiptWords.note), order.note]),
      t(receiptWords.noInvoice, { number: order.number }),
    ),
  ].join('\n\n');
};
