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
] as const;

export type CustomerField = (typeof CUSTOMER_EDITABLE_FIELDS)[number];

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
  lat: number | null;
  lng: number | null;
  syncState: 'synced' | 'new' | 'edited';
  updatedAt: Instant;
}

export type CustomerDetails = Pick<Customer, CustomerField>;
