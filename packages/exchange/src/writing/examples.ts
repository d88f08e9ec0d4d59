import {
  addDays,
  AMOUNT_DECIMALS,
  type Day,
  lineTaxesOf,
  type LineTerms,
  lineTotalOf,
  orderTotalsOf,
  sumOf,
} from '@sfr/domain';

import type { FormatContext } from './exportFormat';
import { type FrozenOrder, type FrozenPayment } from './frozen';

const TERMS_DAYS = 30;
const LEFT_ON_ACCOUNT = 50;

const BASKETS: (LineTerms & { productCode: string; productName: string })[][] = [
  [
    { productCode: '00042', productName: 'Ground coffee 500 g', qty: 12, unitPrice: 6.4, discountPct: 0 },
    { productCode: '00107', productName: 'Olive oil 1 l', qty: 30, unitPrice: 21.05, discountPct: 5 },
  ],
  [{ productCode: '00215', productName: 'Brown rice 5 kg', qty: 150, unitPrice: 9.65, discountPct: 0 }],
];

/** Made-up orders, for a company that is trying a layout before it has any of its own. */
export const exampleOrders = ({ company, profile }: FormatContext, today: Day): FrozenOrder[] =>
  BASKETS.map((basket, index) => {
    const document = index + 1;
    const code = `C00${document}`;
    const priced = basket.map((terms) => ({ ...terms, lineTotal: lineTotalOf(terms) }));
    const totals = orderTotalsOf(priced, company.taxRate);
    const taxes = lineTaxesOf({ lines: priced, taxRate: company.taxRate, decimals: AMOUNT_DECIMALS });
    return {
      ...totals,
      document,
      documentName: `${profile.documentPrefix}${document}`,
      id: `00000000-0000-4000-8000-00000000000${document}`,
      number: `S01-${document}`,
      date: today,
      postingDate: today,
      dueDate: addDays(today, TERMS_DAYS),
      termsDays: TERMS_DAYS,
      sellerCode: 'S01',
      currency: company.currency,
      taxRate: company.taxRate,
      decimals: AMOUNT_DECIMALS,
      note: 'Leave at the back door',
      deliveryDate: addDays(today, 1),
      poNumber: `PO-${document}`,
      customer: {
        ownCode: code,
        code,
        name: `Example shop ${document}`,
        taxId: `90000000${document}`,
        contact: 'Owner',
        phone: '555 0100',
        address: `${document} Market Street`,
        area: 'North',
      },
      lines: priced.map(({ lineTotal, productName, ...terms }, lineIndex) => ({
        ...terms,
        line: lineIndex + 1,
        accountingCode: terms.productCode,
        accountingName: productName,
        taxRate: company.taxRate,
        barcode: `200000${terms.productCode}0`,
        supplier: 'Example supplier',
        unit: 'unit',
        net: lineTotal,
        tax: taxes[lineIndex] ?? 0,
      })),
    };
  });

/** The first pays an invoice in full, and the second leaves money on account. */
export const examplePayments = (context: FormatContext, today: Day): FrozenPayment[] =>
  exampleOrders(context, today).map(({ document, id, sellerCode, currency, customer, total }, index) => {
    const onAccount = index === 0 ? [] : [{ line: 2, invoice: '', dueDate: null, amount: LEFT_ON_ACCOUNT }];
    const lines = [{ line: 1, invoice: `FV-1-${document}`, dueDate: today, amount: total }, ...onAccount];
    return {
      ...{ document, id, sellerCode, currency, customer, lines },
      number: `${sellerCode}-R${document}`,
      date: today,
      postingDate: today,
      method: index === 0 ? 'cash' : 'transfer',
      reference: index === 0 ? '' : '4471902',
      amount: sumOf(lines, (line) => line.amount),
    };
  });
