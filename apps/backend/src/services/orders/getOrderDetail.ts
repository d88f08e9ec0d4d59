import type { CheckItem, OfficeCompany, OrderDetail } from '@sfr/contract';
import { type Day, fromCents } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { notFound } from '../../errors';
import { creditOfOrders } from '../credit/creditOfOrders';
import { checkInProfileFormat } from '../exportCheck/checkInProfileFormat';
import { createCheckList } from '../exportCheck/createCheckList';

import { readOfficeOrders } from './officeOrders';
import { orderEvents } from './orderEvents';

const checkItemsOf = async (sql: Sql, company: OfficeCompany, document: number): Promise<CheckItem[]> => {
  const checked = await checkInProfileFormat(sql, company, [document]);
  const list = createCheckList();
  for (const finding of checked.flatMap(({ findings }) => findings)) list.add(finding);
  return list.items();
};

export const getOrderDetail = async (
  sql: Sql,
  company: OfficeCompany,
  document: number,
  today: Day,
): Promise<OrderDetail> => {
  const [order] = await readOfficeOrders(sql, company.id, [document]);
  if (!order) throw notFound({ code: 'no_such_order', params: { document } });
  const lines = await sql
    .selectFrom('orderLines')
    .select(['line', 'productCode', 'productName', 'qty', 'unitPrice', 'listPrice', 'discountPct'])
    .select(['taxRate', 'netCents', 'taxCents'])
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
    credit: (await creditOfOrders(sql, company, today, [document])).get(document) ?? null,
    events: await orderEvents(sql, company.id, order),
    checkItems: ['waiting', 'held'].includes(order.state) ? await checkItemsOf(sql, company, document) : [],
  };
};
