import type { RouterContext } from '@koa/router';
import type { OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';

/** A request of a seller whose access to the company has been checked. */
export interface SellerCall {
  backend: Backend;
  company: OfficeCompany;
  sellerCode: string;
  ctx: RouterContext;
}
