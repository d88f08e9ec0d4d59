import { indexBy, toUnits } from '@sfr/domain';
import Papa from 'papaparse';

import type { SampleCompany } from './types';

const csv = (columns: string, data: unknown[][]) => `${Papa.unparse({ fields: columns.split(' '), data })}\r\n`;

/** The company as the CSV files that `sfr import` reads, by kind, in an order in which they load. */
export const filesOf = (sample: SampleCompany) => {
  const customers = indexBy(sample.customers, ({ id }) => id);
  const codeOf = (customerId: string) => customers.get(customerId)?.code;

  return {
    products: csv(
      'code name barcode supplier pack_content unit stock tax_pct category case_qty',
      sample.products.map((product) => [
        product.code,
        product.name,
        product.barcode,
        product.supplierName,
        product.packContent,
        product.unit,
        product.stock,
        typeof product.taxRate === 'number' ? toUnits(product.taxRate, 4) / 100 : null,
        product.category,
        product.caseQty,
      ]),
    ),
    prices: csv(
      'product price_list price min_qty',
      [...sample.prices, ...sample.priceBreaks].map((row) => [
        row.productId,
        row.priceListId,
        row.price.toFixed(2),
        'minQty' in row ? row.minQty : null,
      ]),
    ),
    stock: csv(
      'product stock',
      sample.products.map(({ code, stock }) => [code, stock]),
    ),
    customers: csv(
      'code name tax_id contact phone address area price_list credit_limit terms_days seller lat lng',
      sample.customers.map((customer) => [
        customer.code,
        customer.name,
        customer.taxId,
        customer.contact,
        customer.phone,
        customer.address,
        customer.area,
        customer.priceListId,
        customer.creditLimit,
        customer.termsDays,
        customer.sellerCode,
        customer.lat,
        customer.lng,
      ]),
    ),
    allowed: csv(
      'seller product',
      sample.sellerProducts.map(({ sellerCode, productId }) => [sellerCode, productId]),
    ),
    routes: csv(
      'seller customer sequence name weekday',
      sample.stops.map((stop) => [
        stop.sellerCode,
        codeOf(stop.customerId),
        stop.sequence,
        stop.routeName,
        stop.weekday,
      ]),
    ),
    history: csv(
      'order customer date product qty unit_price discount_pct',
      sample.pastOrders.flatMap(({ number, customerId, date, lines }) =>
        lines.map((line) => [
          number,
          codeOf(customerId),
          date,
          line.productId,
          line.qty,
          line.unitPrice.toFixed(2),
          line.discountPct,
        ]),
      ),
    ),
    portfolio: csv(
      'customer number kind issue_date due_date amount balance',
      sample.invoices.map((invoice) => [
        codeOf(invoice.customerId),
        invoice.number,
        invoice.kind,
        invoice.issueDate,
        invoice.dueDate,
        invoice.amount?.toFixed(2),
        invoice.balance.toFixed(2),
      ]),
    ),
  };
};
