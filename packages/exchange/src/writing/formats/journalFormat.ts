import { type Account, ACCOUNTS, type FormatFinding } from '@sfr/contract';
import { addAmounts, type Amount, subtractAmounts } from '@sfr/domain';

import { note, problem } from '../findings';
import type { FrozenOrder } from '../frozenOrder';
import { flatten } from '../layouts/cellText';
import { orderDiscountOf } from '../lineFigures';
import type { FormatWriter } from '../orderFormat';
import type { Codes } from '../targets/target';
import { amountText } from '../text/decimalText';

import { openTextFile } from './textFile';

const INDENT = '    ';
const AMOUNT_WIDTH = 14;

/** Two spaces would end the name, a semicolon would start a comment, and these first characters mark special postings. */
const UNUSABLE_ACCOUNT = /\s\s|;|^[([*!]/;

/** A semicolon would end a description, and a bar would end its payee. */
const ENDS_PAYEE = /[;|]/g;

const payeeOf = ({ customer }: FrozenOrder) => customer.name.replace(ENDS_PAYEE, ',');

const postingsOf = (order: FrozenOrder): [Account, Amount][] => {
  const discount = orderDiscountOf(order);
  const postings: [Account, Amount][] = [
    ['receivableAccount', order.total],
    ['salesAccount', subtractAmounts(0, addAmounts(order.subtotal, discount))],
  ];
  if (discount !== 0) postings.push(['discountAccount', discount]);
  if (order.tax !== 0) postings.push(['taxAccount', subtractAmounts(0, order.tax)]);
  return postings;
};

const accountFindings = (account: Account, codes: Codes): FormatFinding[] => {
  const name = codes[account];
  const fix = { place: 'codes', key: codes.format } as const;
  if (name === '') return [problem('missing_value', `The ${account.replace('Account', '')} account is blank`, fix)];
  const message = `Account "${name}" cannot have a semicolon or two spaces in a row, or start with ( [ * or !`;
  return UNUSABLE_ACCOUNT.test(name) ? [problem('not_allowed', message, fix)] : [];
};

const payeeFindings = (order: FrozenOrder): FormatFinding[] => {
  const { name, ownCode } = order.customer;
  if (payeeOf(order) === name) return [];
  const message = `Customer name "${name}" goes out as "${payeeOf(order)}", since ; and | end a journal's payee`;
  return [note('not_allowed', message, { place: 'customer', key: ownCode })];
};

/** Double entry for hledger and Ledger. Each file declares what it uses, so it passes `hledger check -s` alone. */
export const journalFormat = (codes: Codes): FormatWriter => {
  const accounts = [...new Set(ACCOUNTS.map((account) => codes[account]))].filter(
    (name) => name !== '' && !UNUSABLE_ACCOUNT.test(name),
  );
  const accountWidth = Math.max(0, ...accounts.map((name) => name.length));

  const entryOf = (order: FrozenOrder): string => {
    const tags = { customer: order.customer.code, order: order.number, ordered: order.date, due: order.dueDate };
    const posting = ([account, amount]: [Account, Amount]) =>
      `${INDENT}${codes[account].padEnd(accountWidth)}  ${amountText(amount).padStart(AMOUNT_WIDTH)} ${order.currency}`;
    return [
      '',
      flatten(`${order.postingDate} (${order.documentName}) ${payeeOf(order)}`),
      ...Object.entries(tags).map(([tag, value]) => `${INDENT}; ${tag}: ${flatten(value)}`),
      ...postingsOf(order).map(posting),
      '',
    ].join('\n');
  };

  return {
    extension: 'journal',
    mediaType: 'text/plain',
    needsCheck: true,
    check: (order) => [
      ...postingsOf(order).flatMap(([account]) => accountFindings(account, codes)),
      ...payeeFindings(order),
    ],
    openFile: () => {
      const declared = new Set<string>();
      const declare = (currency: string) => {
        if (declared.has(currency)) return '';
        declared.add(currency);
        return `\ncommodity ${currency}\n${INDENT}format 1000.00 ${currency}\n`;
      };
      return openTextFile({
        start: accounts.map((name) => `account ${name}\n`).join(''),
        textOf: (orders) => orders.map((order) => declare(order.currency) + entryOf(order)).join(''),
      });
    },
  };
};
