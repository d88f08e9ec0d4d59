import { type Message } from '@sfr/messages';

import { groupBy } from '../collections';
import { isSameValue } from '../edits';
import { LIMITS } from '../limits';
import { foldText } from '../text';

import { type Customer, CUSTOMER_EDITABLE_FIELDS, type CustomerDetails, type CustomerField } from './types';

const TEXT_LIMITS = {
  taxId: LIMITS.codeLength,
  name: LIMITS.nameLength,
  contact: LIMITS.nameLength,
  phone: LIMITS.codeLength,
  address: LIMITS.addressLength,
  area: LIMITS.nameLength,
  shopName: LIMITS.nameLength,
  email: LIMITS.nameLength,
} as const;

export const BLANK_CUSTOMER: CustomerDetails = {
  taxId: '',
  name: '',
  contact: '',
  phone: '',
  address: '',
  area: '',
  priceListId: null,
  lat: null,
  lng: null,
  shopName: '',
  email: '',
};

export const pickDetails = (
  customer: Partial<CustomerDetails>,
  fields: readonly CustomerField[],
): Partial<CustomerDetails> =>
  Object.fromEntries(fields.map((field) => [field, customer[field] ?? BLANK_CUSTOMER[field]]));

/** Only the fields that a seller may set, whatever else the record holds. */
export const detailsOf = (customer: Partial<CustomerDetails>) =>
  pickDetails(customer, CUSTOMER_EDITABLE_FIELDS) as CustomerDetails;

export const nameOfField = (field: CustomerField): Message => ({ code: 'customer_field', params: { field } });

export type CustomerProblems = Partial<Record<CustomerField, Message>>;

/** What is wrong with each field, for the form and for the backend alike. Empty when all is well. */
export const customerProblems = (details: CustomerDetails): CustomerProblems => {
  const problems: CustomerProblems = {};
  if (!/^([^\s@]+@[^\s@]+)?$/.test(details.email.trim())) problems.email = { code: 'field_not_email' };
  for (const [field, most] of Object.entries(TEXT_LIMITS) as [keyof typeof TEXT_LIMITS, number][]) {
    if (details[field].length > most) problems[field] = { code: 'field_too_long', params: { most } };
  }
  if (details.name.trim() === '') problems.name = { code: 'enter_business_name' };
  if (Math.abs(details.lat ?? 0) > 90) problems.lat = { code: 'bad_latitude' };
  if (Math.abs(details.lng ?? 0) > 180) problems.lng = { code: 'bad_longitude' };
  return problems;
};

/** The problems of a new customer, or of the fields changed since `start`: nobody must fix what the office imported. */
export const problemsInEdit = (details: CustomerDetails, start?: Partial<CustomerDetails>): CustomerProblems =>
  Object.fromEntries(
    Object.entries(customerProblems(details)).filter(
      ([field]) => !start || !isSameValue(start[field as CustomerField], details[field as CustomerField]),
    ),
  );

const POSITION: readonly CustomerField[] = ['lat', 'lng'];

/** A position is one value: half of one person's beside half of another's would be nowhere. */
export const withWholePosition = (fields: readonly CustomerField[]): CustomerField[] =>
  CUSTOMER_EDITABLE_FIELDS.filter(
    (field) => fields.includes(field) || (POSITION.includes(field) && POSITION.some((half) => fields.includes(half))),
  );

/** The fields as the office decides on them: each alone, but for a position's two. */
export const groupFields = (fields: readonly CustomerField[]): CustomerField[][] => [
  ...groupBy(fields, (field) => (POSITION.includes(field) ? POSITION : field)).values(),
];

/** Tax IDs are typed with and without their dots, dashes and spaces. */
export const taxIdKey = (taxId: string): string => foldText(taxId).replace(/[\s./-]/g, '');

/** What sellers call the customer. */
export const shopNameOf = ({ shopName, name }: Pick<Customer, 'shopName' | 'name'>): string => shopName || name;
