import type { Layout, OfficeCompany } from '@sfr/contract';
import { exampleOrders, previewLayout } from '@sfr/exchange';

import type { Backend } from '../../backend';
import { companyToday } from '../companies';
import { sampleOrders } from '../exportCheck/sampleOrders';
import { getProfile } from '../profile/profile';

import { withLayoutAdded } from './ownLayouts';

const ORDERS_SHOWN = 2;

/** The company's latest orders as a layout would write them once it is saved. */
export const tryLayout = (backend: Backend, company: OfficeCompany, layout: Layout) =>
  backend.db.read(async (sql) => {
    const saved = await getProfile(sql, company.id);
    const isSaved = saved.layouts.some(({ name }) => name === layout.name);
    const context = { company, profile: isSaved ? saved : withLayoutAdded(saved, layout) };

    const latest = await sampleOrders(sql, company, saved, ORDERS_SHOWN);
    const isExample = latest.length === 0;
    const orders = isExample ? exampleOrders(context, companyToday(backend, company)) : latest;
    return { isExample, ...previewLayout(layout, orders, context) };
  });
