import type { OfficeCompany } from '@sfr/contract';

import type { Backend } from '../src/backend';
import { insertRows } from '../src/db/insertRows';
import type { Tables } from '../src/db/tables';
import { noteCatalogueChange } from '../src/services/companies';

type Given<Table extends keyof Tables> = Partial<Tables[Table]> & { code: string };

export interface Seed {
  /** A customer's id is its code, unless one is given. */
  customers?: Given<'customers'>[];
  /** `price` is for the default list; null leaves the product without one. */
  products?: (Given<'products'> & { price?: number | null })[];
  prices?: Omit<Tables['prices'], 'companyId'>[];
  allowedProducts?: Omit<Tables['allowedProducts'], 'companyId'>[];
  routeStops?: Partial<Tables['routeStops']>[];
  historyLines?: Omit<Tables['historyLines'], 'companyId'>[];
}

const BLANK_CUSTOMER = {
  taxId: '',
  contact: '',
  phone: '',
  address: '',
  area: '',
  priceListId: null,
  creditLimitCents: null,
  termsDays: 0,
  taxExempt: 0 as const,
  branch: '',
  shopName: '',
  email: '',
  status: 'active' as const,
  sellerCode: null,
  lat: null,
  lng: null,
  createdBy: null,
  unexportedFields: null,
  awaitsAccounting: 0,
} as const;

const BLANK_PRODUCT = {
  barcode: null,
  supplier: 'Supplier',
  packContent: 1,
  category: '',
  unit: 'unit',
  active: 1,
  stock: 1_000,
  stockSeenBatch: 0,
} as const;

/** Writes master data straight into the tables, with plain values for whatever a test does not care about. */
export const seed = (backend: Backend, company: OfficeCompany, given: Seed) =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const ofCompany = <Row>(rows: Row[] = []) => rows.map((row) => ({ companyId: company.id, ...row }));
    const updatedAt = backend.now().toISOString();

    const customers = ofCompany(given.customers).map((customer) => ({
      ...BLANK_CUSTOMER,
      id: customer.code,
      name: `Customer ${customer.code}`,
      updatedAt,
      writeNumber,
      ...customer,
    }));
    const products = ofCompany(given.products).map(({ price, ...product }) => ({
      ...BLANK_PRODUCT,
      name: `Product ${product.code}`,
      stockWriteNumber: writeNumber,
      ...product,
    }));
    const defaultPrices = (given.products ?? []).flatMap(({ code, price = 10 }) =>
      price === null ? [] : [{ productCode: code, priceListId: company.defaultPriceListId, price }],
    );

    await insertRows(sql, 'customers', customers);
    await insertRows(sql, 'products', products);
    await insertRows(sql, 'prices', ofCompany([...defaultPrices, ...(given.prices ?? [])]));
    await insertRows(sql, 'allowedProducts', ofCompany(given.allowedProducts));
    await insertRows(
      sql,
      'routeStops',
      ofCompany(
        given.routeStops?.map((stop) => ({ everyWeeks: 1, week: 1, isExtra: 0, ...stop }) as Tables['routeStops']),
      ),
    );
    await insertRows(sql, 'historyLines', ofCompany(given.historyLines));
    await noteCatalogueChange(sql, company.id);
  });
