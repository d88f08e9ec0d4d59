import { ACCOUNTS, type BuiltInFormat } from '@sfr/contract';
import { foldText } from '@sfr/domain';
import { plainText } from '@sfr/messages';

import { percentText } from '../text/decimalText';

import { asErpnextRounds, asTrytonRounds, roundingFindings, withTaxRoundedPerLine } from './rounding';
import {
  customerNamed,
  erpnextTaxes,
  itemsNamed,
  odooPriceDecimals,
  odooTaxIds,
  odooTaxNames,
  oneTaxedRate,
  oneTaxName,
  quickBooksColon,
  quickBooksLineBreak,
  sageCustomerCode,
  sageTaxCode,
} from './rules';
import type { Target } from './target';

const UNKNOWN_READER = { code: 'again_unknown' } as const;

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
  [0.2, 'T1'],
]);

const SIIGO_TAX_CODES = new Map([
  [0, ''],
  [0.05, '2'],
  [0.19, '1'],
]);

const salesTax = (name: string, rate: number, companyRate: number) =>
  rate === companyRate ? name : `${name} ${percentText(rate)}%`;

/** ERPNext ends its accounts and warehouses in the company's initials. */
const erpnextDefaults: Target['defaults'] = ({ name }) => {
  const initials = name
    .split(/\s+/)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
  return {
    companyName: name,
    warehouse: `Stores - ${initials}`,
    receivableAccount: `Debtors - ${initials}`,
    taxAccount: `VAT - ${initials}`,
    cashAccount: `Cash - ${initials}`,
    bankAccount: `Bank - ${initials}`,
    cashMethod: 'Cash',
    transferMethod: 'Wire Transfer',
    chequeMethod: 'Cheque',
    cardMethod: 'Credit Card',
  };
};

