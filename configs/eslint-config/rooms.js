import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/**
 * The backend's rooms, lowest first, with the tables that each owns. A room imports only those before it and writes only
 * its own tables. One that is not listed may do neither.
 */
const ROOMS = {
  companies: ['companies', 'reasons'],
  access: ['accounts', 'companyUsers', 'sessions', 'apiKeys', 'signInAttempts'],
  jobs: ['jobs'],
  catalogue: ['products', 'prices', 'priceBreaks', 'allowedProducts', 'unseenStock'],
  customers: ['customers', 'waitingEdits'],
  visits: ['routeStops', 'visits', 'sellerPlans', 'planChanges'],
  sellers: ['companySellers', 'phones'],
  payments: ['payments', 'allocations', 'promises', 'disputes'],
  receivables: ['portfolios', 'invoices', 'reductions'],
  credit: [],
  collections: ['handovers'],
  profile: ['exportProfiles', 'accountingNames'],
  exportCheck: [],
  orders: ['orders', 'orderLines', 'orderEvents', 'withdrawals'],
  exportSettings: [],
  batchFiles: ['batchFiles', 'batchChunks'],
  batches: ['batches', 'batchOrders', 'batchPayments', 'batchCustomers', 'batchHolders', 'batchVoids'],
  delivery: [],
  reconciliation: [],
  customerCodes: ['customerAliases'],
  cover: ['absences'],
  planner: [],
  downloads: ['rowPrints'],
  uploads: ['uploadAnswers', 'receivedEdits', 'pings'],
  imports: ['imports', 'importMappings', 'portfolioAccounts', 'historyLines'],
  reasons: ['competitors'],
  visitAnalysis: [],
  feeds: [],
  reports: [],
  home: [],
  maintenance: ['lastBackup'],
  demo: [],
};

const BACKEND = 'apps/backend/src';
const SERVICES = fileURLToPath(new URL(`../../${BACKEND}/services/`, import.meta.url));

/** The database's own plumbing, and the room that copies, restores and sweeps whole databases. */
const WRITE_ANY_TABLE = [`${BACKEND}/db/**`, `${BACKEND}/services/maintenance/**`];

const names = Object.keys(ROOMS);
const folders = readdirSync(SERVICES).filter((name) => !name.includes('.'));

const zones = folders.flatMap((room) => {
  const below = names.slice(0, Math.max(0, names.indexOf(room)));
  return folders
    .filter((other) => other !== room && !below.includes(other))
    .map((other) => ({
      target: SERVICES + room,
      from: SERVICES + other,
      message: `${other} does not stand before ${room} in ROOMS, in configs/eslint-config/rooms.js.`,
    }));
});

const writesOnly = (tables) => {
  const owned = `/^(${tables.join('|')})$/`;
  const selectors = [
    `CallExpression[callee.property.name=/^(insertInto|replaceInto|mergeInto|updateTable|deleteFrom)$/]:not([arguments.0.value=${owned}])`,
    `CallExpression[callee.name=/^insert(Untyped)?Rows$/]:not([arguments.1.value=${owned}])`,
  ];
  const message = 'Write this table from the room that owns it: see ROOMS, in configs/eslint-config/rooms.js.';
  return { 'no-restricted-syntax': ['error', ...selectors.map((selector) => ({ selector, message }))] };
};

export const roomRules = (tests) => [
  { files: [`${BACKEND}/services/**`], ignores: tests, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: [`${BACKEND}/**`], ignores: [...tests, ...WRITE_ANY_TABLE], rules: writesOnly([]) },
  ...Object.entries(ROOMS).map(([room, tables]) => ({
    files: [`${BACKEND}/services/${room}/**`],
    ignores: [...tests, ...WRITE_ANY_TABLE],
    rules: writesOnly(tables),
  })),
];
