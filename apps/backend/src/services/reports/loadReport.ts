import {
  casesIn,
  compareKeys,
  foldText,
  groupBy,
  groupColumns,
  nameOfOrder,
  type ReportColumnOf,
  reportTableOf,
} from '@sfr/domain';
import { groupingWords, loadWords, reportWords, type Translator } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { invalid } from '../../errors';
import { getBatchRow } from '../batches/batchRows';

import type { ReportDefinition, ReportResult } from './definition';

interface Load {
  key: string;
  label: string;
  /** In units, those in its cases included. */
  qty: number;
  caseQty: number | null;
  cases: number;
  units: number;
}

interface Asked {
  sql: Sql;
  companyId: string;
  batch: number;
  t: Translator;
}

const byLabel = (a: { label: string }, b: { label: string }) => compareKeys(foldText(a.label), foldText(b.label));

const totalsOf = (loads: readonly Pick<Load, 'qty' | 'cases' | 'units'>[]) => {
  const added = (figure: 'qty' | 'cases' | 'units') => loads.reduce((sum, load) => sum + load[figure], 0);
  return { qty: added('qty'), cases: added('cases'), units: added('units') };
};

/** An order that was voided out of the batch is loaded with the batch that takes it next. */
const ordersIn = ({ sql, companyId, batch }: Asked) =>
  sql
    .selectFrom('orders')
    .where('orders.companyId', '=', companyId)
    .where(
      'orders.document',
      'in',
      sql
        .selectFrom('batchOrders')
        .select('document')
        .where((eb) => eb.and({ companyId, batch, voiding: null })),
    );

/** Cases are those of the catalogue today, since that is what stands in the warehouse. */
const selectLoads = (asked: Asked) =>
  ordersIn(asked)
    .innerJoin('orderLines as lines', (join) =>
      join.onRef('lines.companyId', '=', 'orders.companyId').onRef('lines.document', '=', 'orders.document'),
    )
    .leftJoin('products', (join) =>
      join.onRef('products.companyId', '=', 'lines.companyId').onRef('products.code', '=', 'lines.productCode'),
    )
    .select(({ fn }) => [
      'lines.productCode as key',
      fn.coalesce('products.name', fn.max('lines.productName')).as('label'),
      fn.sum<number>('lines.qty').as('qty'),
      'products.caseQty',
    ])
    .groupBy(['lines.productCode', 'products.name', 'products.caseQty']);

const toLoad = ({ key, label, qty, caseQty }: Omit<Load, 'cases' | 'units'>): Load => ({
  key,
  label,
  qty,
  caseQty,
  ...casesIn(qty, caseQty),
});

const loadColumns = (loads: readonly Load[], t: Translator): ReportColumnOf<Load>[] => {
  const totals = totalsOf(loads);
  const inCases: ReportColumnOf<Load>[] = [
    { heading: t(loadWords.caseQty), kind: 'count', value: (load) => load.caseQty },
    { heading: t(loadWords.cases), kind: 'count', value: (load) => load.cases || null, total: totals.cases },
    { heading: t(loadWords.units), kind: 'count', value: (load) => load.units || null, total: totals.units },
  ];
  return [
    ...groupColumns('product', t),
    ...(loads.some(({ caseQty }) => caseQty) ? inCases : []),
    { heading: t(reportWords.quantity), kind: 'count', value: (load) => load.qty, total: totals.qty },
  ];
};

const loadByProduct = async (asked: Asked): Promise<ReportResult> => {
  const { batch, t } = asked;
  const rows = (await selectLoads(asked).execute()).map(toLoad).sort(byLabel);
  const heading = { title: t(loadWords.listOf, { batch }), subtitle: t(loadWords.products, { count: rows.length }) };
  return { rows, totals: totalsOf(rows), table: reportTableOf(t, { ...heading, columns: loadColumns(rows, t), rows }) };
};

const readShopOrders = (asked: Asked) =>
  ordersIn(asked)
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'orders.companyId').onRef('customers.id', '=', 'orders.customerId'),
    )
    .select(['customerId', 'code', 'name', 'shopName', 'address', 'area', 'phone'])
    .select(['document', 'exportedName', 'deliveryDate', 'poNumber', 'note'])
    .orderBy('document')
    .execute();

type ShopOrder = Awaited<ReturnType<typeof readShopOrders>>[number];

const describeOrder = (order: ShopOrder, t: Translator) =>
  [
    t(loadWords.order, { name: nameOfOrder(order, '') }),
    order.deliveryDate && t(loadWords.deliverOn, { day: order.deliveryDate }),
    order.poNumber && t(loadWords.poNumber, { number: order.poNumber }),
    order.note,
  ]
    .filter(Boolean)
    .join(' · ');

const loadByCustomer = async (asked: Asked): Promise<ReportResult> => {
  const { batch, t } = asked;
  const loaded = await selectLoads(asked).select('orders.customerId').groupBy('orders.customerId').execute();
  const loadsOf = groupBy(loaded, (load) => load.customerId);
  const shops = [...groupBy(await readShopOrders(asked), (order) => order.customerId).values()]
    .flatMap((orders) =>
      orders.slice(0, 1).map(({ customerId, code, name, shopName, address, area, phone }) => ({
        key: code,
        label: name,
        about: [
          [shopName, address, area, phone].filter(Boolean).join(' · '),
          ...orders.map((order) => describeOrder(order, t)),
        ],
        products: (loadsOf.get(customerId) ?? []).map(toLoad).sort(byLabel),
      })),
    )
    .sort(byLabel);

  const lines = shops.flatMap((shop) =>
    shop.products.map((load) => ({ ...load, shop: `${shop.label} (${shop.key})` })),
  );
  const table = reportTableOf(t, {
    title: t(loadWords.sheetsOf, { batch }),
    subtitle: t(loadWords.shops, { count: shops.length }),
    columns: [
      { heading: t(groupingWords.customer), kind: 'text', value: (line) => line.shop },
      ...loadColumns(lines, t),
    ],
    rows: lines,
  });
  const sheets = shops.map(({ key, label, about, products }) =>
    reportTableOf(t, {
      title: t(loadWords.sheetOf, { name: label, code: key, batch }),
      subtitle: about.filter(Boolean).join('\n'),
      columns: loadColumns(products, t),
      rows: products,
    }),
  );
  const rows = shops.map(({ key, label, products }) => ({ key, label, ...totalsOf(products), products }));
  return { rows, totals: totalsOf(rows), table: { ...table, sheets } };
};

/** What the warehouse takes off its shelves for a batch, and what each shop is to get of it. */
export const loadReport: ReportDefinition<'product' | 'customer'> = {
  name: 'load',
  title: loadWords.title,
  description: loadWords.about,
  groupings: ['product', 'customer'],
  period: 'batch',

  run: (backend, company, { by, batch, t }) =>
    backend.db.read(async (sql) => {
      if (batch === undefined) throw invalid({ code: 'report_needs_batch' });
      const { kind, voided } = await getBatchRow(sql, company.id, batch);
      if (kind !== 'orders') throw invalid({ code: 'batch_has_no_goods', params: { batch } });
      if (voided) throw invalid({ code: 'batch_was_voided', params: { batch, kind } });
      return (by === 'product' ? loadByProduct : loadByCustomer)({ sql, companyId: company.id, batch, t });
    }),
};
