import type { CheckItem, OfficeCompany, OrderDetail } from '@sfr/contract';
import { fromCents } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { notFound } from '../../errors';
import { CHECKED_ORDER_COLUMNS, checkOrders } from '../batches/checkOrders';
import { createCheckList } from '../batches/createCheckList';
import { createPartyCollector } from '../batches/parties';
import { readExportSetup } from '../batches/readExportSetup';

import { readOfficeOrders } from './officeOrders';
import { orderEvents } from './orderEvents';

/** What the profile's format would make of the order, while it can still be exported. */
const checkItemsOf = async (sql: Sql, company: OfficeCompany, document: number): Promise<CheckItem[]> => {
  const unexported = await sql
    .selectFrom('orders')
    .select(CHECKED_ORDER_COLUMNS)
    .where((eb) => eb.and({ companyId: company.id, document }))
    .where('state', 'in', ['waiting', 'held'])
    .execute();
  const { context, format } = await readExportSetup(sql, company, {});
  const parties = createPartyCollector(sql, company.id);
  await parties.addOrders(unexported);
  const checked = await checkOrders(sql, unexported, { ...parties, ...context, companyId: company.id, format });

  const list = createCheckList();
  for (const finding of checked.flatMap(({ findings }) => findings)) list.add(finding);
  return list.items();
};

export const getOrderDetail = async (sql: Sql, company: OfficeCompany, document: number): Promise<OrderDetail> => {
  const [order] = await readOfficeOrders(sql, company.id, [document]);
  if (!order) throw notFound(`There is no order with the document number ${document}`);
  const lines = await sql
    .selectFrom('orderLines')
    .select(['line', 'productCode', 'productName', 'qty', 'unitPrice', 'listPrice', 'discountPct'])
    .select(['netCents', 'taxCents'])
    .where((eb) => eb.and({ companyId: company.id, document }))
    .orderBy('line')
    .execute();

  return {
    ...order,
    lines: lines.map(({ netCents, taxCents, ...line }) => ({
      ...line,
      net: fromCents(netCents),
      tax: fromCents(taxCents),
    })),
    events: await orderEvents(sql, company.id, order),
    checkItems: await checkItemsOf(sql, company, document),
  };
};
