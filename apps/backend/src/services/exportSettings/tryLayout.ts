import type { Layout, OfficeCompany } from '@sfr/contract';
import { exampleOrders, previewLayout, examplePayments } from '@sfr/exchange';

import type { Backend } from '../../backend';
import { companyToday } from '../companies';
import { sampleOrders } from '../exportCheck/sampleOrders';
import { getProfile } from '../profile/profile';

const ORDERS_SHOWN = 2;

/** The company's latest orders as a layout would write them once it is saved. */
export const tryLayout = (backend: Backend, company: OfficeCompany, layout: Layout) =>
  backend.db.read(async (sql) => {
    const saved = await getProfile(sql, company.id);
    const layouts = [layout, ...saved.layouts.filter(({ name }) => name !== layout.name)];
    const context = { company, profile: { ...saved, layouts } };
    const today = companyToday(backend, company);
    if (layout.kind === 'payments') {
      return { isExample: true, ...previewLayout('payments', layout, examplePayments(context, today), context) };
    }

    const latest = await sampleOrders(sql, company, saved, ORDERS_SHOWN);
    const isExample = latest.length === 0;
    return {
      isExample,
      ...previewLayout('orders', layout, isExample ? exampleOrders(context, today) : latest, context),
    };
  });
