import type { CliCommand } from '../createCli';

import { companyCommands } from './company';
import { exportCommands } from './export';
import { orderCommands } from './order';

export const COMMANDS: CliCommand[] = [companyCommands, exportCommands, orderCommands];
