import { foldText } from '@sfr/domain';
import type { Message } from '@sfr/messages';

import type { Headings } from '../findHeadings';
import { headingKey, keysIn } from '../headingKey';
import { filledTextsOf, type Sheet } from '../sheet';
import { AGEING_HEADINGS } from '../usualHeadings';

const PAYABLES_TITLE =
  /\b(a\/p|(aged|accounts|bills) payables?|aged creditors|unpaid bills|(cuentas|facturas) por pagar|(cartera|saldos) de proveedores)\b/;
const SUPPLIER_HEADINGS = keysIn(
  'vendor, vendor id, vendor no, vendor name, vendor display name, supplier, supplier name, proveedor',
);
const AGE_RANGE = /\d+ ?(-|–|to|a) ?\d+/;

/** Tells the two reports that are saved by mistake for the right one: what we owe, and the summary. */
export const whyNotReceivables = (titles: Sheet, { names, cellIndexes }: Headings): Message | undefined => {
  const keys = names.map(headingKey);
  const isOfSuppliers = !cellIndexes.has('customer') && SUPPLIER_HEADINGS.some((key) => keys.includes(key));
  const isTitledPayables = titles.some((cells) => PAYABLES_TITLE.test(foldText(filledTextsOf(cells).join(' '))));
  if (isOfSuppliers || isTitledPayables || keys.includes('payableaccount')) return { code: 'report_is_payables' };

  const hasAges = AGEING_HEADINGS.some((key) => keys.includes(key)) || names.some((name) => AGE_RANGE.test(name));
  const hasDocuments = ['number', 'issue_date', 'due_date'].some((column) => cellIndexes.has(column));
  return hasAges && !hasDocuments ? { code: 'report_is_summary' } : undefined;
};
