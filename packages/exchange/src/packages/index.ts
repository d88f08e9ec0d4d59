import { businessCentral } from './businessCentral';
import { erpNext } from './erpNext';
import { odoo } from './odoo';
import { quickBooksDesktop } from './quickBooksDesktop';
import { quickBooksOnline } from './quickBooksOnline';
import { sage50Uk } from './sage50Uk';
import { sage50Us } from './sage50Us';
import { siigo } from './siigo';
import { tally } from './tally';
import type { AccountingPackage } from './types';
import { xero } from './xero';

export type * from './types';

export const PACKAGES: AccountingPackage[] = [
  businessCentral,
  erpNext,
  odoo,
  quickBooksDesktop,
  quickBooksOnline,
  sage50Uk,
  sage50Us,
  siigo,
  tally,
  xero,
];
