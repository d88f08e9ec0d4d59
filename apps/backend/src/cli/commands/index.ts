import type { CliCommand } from '../createCli';

import { companyCommands } from './company';

export const COMMANDS: CliCommand[] = [companyCommands];
