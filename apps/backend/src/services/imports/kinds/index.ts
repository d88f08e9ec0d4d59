import type { ImportKind } from '@sfr/contract';

import { planPortfolio } from '../portfolio/planPortfolio';
import type { Planner } from '../types';

import { planAccountingCodes } from './planAccountingCodes';
import { planAllowed } from './planAllowed';
import { planCustomers } from './planCustomers';
import { planHistory } from './planHistory';
import { planPrices } from './planPrices';
import { planProducts } from './planProducts';
import { planReasons } from './planReasons';
import { planRoutes } from './planRoutes';
import { planSellers } from './planSellers';
import { planStock } from './planStock';

export const PLANNERS: { [Kind in ImportKind]: Planner<Kind> } = {
  customers: planCustomers,
  products: planProducts,
  prices: planPrices,
  stock: planStock,
  allowed: planAllowed,
  routes: planRoutes,
  reasons: planReasons,
  portfolio: planPortfolio,
  history: planHistory,
  sellers: planSellers,
  accounting_codes: planAccountingCodes,
};
