import { ACCOUNTS, type CodeName, type FormatFinding } from '@sfr/contract';
import { addAmounts, type Amount, subtractAmounts } from '@sfr/domain';

import type { FormatWriter } from '../exportFormat';
import { note, problem } from '../findings';
import type { FrozenDocument, FrozenOrder, FrozenPayment } from '../frozen';
import { flatten } from '../layouts/cellText';
import { depositAccountOf, invoicesOf } from '../layouts/paymentFields';
import { orderDiscountOf, partsByRate } from '../lineFigures';
import type { Codes } from '../targets/target';
import { amountText, percentText } from '../text/decimalText';

import { openTextFile } from './textFile';

const INDENT = '    ';
const AMOUNT_WIDTH = 14;

/** Two spaces would end the name, a semicolon would start a comment, and these first characters mark special postings. */
const UNUSABLE_ACCOUNT = /\s\s|;|^[([*!]/;

/** A semicolon would end a description, and a bar would end its payee. */
const ENDS_PAYEE = /[;|]/g;

/** A comma would end a tag's value, and what follows it could be read as another tag. Ledger reads brackets as a date. */
const tagValue = (text: string) => flatten(text).replace(/[,[\]]/g, ' ');

type Posting = [account: CodeName, Amount, taxRate?: number];

interface Entries<Frozen> {
  accounts: readonly CodeName[];
  codeOf: (document: Frozen) => string;
  tagsOf: (document: Frozen) => Record<string, string>;
  postingsOf: (document: Frozen) => Posting[];
}

const payeeOf = ({ customer }: FrozenDocument) => customer.name.replace(ENDS_PAYEE, ',');

const accountFindings = (account: CodeName, codes: Codes): FormatFinding[] => {
  const name = codes[account];
  const fix = { place: 'codes', key: codes.format } as const;
  if (name === '') return [problem('missing_value', { code: 'account_blank', params: { account } }, fix)];
  return UNUSABLE_ACCOUNT.test(name)
    ? [problem('not_allowed', { code: 'journal_account', params: { name } }, fix)]
    : [];
};

const payeeFindings = (document: FrozenDocument): FormatFinding[] => {
  const { name, ownCode } = document.customer;
  const payee = payeeOf(document);
  if (payee === name) return [];
  return [note('not_allowed', { code: 'journal_payee', params: { name, payee } }, { place: 'customer', key: ownCode })];
};

/** Double entry for hledger and Ledger. Each file declares what it uses, so it passes `hledger check -s` alone. */
const journalFormat = <Frozen extends FrozenDocument>(codes: Codes, entries: Entries<Frozen>): FormatWriter<Frozen> => {
  const accounts = [...new Set(entries.accounts.map((account) => codes[account]))].filter(
    (name) => name !== '' && !UNUSABLE_ACCOUNT.test(name),
  );
  const accountWidth = Math.max(0, ...accounts.map((name) => name.length));

  const entryOf = (document: Frozen): string => {
    const tags = Object.entries({ customer: document.customer.code, ...entries.tagsOf(document) });
    const posting = ([account, amount, taxRate]: Posting) =>
      `${INDENT}${codes[account].padEnd(accountWidth)}  ${amountText(amount).padStart(AMOUNT_WIDTH)} ${document.currency}` +
      (taxRate === undefined ? '' : `\n${INDENT}${INDENT}; rate: ${percentText(taxRate)}%`);
    return [
      '',
      flatten(`${document.postingDate} (${entries.codeOf(document).replace(/[()]/g, '')}) ${payeeOf(document)}`),
      ...tags.filter(([, value]) => value !== '').map(([tag, value]) => `${INDENT}; ${tag}: ${tagValue(value)}`),
      ...entries.postingsOf(document).map(posting),
      '',
    ].join('\n');
  };

  return {
    extension: 'journal',
    mediaType: 'text/plain',
    needsCheck: true,
    check: (document) => [
      ...entries.postingsOf(document).flatMap(([account]) => accountFindings(account, codes)),
      ...payeeFindings(document),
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
        textOf: (documents) => documents.map((document) => declare(document.currency) + entryOf(document)).join(''),
      });
    },
  };
};

/** Each is tagged with its rate, so that the books give the base and the tax of every rate. */
const postingsAtRate = (part: FrozenOrder): Posting[] => {
  const { taxRate, subtotal, tax } = part;
  const discount = orderDiscountOf(part);
  const postings: Posting[] = [['salesAccount', subtractAmounts(0, addAmounts(subtotal, discount)), taxRate]];
  if (discount !== 0) postings.push(['discountAccount', discount, taxRate]);
  if (tax !== 0) postings.push(['taxAccount', subtractAmounts(0, tax), taxRate]);
  return postings;
};

export const journalOrders = (codes: Codes) =>
  journalFormat<FrozenOrder>(codes, {
    accounts: ACCOUNTS,
    codeOf: (order) => order.documentName,
    tagsOf: (order) => ({
      order: order.number,
      ordered: order.date,
      due: order.dueDate,
      po: order.poNumber ?? '',
      delivery: order.deliveryDate ?? '',
      note: order.note ?? '',
    }),
    postingsOf: (order) => [['receivableAccount', order.total], ...partsByRate(order).flatMap(postingsAtRate)],
  });

export const journalPayments = (codes: Codes) =>
  journalFormat<FrozenPayment>(codes, {
    accounts: ['cashAccount', 'bankAccount', 'receivableAccount'],
    codeOf: (payment) => payment.number,
    tagsOf: (payment) => ({
      collected: payment.date,
      method: payment.method,
      reference: payment.reference,
      invoices: invoicesOf(payment).join(' '),
    }),
    postingsOf: (payment) => [
      [depositAccountOf(payment), payment.amount],
      ['receivableAccount', subtractAmounts(0, payment.amount)],
    ],
  });
