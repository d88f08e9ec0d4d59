import { readFileSync } from 'node:fs';

import { chunksOf, groupBy, LIMITS } from '@sfr/domain';
import Papa from 'papaparse';

import type { World } from '../../apps/backend/test/openWorld';
import { orderOf } from '../../apps/backend/test/orderOf';
import { outsideData } from '../../test/outsideData';

export const TAX_PERCENT = 19;

export const recordsIn = (file: string, encoding: BufferEncoding = 'utf8') =>
  Papa.parse<Record<string, string>>(readFileSync(file, encoding), { header: true, skipEmptyLines: true }).data;

export const cents = (amount: unknown) => Math.round(Number(amount) * 100);

const table = (name: string) => recordsIn(outsideData('northwind', `${name}.csv`));

/** The data set, with each order's figures in cents. They are worked out here, by none of the product's code. */
export const readNorthwind = () => {
  const details = groupBy(table('order_details'), (line) => line.orderID);
  const customers = table('customers').map((row) => ({ code: row.customerID, name: row.companyName, termsDays: 30 }));
  const products = table('products').map((row) => ({
    code: row.productID,
    name: row.productName,
    supplier: `Supplier ${row.supplierID}`,
    price: Number(row.unitPrice),
  }));

  const orders = table('orders').map((row) => {
    const lines = details.get(row.orderID)!.map((line) => ({
      productId: line.productID,
      qty: Number(line.quantity),
      unitPrice: Number(line.unitPrice),
      discountPct: cents(line.discount),
    }));
    const net = lines.reduce(
      (sum, line) => sum + Math.floor((line.qty * cents(line.unitPrice) * (100 - line.discountPct) + 50) / 100),
      0,
    );
    const tax = Math.floor((net * TAX_PERCENT + 50) / 100);
    return {
      number: `S1-${row.orderID}`,
      customerId: row.customerID,
      date: row.orderDate.slice(0, 10),
      lines,
      net,
      tax,
    };
  });
  return { customers, products, orders };
};

export type Northwind = ReturnType<typeof readNorthwind>;

/** Sends every order through the seller API, as a phone would. Returns each one's status. */
export const uploadNorthwind = async (world: World, { customers, products, orders }: Northwind) => {
  await world.seed({ customers, products });
  const seller = await world.seller('S1');
  const statuses: string[] = [];
  for (const batch of chunksOf(orders, LIMITS.ordersPerBatch)) {
    const uploads = batch.map(({ net, tax, ...order }) => orderOf({ ...order, createdAt: `${order.date}T15:00:00Z` }));
    const { body } = await seller.post('/orders', { orders: uploads }).expect(200);
    statuses.push(...body.results.map((result: { status: string }) => result.status));
  }
  return statuses;
};
