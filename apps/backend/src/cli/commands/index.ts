import type { CliCommand } from '../createCli';

import { backupCommands } from './backup';
import { companyCommands } from './company';
import { demoCommand } from './demo';
import { exportCommands } from './export';
import { importCommands } from './import';
import { keyCommands } from './key';
import { orderCommands } from './order';
import { reportCommand } from './report';
import { routeCommands } from './route';
import { sellerCommands } from './seller';
import { serveCommand } from './serve';
import { userCommands } from './user';

export const COMMANDS: CliCommand[] = [
  demoCommand,
  serveCommand,
  companyCommands,
  sellerCommands,
  routeCommands,
  userCommands,
  keyCommands,
  importCommands,
  exportCommands,
  orderCommands,
  reportCommand,
  backupCommands,
];
