import type { ImportKind, MasterRecord } from '@sfr/contract';

import { exportBatch } from '../../../../apps/backend/src/services/batches/exportBatch';
import { markDelivered } from '../../../../apps/backend/src/services/batches/markDelivered';
import { voidBatch } from '../../../../apps/backend/src/services/batches/voidBatch';
import { changeCompany } from '../../../../apps/backend/src/services/companies';
import { importRows } from '../../../../apps/backend/src/services/imports';
import { actOnOrders } from '../../../../apps/backend/src/services/orders/actOnOrders';
import { endSellerSignIns } from '../../../../apps/backend/src/services/sellers';

import { note, pickWeighted } from './happenings';
import { exportPayments, importBooks } from './payments';
import { officeDecidesEdit, officeEditsAddress } from './sharedEdits';
import type { Company, History } from './types';

export const PRODUCT_IDS = ['P1', 'P2', 'P3'];
export const CUSTOMER_IDS = ['C1', 'C2', 'C3', 'C4'];

const BY = 'simulation';
const FIRST_STOCK = 8;

export const nameIn = (edition: number) => `Edition ${edition}`;
export const priceIn = (edition: number) => 5 + edition;

export const openCompany = async ({ world, random }: History, id: string): Promise<Company> => {
  const company = await world.addCompany(id, { blockOutOfStock: random.chance(50), trackingEnabled: true });
  const name = nameIn(0);
  const stop = { sellerCode: 'S1', slot: '3', routeName: 'Wednesday' } as const;
  await world.seed(
    {
      customers: CUSTOMER_IDS.map((code) => ({ code, name })),
      products: PRODUCT_IDS.map((code) => ({ code, name, price: priceIn(0), stock: FIRST_STOCK })),
      routeStops: ['C1', 'C3'].map((customerId, index) => ({ ...stop, customerId, sequence: index + 1 })),
    },
    company,
  );
  const importedStock = new Map(PRODUCT_IDS.map((code) => [code, { stock: FIRST_STOCK, seenBatch: 0 }]));
  return { ...company, edition: 0, importedStock, lastBatch: 0, addresses: { written: new Set(), seen: new Set() } };
};

export const storedOrders = ({ world }: History, company: Company) =>
  world.backend.db.read((sql) =>
    sql.selectFrom('orders').selectAll().where('companyId', '=', company.id).orderBy('document').execute(),
  );

const load = ({ world }: History, company: Company, kind: ImportKind, rows: Partial<MasterRecord>[]) =>
  importRows(world.backend, company, kind, rows, { by: BY, source: BY, throughBatch: company.lastBatch, force: true });

export const importStock = async (history: History, company: Company, figures: [product: string, stock: number][]) => {
  await load(
    history,
    company,
    'stock',
    figures.map(([product, stock]) => ({ product, stock })),
  );
  for (const [product, stock] of figures) company.importedStock.set(product, { stock, seenBatch: company.lastBatch });
};

export const exportWaiting = async ({ world: { backend } }: History, company: Company) => {
  const { batch } = await exportBatch(backend, company, {
    by: BY,
    handOver: (made) => markDelivered(backend, made, BY),
  });
  company.lastBatch = batch?.number ?? company.lastBatch;
};

export const releaseHeld = async (history: History, company: Company) => {
  const documents = (await storedOrders(history, company))
    .filter(({ state }) => state === 'held')
    .map(({ document }) => document);
  if (documents.length > 0) await actOnOrders(history.world.backend, company, { action: 'release', documents }, BY);
};

export const importPrices = async (history: History, company: Company) => {
  company.edition += 1;
  const name = nameIn(company.edition);
  await load(
    history,
    company,
    'products',
    PRODUCT_IDS.map((code) => ({ code, name, price: priceIn(company.edition) })),
  );
  await load(
    history,
    company,
    'customers',
    CUSTOMER_IDS.map((code) => ({ code, name })),
  );
};

const ACTIONS = {
  export: exportWaiting,

  'edit an address': officeEditsAddress,

  'look at waiting edits': officeDecidesEdit,

  'import stock': (history, company) =>
    importStock(history, company, [[history.random.pick(PRODUCT_IDS), history.random.between(0, 9)]]),

  'import prices': importPrices,

  'import portfolio': importBooks,

  'export payments': exportPayments,

  'change the tax rate': async ({ world, random }, company) => {
    Object.assign(company, await changeCompany(world.backend, company, { taxRate: random.pick([0.1, 0.19, 0.21]) }));
  },

  'cancel an order': async (history, company) => {
    const order = (await storedOrders(history, company)).find(({ state }) => state === 'waiting');
    if (!order) return;
    await actOnOrders(
      history.world.backend,
      company,
      { action: 'cancel', documents: [order.document], reason: BY },
      BY,
    );
    history.orders.get(order.id)!.wasCancelled = true;
  },

  'void a batch': async (history, company) => {
    const batch = (await storedOrders(history, company)).find((order) => order.batch !== null)?.batch;
    if (batch) await voidBatch(history.world.backend, company, batch, { reason: BY }, BY);
  },

  'end sign-ins': ({ world }, company) => endSellerSignIns(world.backend, company, 'S1', 'provider'),
} satisfies Record<string, (history: History, company: Company) => Promise<void>>;

export const officeActs = async (history: History) => {
  const company = history.companies[history.random.chance(75) ? 0 : 1]!;
  const action = pickWeighted<keyof typeof ACTIONS>(history.random, {
    export: 5,
    'edit an address': 2,
    'look at waiting edits': 2,
    'import stock': 3,
    'import prices': 4,
    'import portfolio': 4,
    'export payments': 2,
    'change the tax rate': 1,
    'cancel an order': 1,
    'void a batch': 1,
    'end sign-ins': 1,
  });
  note(history, 'office', action, company.id);
  await ACTIONS[action](history, company);
};
