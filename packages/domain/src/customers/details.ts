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
} as const;

export type CustomerProblems = Partial<Record<CustomerField, string>>;

/** What is wrong with each field, for the form and for the backend alike. Empty when all is well. */
export const customerProblems = (details: CustomerDetails): CustomerProblems => {
  const problems: CustomerProblems = {};
  for (const field of Object.keys(TEXT_LIMITS) as (keyof typeof TEXT_LIMITS)[]) {
    if (details[field].length > TEXT_LIMITS[field]) problems[field] = `Use at most ${TEXT_LIMITS[field]} characters`;
  }
  if (details.name.trim() === '') problems.name = 'Enter the business name';
  if (Math.abs(details.lat ?? 0) > 90) problems.lat = 'Latitude runs from -90 to 90';
  if (Math.abs(details.lng ?? 0) > 180) problems.lng = 'Longitude runs from -180 to 180';
  return problems;
};

export const changedFields = (before: CustomerDetails, after: CustomerDetails): CustomerField[] =>
  CUSTOMER_EDITABLE_FIELDS.filter((field) => before[field] !== after[field]);

/** Tax IDs are typed with and without their dots, dashes and spaces. */
export const taxIdKey = (taxId: string): string => foldText(taxId).replace(/[\s./-]/g, '');

/** What sellers call the customer. */
export const shopNameOf = ({ shopName, name }: Pick<Customer, 'shopName' | 'name'>): string => shopName || name;
