import type { ImportKind, OfficeCompany } from '@sfr/contract';
import { filesOf, type SampleCompany } from '@sfr/sample';

import type { Backend } from '../src/backend';
import { importFile } from '../src/services/imports';

type SampleKind = ImportKind & keyof ReturnType<typeof filesOf>;

const MASTER_DATA: SampleKind[] = ['products', 'prices', 'customers', 'routes', 'history', 'portfolio'];

/** Imports a sample's files, and returns the sample with the ids that its customers were given. */
export const loadSample = async (
  backend: Backend,
  company: OfficeCompany,
  sample: SampleCompany,
  kinds = MASTER_DATA,
) => {
  const files = filesOf(sample);
  for (const kind of kinds) {
    await importFile(backend, company, kind, Buffer.from(files[kind]), { by: 'test', source: kind, force: true });
  }
  const stored = await backend.db.read((sql) =>
    sql.selectFrom('customers').select(['code', 'id']).where('companyId', '=', company.id).execute(),
  );
  const ids = new Map(stored.map(({ code, id }) => [code, id]));
  const storedIds = new Map(sample.customers.map(({ id, code }) => [id, ids.get(code)]));
  const storedId = (id: string) => storedIds.get(id) ?? id;
  const repointed = <Row extends { customerId: string }>(rows: Row[]) =>
    rows.map((row) => ({ ...row, customerId: storedId(row.customerId) }));

  return {
    ...sample,
    customers: sample.customers.map((customer) => ({ ...customer, id: storedId(customer.id) })),
    stops: repointed(sample.stops),
    invoices: repointed(sample.invoices),
    pastOrders: repointed(sample.pastOrders),
  };
};
