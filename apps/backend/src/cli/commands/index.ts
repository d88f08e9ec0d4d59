import type { CliCommand } from '../createCli';

import { companyCommands } from './company';
import { importCommands } from './import';
import { sellerCommands } from './seller';
import { serveCommand } from './serve';
import { userCommands } from './user';
import { exportCommands } from './export';
import { orderCommands } from './order';
import { reportCommand } from './report';

export const COMMANDS: CliCommand[] = [
  serveCommand,
  companyCommands,
  sellerCommands,
  userCommands,
  importCommands,
  exportCommands,
  orderCommands,
  reportCommand,
];
