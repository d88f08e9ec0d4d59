import type { FormatFinding, Layout, LayoutField } from '@sfr/contract';
import { AMOUNT_DECIMALS, groupBy, hasAtMostDecimals } from '@sfr/domain';

import { type Fix, note, problem } from '../findings';
import type { FrozenDocument, FrozenOrder } from '../frozen';

import type { Codes } from './target';

// What single systems refuse or misread, and no column can state.

const inCodes = (codes: Codes): Fix => ({ place: 'codes', key: codes.format });

const ratesOf = ({ lines }: FrozenOrder) => [...new Set(lines.map((line) => line.taxRate))];

const taxCodeRule =
  (allowed: RegExp, why: 'sage_tax_code' | 'tax_name_comma' | 'odoo_taxes_mixed') =>
  (order: FrozenOrder, codes: Codes) =>
    ratesOf(order)
      .map(codes.taxCodeOf)
      .filter((code) => code !== '' && !allowed.test(code))
      .map((code) => problem('not_allowed', { code: why, params: { code } }, inCodes(codes)));

export const sageTaxCode = taxCodeRule(/^T\d{1,2}$/, 'sage_tax_code');

export const oneTaxName = taxCodeRule(/^[^,]*$/, 'tax_name_comma');

export const sageCustomerCode = ({ customer: { code, ownCode } }: FrozenDocument): FormatFinding[] =>
  /\s/.test(code)
    ? [problem('not_allowed', { code: 'sage_customer_code', params: { code } }, { place: 'customer', key: ownCode })]
    : [];

/** A module's name, a dot, and a name within it. */
const EXTERNAL_ID = /^[a-z_]\w*\.\w+$/;

export const hasExternalTaxIds = (codes: Codes): boolean =>
  codes.confirmedTaxCodes.some((code) => EXTERNAL_ID.test(code));

export const odooTaxIds = (order: FrozenOrder, codes: Codes): FormatFinding[] =>
  hasExternalTaxIds(codes) ? taxCodeRule(EXTERNAL_ID, 'odoo_taxes_mixed')(order, codes) : [];

export const odooTaxNames = (codes: Codes): FormatFinding[] =>
  hasExternalTaxIds(codes) ? [] : [note('ambiguous', { code: 'odoo_tax_by_name' }, inCodes(codes))];

export const odooPriceDecimals = ({ lines }: FrozenOrder): FormatFinding[] =>
  lines.every((line) => hasAtMostDecimals(line.unitPrice, AMOUNT_DECIMALS))
    ? []
    : [note('rounding', { code: 'odoo_price_decimals' }, null)];

type Named = [name: string, fix: Fix];

export const customerNamed = ({ customer }: FrozenDocument): Named => [
  customer.name,
  { place: 'customer', key: customer.ownCode },
];

export const itemsNamed = ({ lines }: FrozenOrder, by: 'accountingCode' | 'accountingName'): Named[] =>
  lines.map((line) => [line[by], { place: 'product', key: line.productCode }]);

export const quickBooksColon = ([name, fix]: Named): FormatFinding[] =>
  name.includes(':') ? [note('ambiguous', { code: 'quickbooks_colon', params: { name } }, fix)] : [];

export const quickBooksLineBreak = ([name, fix]: Named): FormatFinding[] =>
  /[\r\n]/.test(name) ? [problem('not_allowed', { code: 'quickbooks_line_break', params: { name } }, fix)] : [];

/** Its columns leave these blank on most lines, so they cannot tell when one is missing. */
export const erpnextTaxes = (order: FrozenOrder, codes: Codes): FormatFinding[] => {
  const rates = ratesOf(order);
  const noTemplate = rates.length > 1 ? rates.filter((rate) => rate > 0 && codes.taxCodeOf(rate) === '') : [];
  const noAccount = rates.filter((rate) => rate > 0 && codes.taxAccountOf(rate) === '');
  return [
    ...noTemplate.map((rate) => problem('missing_value', { code: 'no_tax_code', params: { rate } }, inCodes(codes))),
    ...noAccount.map(() =>
      problem('missing_value', { code: 'account_blank', params: { account: 'taxAccount' } }, inCodes(codes)),
    ),
  ];
};

/** IIF marks a line only as taxed or not, under the invoice's one tax item. */
export const oneTaxedRate = (order: FrozenOrder): FormatFinding[] =>
  ratesOf(order).filter((rate) => rate > 0).length > 1
    ? [problem('not_allowed', { code: 'iif_several_rates' }, null)]
    : [];

const codeForEachRate = (order: FrozenOrder, codes: Codes): FormatFinding[] =>
  [...groupBy(ratesOf(order), codes.taxCodeOf)]
    .filter(([code, rates]) => code !== '' && rates.length > 1)
    .map(([code]) => problem('ambiguous', { code: 'tax_code_shared', params: { code } }, inCodes(codes)));

const oneRate = (order: FrozenOrder, codes: Codes): FormatFinding[] =>
  ratesOf(order).length > 1
    ? [problem('not_allowed', { code: 'row_of_several_rates' }, { place: 'layout', key: codes.format })]
    : [];

/** Stops an order whose rates a layout that names them could not tell apart. */
export const rateRuleOf = ({ rowPer, columns }: Layout) => {
  const has = (...fields: LayoutField[]) => columns.some(({ field }) => fields.includes(field));
  if (rowPer === 'order') return has('tax_code', 'tax_pct') ? oneRate : undefined;
  return has('tax_code', 'tax_template') && !has('tax_pct') ? codeForEachRate : undefined;
};
