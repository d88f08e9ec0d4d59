import type { BuiltInFormat, FormatFinding } from '@sfr/contract';
import { AMOUNT_DECIMALS, foldText, hasAtMostDecimals } from '@sfr/domain';

import { note, problem } from '../findings';
import type { FrozenOrder } from '../frozenOrder';
import { percentText } from '../text/decimalText';

import { asTrytonRounds, roundingFindings, withTaxRoundedPerLine } from './rounding';
import type { Codes, Target } from './target';

const UNKNOWN_READER =
  'Unless the receiving system skips document numbers that it has, it will hold these orders twice.';

/** UN/ECE Recommendation 20 codes, by the words that catalogues use. */
const UNECE_UNITS = new Map(
  Object.entries({
    KGM: ['kg', 'kilo', 'kilogram'],
    GRM: ['g', 'gram'],
    LBR: ['lb', 'pound', 'libra'],
    LTR: ['l', 'litre', 'liter', 'litro'],
    MLT: ['ml'],
    MTR: ['m', 'metre', 'meter', 'metro'],
    DZN: ['dozen', 'docena'],
    XBX: ['box', 'caja'],
    XCS: ['case'],
    XPK: ['pack', 'paquete'],
    XBG: ['bag', 'bolsa'],
    XBO: ['bottle', 'botella'],
  }).flatMap(([code, words]) => words.map((word) => [word, code] as const)),
);
const UNECE_PIECE = 'C62';

const SAGE_TAX_CODES = new Map([
  [0, 'T0'],
  [0.05, 'T5'],
]);

const taxCodeRule = (allowed: RegExp, rule: string) => (order: FrozenOrder, codes: Codes) => {
  const code = codes.taxCodeOf(order.taxRate);
  if (code === '' || allowed.test(code)) return [];
  return [problem('not_allowed', `Tax code "${code}" ${rule}`, { place: 'codes', key: codes.format })];
};

const sageTaxCode = taxCodeRule(/^T\d{1,2}$/, 'must be from T0 to T99');
const oneTaxName = taxCodeRule(/^[^,]*$/, 'has a comma, so it would be read as two taxes. Rename the tax');

const sageCustomerCode = ({ customer }: FrozenOrder): FormatFinding[] => {
  if (!/\s/.test(customer.code)) return [];
  const message = `Customer code "${customer.code}" has a space, which Sage 50 refuses. Give it an accounting code`;
  return [problem('not_allowed', message, { place: 'customer', key: customer.ownCode })];
};

const odooPriceDecimals = ({ lines }: FrozenOrder): FormatFinding[] => {
  if (lines.every((line) => hasAtMostDecimals(line.unitPrice, AMOUNT_DECIMALS))) return [];
  const message = 'A price has more than two decimals. Odoo rounds it unless its "Product Price" accuracy is 4';
  return [note('rounding', message, null)];
};

export const TARGETS: Record<BuiltInFormat, Target> = {
  csv: { label: 'CSV', secondImport: UNKNOWN_READER },
  xlsx: { label: 'Excel workbook', secondImport: UNKNOWN_READER },
  xero: {
    label: 'Xero',
    secondImport: 'Xero skips an invoice number that it already has. To replace an invoice, delete it in Xero first.',
    accounts: { salesAccount: '200' },
    taxCodeOf: (rate) => (rate === 0 ? 'Tax Exempt' : 'Tax on Sales'),
  },
  'quickbooks-online': {
    label: 'QuickBooks Online',
    secondImport: 'QuickBooks Online may create these invoices again. Delete the ones already imported first.',
    taxCodeOf: (rate) => `${percentText(rate)}% ${rate === 0 ? 'Z' : 'S'}`,
  },
  'quickbooks-iif': {
    label: 'QuickBooks Desktop (IIF)',
    secondImport: 'QuickBooks Desktop duplicates every invoice. Delete the ones already imported first.',
    accounts: { receivableAccount: 'Accounts Receivable', salesAccount: 'Sales', taxAccount: 'Sales Tax Payable' },
    taxCodeOf: (rate) => (rate === 0 ? '' : 'Sales Tax'),
  },
  sage50: {
    label: 'Sage 50 (UK)',
    secondImport: 'Sage 50 posts every entry again. Delete or reverse the ones already imported first.',
    accounts: { salesAccount: '4000' },
    taxCodeOf: (rate) => SAGE_TAX_CODES.get(rate) ?? 'T1',
    check: (order, codes) => [...sageCustomerCode(order), ...sageTaxCode(order, codes)],
  },
  odoo: {
    label: 'Odoo',
    secondImport: 'Odoo knows these orders and lines by their external ids, and updates them without duplicating.',
    taxCodeOf: (rate) => (rate === 0 ? '' : `${percentText(rate)}%`),
    check: (order, codes) => [
      ...oneTaxName(order, codes),
      ...odooPriceDecimals(order),
      ...roundingFindings(order, withTaxRoundedPerLine(order), 'Odoo will show a different tax if it rounds per line'),
    ],
  },
  tryton: {
    label: 'Tryton',
    secondImport: 'Tryton creates every sale again. Delete the ones already imported first.',
    taxCodeOf: (rate) => (rate === 0 ? '' : `Tax ${percentText(rate)}%`),
    unitCodeOf: () => 'Unit',
    check: (order, codes) => [
      ...oneTaxName(order, codes),
      ...roundingFindings(order, asTrytonRounds(order), 'Tryton rounds in its own way and will show different cents'),
    ],
  },
  ubl: {
    label: 'UBL 2.1 Order',
    secondImport: UNKNOWN_READER,
    taxCodeOf: (rate) => (rate === 0 ? 'Z' : 'S'),
    unitCodeOf: (unit) => UNECE_UNITS.get(foldText(unit).trim()) ?? UNECE_PIECE,
  },
  journal: {
    label: 'Journal (hledger, Ledger)',
    secondImport: "Both files would count. Take the earlier file's include line out, or its entries for these orders.",
    accounts: {
      receivableAccount: 'assets:receivable',
      salesAccount: 'income:sales',
      discountAccount: 'income:discounts',
      taxAccount: 'liabilities:tax',
    },
  },
  json: { label: 'JSON', secondImport: UNKNOWN_READER },
};
