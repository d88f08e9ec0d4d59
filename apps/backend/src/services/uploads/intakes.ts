import type { UploadName } from '@sfr/contract';

import { acceptCustomers } from './acceptCustomers';
import { acceptOrders } from './acceptOrders';
import { acceptVisits } from './acceptVisits';
import type { Accept } from './defineIntake';

/** Each has its route by being here. */
export const INTAKES: { [Name in UploadName]: Accept<Name> } = {
  customers: acceptCustomers,
  orders: acceptOrders,
  visits: acceptVisits,
};
