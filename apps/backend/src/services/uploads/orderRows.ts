import type { OfficeCompany, OrderUpload } from '@sfr/contract';
import {
  type ArrivingOrder,
  type Instant,
  lineTaxesOf,
  priceAt,
  type PriceLookup,
  type Product,
  sequenceOf,
  soleRateOf,
  toCents,
} from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { toFlag } from '../../db/columns';
import { storedHoldReasons } from '../../db/stateReasons';
import type { Tables } from '../../db/tables';

export type CompleteOrder = Omit<OrderUpload, keyof ArrivingOrder> &
  Omit<ArrivingOrder, 'lines'> & { lines: (OrderUpload['lines'][number] & { taxRate: number })[] };

export interface Receipt {
  document: number;
  sellerCode: string;
  customer: Tables['customers'];
  heldBecause: Message[];
  mayPredateRestore: boolean;
  receivedAt: Instant;
  writeNumber: number;
}

interface Selling {
  company: OfficeCompany;
  products: ReadonlyMap<string, Product>;
  priceOf: PriceLookup;
}

/** An accepted order as it is stored: with its names, its lines' taxes and the list's prices as they are now. */
export const orderRows = (order: CompleteOrder, receipt: Receipt, { company, products, priceOf }: Selling) => {
  const { document, customer, heldBecause } = receipt;
  const taxes = lineTaxesOf(order);

  const lines = order.lines.map((line, index): Tables['orderLines'] => {
    const product = products.get(line.productId);
    return {
      companyId: company.id,
      document,
      line: index + 1,
      id: line.id,
      productCode: line.productId,
      productName: product?.name ?? line.productId,
      supplier: product?.supplierName ?? '',
      unit: product?.unit ?? '',
      qty: line.qty,
      unitPrice: line.unitPrice,
      listPrice: priceAt(priceOf(line.productId, customer.priceListId), line.qty),
      discountPct: line.discountPct,
      taxRate: line.taxRate,
      netCents: toCents(line.lineTotal),
      taxCents: toCents(taxes[index] ?? 0),
    };
  });

  const header: Tables['orders'] = {
    companyId: company.id,
    document,
    id: order.id,
    number: order.number,
    sequence: sequenceOf(order.number),
    sellerCode: receipt.sellerCode,
    customerId: customer.id,
    customerName: customer.name,
    visitId: order.visitId,
    date: order.date,
    createdAt: new Date(order.createdAt).toISOString(),
    receivedAt: receipt.receivedAt,
    currency: company.currency,
    taxRate: soleRateOf(lines) ?? order.taxRate,
    decimals: order.decimals,
    note: order.note?.trim() || null,
    deliveryDate: order.deliveryDate,
    poNumber: order.poNumber?.trim() || null,
    lineCount: lines.length,
    subtotalCents: toCents(order.subtotal),
    taxCents: toCents(order.tax),
    totalCents: toCents(order.total),
    state: heldBecause.length === 0 ? 'waiting' : 'held',
    stateReason: null,
    holdReasons: storedHoldReasons(heldBecause),
    batch: null,
    everExported: toFlag(receipt.mayPredateRestore),
    exportedName: null,
    priceDiffers: toFlag(lines.some((line) => line.unitPrice !== line.listPrice)),
    invoicedWriteNumber: null,
    invoiceNumber: null,
    billedCents: null,
    billedShort: 0,
    postedWriteNumber: null,
    bookedOn: null,
    writeNumber: receipt.writeNumber,
  };
  return { header, lines };
};
