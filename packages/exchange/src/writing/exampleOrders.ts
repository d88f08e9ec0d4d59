import { addDays, type Day, lineTaxesOf, type LineTerms, lineTotalOf, orderTotalsOf } from '@sfr/domain';

import type { FrozenOrder } from './frozenOrder';
import type { FormatContext } from './orderFormat';

const TERMS_DAYS = 30;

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
    const taxes = lineTaxesOf({ lines: priced, taxRate: company.taxRate, decimals: 2 });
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
      lines: priced.map(({ lineTotal, ...terms }, lineIndex) => ({
        ...terms,
        line: lineIndex + 1,
        ownCode: terms.productCode,
        barcode: `200000${terms.productCode}0`,
        supplier: 'Example supplier',
        unit: 'unit',
        net: lineTotal,
        tax: taxes[lineIndex] ?? 0,
      })),
    };
  });
