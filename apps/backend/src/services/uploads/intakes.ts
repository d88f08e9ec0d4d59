import type { UploadName } from '@sfr/contract';

import { acceptCustomers } from './acceptCustomers';
import { acceptDisputes } from './acceptDisputes';
import { acceptOrders } from './acceptOrders';
import { acceptPayments } from './acceptPayments';
import { acceptPromises } from './acceptPromises';
import { acceptVisits } from './acceptVisits';
import type { Accept } from './defineIntake';

/** Each has its route by being here. */
export const INTAKES: { [Name in UploadName]: Accept<Name> } = {
  customers: acceptCustomers,
  orders: acceptOrders,
  visits: acceptVisits,
  payments: acceptPayments,
  promises: acceptPromises,
  disputes: acceptDisputes,
};