export const TARGETS: Record<BuiltInFormat, Target> = {
  csv: { label: plainText('CSV'), secondImport: UNKNOWN_READER },
  xlsx: { label: { code: 'format_workbook' }, secondImport: UNKNOWN_READER },
  xero: {
    label: plainText('Xero'),
    secondImport: { code: 'again_xero' },
    defaults: () => ({ salesAccount: '200' }),
    taxCodeOf: (rate, companyRate) => (rate === 0 ? 'Tax Exempt' : salesTax('Tax on Sales', rate, companyRate)),
  },
  'quickbooks-online': {
    label: plainText('QuickBooks Online'),
    secondImport: { code: 'again_quickbooks_online' },
    taxCodeOf: (rate) => `${percentText(rate)}% ${rate === 0 ? 'Z' : 'S'}`,
    checks: {
      orders: (order) =>
        [customerNamed(order), ...itemsNamed(order, 'accountingName')].flatMap((named) => [
          ...quickBooksColon(named),
          ...quickBooksLineBreak(named),
        ]),
    },
  },
  'quickbooks-iif': {
    label: plainText('QuickBooks Desktop (IIF)'),
    secondImport: { code: 'again_quickbooks_desktop' },
    defaults: () => ({
      receivableAccount: 'Accounts Receivable',
      salesAccount: 'Sales',
      taxAccount: 'Sales Tax Payable',
      cashAccount: 'Undeposited Funds',
      bankAccount: 'Undeposited Funds',
      cashMethod: 'Cash',
      transferMethod: 'E-Check',
      chequeMethod: 'Check',
      cardMethod: 'Debit Card',
    }),
    taxCodeOf: (rate, companyRate) => (rate === 0 ? '' : salesTax('Sales Tax', rate, companyRate)),
    uses: {
      orders: ['receivableAccount', 'salesAccount', 'taxAccount', 'taxCodes'],
      payments: [
        'receivableAccount',
        'cashAccount',
        'bankAccount',
        'cashMethod',
        'transferMethod',
        'chequeMethod',
        'cardMethod',
      ],
    },
    checks: {
      orders: (order) => [
        ...oneTaxedRate(order),
        ...[customerNamed(order), ...itemsNamed(order, 'accountingCode')].flatMap(quickBooksColon),
      ],
      payments: (payment) => quickBooksColon(customerNamed(payment)),
    },
  },
  sage50: {
    label: { code: 'format_sage' },
    secondImport: { code: 'again_sage' },
    defaults: () => ({ salesAccount: '4000', cashAccount: '1230', bankAccount: '1200' }),
    taxCodeOf: (rate, companyRate) => SAGE_TAX_CODES.get(rate) ?? (rate === companyRate ? 'T1' : ''),
    checks: {
      orders: (order, codes) => [...sageCustomerCode(order), ...sageTaxCode(order, codes)],
      payments: sageCustomerCode,
    },
  },
  odoo: {
    label: plainText('Odoo'),
    secondImport: { code: 'again_odoo' },
    defaults: () => ({ cashAccount: 'Cash', bankAccount: 'Bank' }),
    taxCodeOf: (rate) => (rate === 0 ? '' : `${percentText(rate)}%`),
    taxNotices: odooTaxNames,
    checks: {
      orders: (order, codes) => [
        ...oneTaxName(order, codes),
        ...odooTaxIds(order, codes),
        ...odooPriceDecimals(order),
        ...roundingFindings(order, withTaxRoundedPerLine(order), { code: 'odoo_rounding' }),
      ],
    },
  },
  tryton: {
    label: plainText('Tryton'),
    secondImport: { code: 'again_tryton' },
    taxCodeOf: (rate) => (rate === 0 ? '' : `Tax ${percentText(rate)}%`),
    unitCodeOf: () => 'Unit',
    checks: {
      orders: (order, codes) => [
        ...oneTaxName(order, codes),
        ...roundingFindings(order, asTrytonRounds(order), { code: 'tryton_rounding' }),
      ],
    },
  },
  siigo: {
    label: plainText('Siigo'),
    secondImport: { code: 'again_siigo' },
    defaults: () => ({
      voucherType: '1',
      receiptVoucherType: '1',
      branch: '0',
      cashTerms: '1',
      creditTerms: '2',
      receivableAccount: '13050501',
      cashAccount: '11050501',
      bankAccount: '11100501',
    }),
    taxCodeOf: (rate, companyRate) => SIIGO_TAX_CODES.get(rate) ?? (rate === companyRate ? '1' : ''),
    uses: { payments: ['receiptVoucherType', 'branch', 'receivableAccount', 'cashAccount', 'bankAccount'] },
    checks: { orders: (order) => roundingFindings(order, withTaxRoundedPerLine(order), { code: 'siigo_rounding' }) },
  },
  erpnext: {
    label: plainText('ERPNext'),
    secondImport: { code: 'again_erpnext' },
    defaults: erpnextDefaults,
    taxCodeOf: (rate) => (rate === 0 ? '' : `VAT ${percentText(rate)}%`),
    unitCodeOf: () => 'Nos',
    checks: {
      orders: (order, codes) => [
        ...erpnextTaxes(order, codes),
        ...roundingFindings(order, asErpnextRounds(order), { code: 'erpnext_rounding' }),
      ],
    },
  },
  ubl: {
    label: { code: 'format_ubl' },
    secondImport: UNKNOWN_READER,
    taxCodeOf: (rate) => (rate === 0 ? 'Z' : 'S'),
    unitCodeOf: (unit) => UNECE_UNITS.get(foldText(unit).trim()) ?? UNECE_PIECE,
    uses: { orders: ['taxCodes', 'unitCodes'] },
  },
  journal: {
    label: { code: 'format_journal' },
    secondImport: { code: 'again_journal' },
    defaults: () => ({
      receivableAccount: 'assets:receivable',
      salesAccount: 'income:sales',
      discountAccount: 'income:discounts',
      taxAccount: 'liabilities:tax',
      cashAccount: 'assets:cash',
      bankAccount: 'assets:bank',
    }),
    uses: { orders: [...ACCOUNTS], payments: ['receivableAccount', 'cashAccount', 'bankAccount'] },
  },
  json: { label: plainText('JSON'), secondImport: UNKNOWN_READER },
};
