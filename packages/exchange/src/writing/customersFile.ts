import type { Customer } from '@sfr/domain';

import { BYTE_ORDER_MARK, CSV_MEDIA_TYPE, type CsvCell, csvText } from './text/csv';

/** A customer that a seller created or edited, under the code and name that the batch's orders use. */
export interface ChangedCustomer extends Omit<Customer, 'id' | 'serverId' | 'syncState' | 'updatedAt'> {
  change: 'new' | 'edited';
  /** The names of the edited fields. */
  changed: readonly string[];
  sellerCode: string | null;
}

// Apart from the last two, these are the columns of the customers import.
const COLUMNS: Record<string, (customer: ChangedCustomer) => CsvCell> = {
  code: (customer) => customer.code,
  name: (customer) => customer.name,
  tax_id: (customer) => customer.taxId,
  contact: (customer) => customer.contact,
  phone: (customer) => customer.phone,
  address: (customer) => customer.address,
  area: (customer) => customer.area,
  price_list: (customer) => customer.priceListId,
  credit_limit: (customer) => customer.creditLimit,
  terms_days: (customer) => customer.termsDays,
  seller: (customer) => customer.sellerCode,
  lat: (customer) => customer.lat,
  lng: (customer) => customer.lng,
  change: (customer) => customer.change,
  changed_fields: (customer) => customer.changed.join(' '),
};

const SHOP_COLUMNS: typeof COLUMNS = {
  shop_name: (customer) => customer.shopName ?? '',
  email: (customer) => customer.email ?? '',
};

/** The file that goes out with a batch in any format, so that accounting has its customers first. */
export const customersFile = (customers: readonly ChangedCustomer[], baseName: string) => {
  const hasShopDetails = customers.some(
    ({ shopName, email, changed }) => shopName || email || changed.includes('shopName') || changed.includes('email'),
  );
  const columns = hasShopDetails ? { ...COLUMNS, ...SHOP_COLUMNS } : COLUMNS;
  const rows = customers.map((customer) => Object.values(columns).map((cellOf) => cellOf(customer)));
  return {
    name: `${baseName}-customers.csv`,
    mediaType: CSV_MEDIA_TYPE,
    bytes: Buffer.from(BYTE_ORDER_MARK + csvText([Object.keys(columns), ...rows])),
  };
};
