import { type Command, InvalidArgumentError } from 'commander';

import { startServer, untilStopped } from '../../startServer';
import type { CliCommand } from '../createCli';
import { wholeNumberArgument } from '../options';

const DEFAULT_PORT = 4600;
const LAST_PORT = 65_535;

export interface AddressOptions {
  port: number;
  host: string;
}

const portArgument = (text: string): number => {
  const port = wholeNumberArgument(text);
  if (port > LAST_PORT) throw new InvalidArgumentError(`A port runs from 0 to ${LAST_PORT}.`);
  return port;
};

export const withAddress = (command: Command): Command =>
  command
    .option('--port <number>', 'the port; 0 takes a free one', portArgument, DEFAULT_PORT)
    .option('--host <address>', 'the address to listen on', '127.0.0.1');

export const serveCommand: CliCommand = (program, cli) => {
  withAddress(
    program.command('serve').description('serve the API, the desk and the web build of the phone app'),
  ).action((address: AddressOptions) =>
    cli.withBackend(async (backend) => {
      const server = await startServer(backend, { ...address, settings: cli.settings() });
      const stopped = untilStopped(server);
      cli.print({}, null, `Serving at ${server.url}\nThe desk is at ${server.url}/desk/`);
      await stopped;
    }, cli.settings().lockPatienceMs),
  );
};
