import type { Instant } from '../days';
import type { Amount } from '../money';

/** What a seller may set on a customer. The credit limit is not among them. */
export const CUSTOMER_EDITABLE_FIELDS = [
  'taxId',
  'name',
  'contact',
  'phone',
  'address',
  'area',
  'priceListId',
  'lat',
  'lng',
  'shopName',
  'email',
] as const;

export type CustomerField = (typeof CUSTOMER_EDITABLE_FIELDS)[number];

/** A blocked customer is visited, but its orders are held. An inactive one is off routes and lists; its debts show. */
export const CUSTOMER_STATUSES = ['active', 'blocked', 'inactive'] as const;

export type CustomerStatus = (typeof CUSTOMER_STATUSES)[number];

export interface Customer {
  id: string;
  serverId: string | null;
  /** Its name in accounting; empty until the backend has it. */
  code: string;
  taxId: string;
  name: string;
  contact: string;
  phone: string;
  address: string;
  area: string;
  priceListId: string | null;
  /** Null is no limit; 0 is no credit. */
  creditLimit: Amount | null;
  termsDays: number;
  /** Pays no tax on any line. */
  taxExempt?: boolean;
  /** The name over the door, where that is not the one on invoices. */
  shopName?: string;
  email?: string;
  /** Active when a server names none. */
  status?: CustomerStatus;
  lat: number | null;
  lng: number | null;
  syncState: 'synced' | 'new' | 'edited';
  updatedAt: Instant;
}

export type CustomerDetails = Required<Pick<Customer, CustomerField>>;
