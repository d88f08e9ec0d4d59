import { Command, CommanderError } from 'commander';

import backendPackage from '../../package.json';

import { COMMANDS } from './commands';
import { createCli, EXIT_CODES, type Terminal } from './createCli';

/** A failed connection to a name with several addresses has no message of its own, only its causes'. */
const causeOf = (error: unknown): string =>
  error instanceof AggregateError ? error.errors.map(causeOf).join('; ') : (error as Error).message;

/** Runs `sfr` with the arguments after its name, and gives the exit code. */
export const runCli = async (args: string[], terminal: Terminal): Promise<number> => {
  const cli = createCli(terminal);
  const program = new Command('sfr')
    .description('Sales Force Route: the backend, and the office from a terminal')
    .version(backendPackage.version)
    .exitOverride()
    .configureOutput({ writeOut: terminal.writeOut, writeErr: terminal.writeError });
  for (const addCommand of COMMANDS) addCommand(program, cli);

  try {
    await program.parseAsync(args, { from: 'user' });
    return cli.exitCode;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    cli.warn(`error: ${causeOf(error)}`);
    return EXIT_CODES.refused;
  }
};
