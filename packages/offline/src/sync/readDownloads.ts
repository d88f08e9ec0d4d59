import type { Downloaded, HeldLists } from '@sfr/client';
import type { MasterAnswer, MasterSections } from '@sfr/contract/seller';
import type { Route, Visit } from '@sfr/domain';

import { EMPTY_SECTIONS } from '../cached/sections';
import type { PortfolioStamp, SectionName, Sections } from '../cached/types';
import { selectCustomerChanges } from '../customers/selectors';
import type { SellerState } from '../state';
import type { SectionVersions } from '../storage/createCacheStorage';

// Turns the server's answers into the sections that the phone keeps.

const SECTION_NAMES = Object.keys(EMPTY_SECTIONS) as SectionName[];

/** The section in which a download's lists are kept, by their names on the wire. */
export type Shelving = Partial<Record<string, SectionName>>;

export const shelvingFor = (schema: { shape: object }): Shelving =>
  Object.fromEntries(SECTION_NAMES.filter((name) => name in schema.shape).map((name) => [name, name]));

export const HISTORY_SHELVING: Shelving = { history: 'history', visits: 'pastVisits' };

const shelves = (shelving: Shelving) => Object.entries(shelving) as [list: string, section: SectionName][];

export const heldLists = (shelving: Shelving, sections: Sections, versions: SectionVersions): HeldLists =>
  Object.fromEntries(
    shelves(shelving).flatMap(([list, section]) => {
      const version = versions[section];
      return version === undefined ? [] : [[list, { version, rows: sections[section] }]];
    }),
  );

/** The sections that replace the phone's, and their versions. A list that a server does not have is an empty one. */
export const changedSections = (shelving: Shelving, answer: Downloaded<object>, held: Sections) => {
  const lists = answer as Partial<Record<string, unknown>>;
  const changed = shelves(shelving).filter(([list, section]) => lists[list] !== held[section]);
  const byName = <Value>(valueOf: (list: string) => Value) =>
    Object.fromEntries(changed.map(([list, section]) => [section, valueOf(list)]));
  return {
    sections: byName((list) => lists[list] ?? []) as Partial<Sections>,
    versions: byName((list) => answer.versions[list]) as SectionVersions,
  };
};

const datedVisits = (visits: MasterSections['visits'], routes: readonly Route[]): Visit[] => {
  const routeDates = new Map<string | null, string>(routes.map((route) => [route.id, route.date]));
  return visits.flatMap((visit) => {
    const date = visit.date ?? routeDates.get(visit.routeId);
    return date === undefined ? [] : [{ ...visit, date }];
  });
};

/** Fills in what a server with only the spec's fields leaves out. */
export const completed = (given: Partial<Sections>, held: Sections): Partial<Sections> => {
  const sections = { ...given };
  if (given.visits) sections.visits = datedVisits(given.visits, given.routes ?? held.routes);
  if (given.pastVisits) sections.pastVisits = datedVisits(given.pastVisits, held.routes);
  if (sections.customers?.some((customer) => customer.serverId === null)) {
    sections.customers = sections.customers.map((customer) => ({
      ...customer,
      serverId: customer.serverId ?? customer.id,
    }));
  }
  if (sections.prices && sections.priceLists?.length === 0) {
    sections.priceLists = [...new Set(sections.prices.map((price) => price.priceListId))].map((id) => ({
      id,
      name: id,
    }));
  }
  return sections;
};

/** Null says that nothing was imported. A server that does not date its portfolio leaves the field out. */
export const portfolioDateOf = ({ portfolioAsOf }: Pick<MasterAnswer, 'portfolioAsOf'>) =>
  ({ loaded: portfolioAsOf !== null, asOf: portfolioAsOf ?? null }) satisfies Partial<PortfolioStamp>;

const namesCustomer = (row: unknown): row is { customerId: string } =>
  typeof row === 'object' && row !== null && 'customerId' in row;

/** A customer created here keeps its id for good, so that no order or visit has to be rewritten when it is uploaded. */
export const withPhoneIds = (sections: Partial<Sections>, state: SellerState): Partial<Sections> => {
  const renamed = [...selectCustomerChanges(state).values()].filter(
    ({ id, customer, hasServerAlias }) => hasServerAlias && customer.serverId !== id,
  );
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
