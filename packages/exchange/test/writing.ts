import { exportProfileSchema } from '@sfr/contract';
import { groupBy, lineTaxesOf, lineTotalOf, NO_DETAILS, orderTotalsOf } from '@sfr/domain';
import fc from 'fast-check';
import Papa from 'papaparse';

import { findFormat, type FrozenOrder, writeFiles, codesToConfirm, codesToStore } from '../src/writing';

export const COMPANY = { id: 'acme', name: 'Acme Wholesale', currency: 'USD', taxRate: 0.19 };

/** An order of the given lines, with its totals worked out. Anything not given has a plain value. */
export const frozen = ({
  lines = [{}],
  customer = {},
  document = 1,
  taxRate = 0.19,
  decimals = 2,
  ...rest
} = {}): FrozenOrder => {
  const priced = lines
    .map((line, index) => ({ qty: 2, unitPrice: 5, discountPct: 0, productCode: `P${index + 1}`, ...line }))
    .map((line) => ({ ...line, lineTotal: lineTotalOf(line, decimals) }));
  const totals = orderTotalsOf(priced, taxRate, decimals);
  const taxes = lineTaxesOf({ lines: priced, taxRate, decimals });
  return {
    document,
    documentName: `SO-${document}`,
    id: `00000000-0000-4000-8000-${String(document).padStart(12, '0')}`,
    number: `S1-${document}`,
    date: '2027-01-04',
    postingDate: '2027-01-04',
    dueDate: '2027-02-03',
    termsDays: 30,
    sellerCode: 'S1',
    currency: 'USD',
    taxRate,
    decimals,
    ...NO_DETAILS,
    ...totals,
    customer: {
      ...{
        ownCode: 'C1',
        code: 'C1',
        name: 'Corner Shop',
        taxId: '900123',
        contact: '',
        phone: '',
        address: '',
        area: '',
      },
      ...customer,
    },
    lines: priced.map(({ lineTotal, productName = 'Rice', ...line }, index) => ({
      ...{
        line: index + 1,
        accountingCode: line.productCode,
        accountingName: productName,
        taxRate,
        barcode: null,
        supplier: 'Mill',
        unit: 'unit',
      },
      ...line,
      net: lineTotal,
      tax: taxes[index],
    })),
    ...rest,
  };
};

export const manyOrders = (count: number, linesEach: number) =>
  Array.from({ length: count }, (_, index) => frozen({ document: index + 1, lines: Array(linesEach).fill({}) }));

export const contextOf = (profile = {}) => ({ company: COMPANY, profile: exportProfileSchema.parse(profile) });

export const formatOf = (name: string, profile = {}) => findFormat('orders', name, contextOf(profile))!;

export const paymentFormatOf = (name: string, profile = {}) => findFormat('payments', name, contextOf(profile))!;

/** A format's defaults as the profile stores them once they are confirmed. */
export const defaultCodesOf = (format: string) => {
  const { profile } = contextOf();
  const saved = { profile, taxRates: [COMPANY.taxRate], units: [], sellers: [{ code: 'S1' }] };
  const fields = codesToConfirm(format, COMPANY, saved).map(({ field, code }) => [field, code]);
  return codesToStore(format, Object.fromEntries(fields), profile);
};

export const ownFormat = (layout: object, profile = {}) =>
  formatOf('Own', { ...profile, layouts: [{ name: 'Own', ...layout }] });

export const filesOf = async (format, ...pages: FrozenOrder[][]) => {
  const pieces = [];
  for await (const piece of writeFiles(format, pages, 'batch')) pieces.push(piece);
  return [...groupBy(pieces, (piece) => piece.file.name)].map(([name, parts]) => {
    const bytes = Buffer.concat(parts.map((part) => part.bytes));
    return { name, bytes, text: bytes.toString(), documents: parts.flatMap((part) => part.documents) };
  });
};

export const textOf = async (format, ...orders: FrozenOrder[]) => (await filesOf(format, orders))[0].text;

export const recordsOf = (text: string) =>
  Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;

/** The sum of a column of decimal text, in cents. */
export const centsIn = (records, column) =>
  records.reduce((sum, record) => sum + Math.round(Number(record[column]) * 100), 0);

const anyLine = fc.record({
  qty: fc.integer({ min: 1, max: 9_999 }),
  unitPrice: fc.integer({ min: 0, max: 50_000_000 }).map((units) => units / 10_000),
  discountPct: fc.oneof(
    fc.constant(0),
    fc.integer({ min: 0, max: 10_000 }).map((units) => units / 100),
  ),
});

export const anyOrders = fc
  .array(
    fc.record({ lines: fc.array(anyLine, { minLength: 1, maxLength: 6 }), taxRate: fc.constantFrom(0, 0.075, 0.19) }),
    { minLength: 1, maxLength: 5 },
  )
  .map((orders) => orders.map((order, index) => frozen({ ...order, document: index + 1 })));
