import { ApiError } from '@sfr/client';
import { type HistoryAnswer, MASTER_SECTIONS, type MasterAnswer, type MasterSections } from '@sfr/contract';
import type { Route, Visit } from '@sfr/domain';

import type { PortfolioStamp, Sections } from '../cached/types';
import { selectCustomerChanges } from '../customers/selectors';
import type { SellerState } from '../state';

// Turns the server's answers into the sections that the phone keeps.

const REQUIRED_SECTIONS: readonly string[] = ['customers', 'products', 'prices'];

/** The sections that replace the phone's. One that is left out must be one that the phone said it holds. */
const changedSections = (answer: MasterAnswer, known: MasterAnswer['versions']): Partial<MasterSections> => {
  const entries = MASTER_SECTIONS.flatMap((name): [string, unknown[]][] => {
    const rows = answer[name];
    if (rows) return [[name, rows]];
    // New products carry their own stock.
    if (name === 'stock' && answer.products) return [[name, []]];
    if (known[name] !== undefined && known[name] === answer.versions[name]) return [];
    if (REQUIRED_SECTIONS.includes(name)) throw new ApiError('unreadable_answer');
    return [[name, []]];
  });
  return Object.fromEntries(entries);
};

const datedVisits = (visits: MasterSections['visits'], routes: readonly Route[]): Visit[] => {
  const routeDates = new Map<string | null, string>(routes.map((route) => [route.id, route.date]));
  return visits.flatMap((visit) => {
    const date = visit.date ?? routeDates.get(visit.routeId);
    return date === undefined ? [] : [{ ...visit, date }];
  });
};

export const masterSectionsOf = (answer: MasterAnswer, known: MasterAnswer['versions'], held: Sections) => {
  const { visits, ...others } = changedSections(answer, known);
  const { collected, payments, promises, disputes } = answer;
  const sections: Partial<Sections> = { ...others, collected, payments, promises, disputes };
  if (visits) {
    const { followUps = [], tasks = [], pastPlans = [] } = answer;
    Object.assign(sections, { followUps, tasks, pastPlans });
    sections.visits = datedVisits(visits, sections.routes ?? held.routes);
  }
  if (sections.reasons) sections.competitors = answer.competitors ?? [];
  if (sections.customers?.some((customer) => customer.serverId === null)) {
    sections.customers = sections.customers.map((customer) => ({
      ...customer,
      serverId: customer.serverId ?? customer.id,
    }));
  }
  if (sections.prices) sections.priceBreaks = answer.priceBreaks ?? [];
  // The spec's server names its price lists only in its prices.
  if (sections.prices && sections.priceLists?.length === 0) {
    sections.priceLists = [...new Set(sections.prices.map((price) => price.priceListId))].map((id) => ({
      id,
      name: id,
    }));
  }
  return sections;
};

export const historySectionsOf = ({ history, visits }: HistoryAnswer, held: Sections): Partial<Sections> => ({
  history,
  pastVisits: datedVisits(visits, held.routes),
});

/** Null says that nothing was imported. A server that does not date its portfolio leaves the field out. */
export const portfolioDateOf = ({ portfolioAsOf }: Pick<MasterAnswer, 'portfolioAsOf'>) =>
  ({ loaded: portfolioAsOf !== null, asOf: portfolioAsOf ?? null }) satisfies Partial<PortfolioStamp>;

const namesCustomer = (row: unknown): row is { customerId: string } =>
  typeof row === 'object' && row !== null && 'customerId' in row;

/** A customer created here keeps its id for good, so that no order or visit has to be rewritten when it is uploaded. */
export const withPhoneIds = (sections: Partial<Sections>, state: SellerState): Partial<Sections> => {
  const renamed = [...selectCustomerChanges(state).values()].filter((change) => change.hasServerAlias);
  if (renamed.length === 0) return sections;
  const phoneIds = new Map(renamed.map(({ id, customer }) => [customer.serverId, id]));
  const phoneIdOf = (serverId: string) => phoneIds.get(serverId) ?? serverId;

  const translated = { ...sections };
  if (sections.customers) translated.customers = sections.customers.map((row) => ({ ...row, id: phoneIdOf(row.id) }));
  if (sections.pastPlans) {
    translated.pastPlans = sections.pastPlans.map((plan) => ({
      ...plan,
      customerIds: plan.customerIds.map(phoneIdOf),
    }));
  }
  for (const [name, rows] of Object.entries<unknown[]>(sections)) {
    if (!rows.every(namesCustomer)) continue;
    Object.assign(translated, { [name]: rows.map((row) => ({ ...row, customerId: phoneIdOf(row.customerId) })) });
  }
  return translated;
};

export const withRouteInvoices = (sections: Partial<Sections>, held: Sections): Partial<Sections> => {
  if (!sections.visits && !sections.invoices) return sections;
  const { visits, followUps, invoices } = { ...held, ...sections };
  const onRoutes = new Set([...visits, ...followUps].map((visit) => visit.customerId));
  return { ...sections, routeInvoices: invoices.filter((invoice) => onRoutes.has(invoice.customerId)) };
};
