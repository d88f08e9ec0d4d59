import { existsSync } from 'node:fs';
import path from 'node:path';

import { countOf } from '@sfr/domain';

import { invalid, notFound } from '../../errors';
import { backUp, moveToPostgres, restore, type Restored } from '../../services/maintenance';
import { databaseLocationOf, sqliteIn } from '../../settings';
import type { CliCommand, JsonOption } from '../createCli';
import { withJson } from '../options';

const describeRestored = ({ rows, heldOrders, replacedData }: Restored) =>
  [
    `Restored ${countOf(rows, 'row')}. Everyone must sign in again, and phones will upload again what they hold.`,
    `Held for the accountant, as they may have been exported since the backup: ${countOf(heldOrders, 'order')}.`,
    ...(replacedData === null ? [] : [`The data that it replaced is kept in ${replacedData}`]),
  ].join('\n');

export const backupCommands: CliCommand = (program, cli) => {
  withJson(program.command('backup <file>').description('write all data to one file; safe while serving')).action(
    async (file: string, options: JsonOption) => {
      // A scheduled job with the wrong SFR_DATA would otherwise back up a new, empty database night after night.
      const location = databaseLocationOf(cli.settings());
      if ('file' in location && !existsSync(location.file)) throw notFound(`There is no data at ${location.file}`);

      const backup = await cli.withBackend(({ db }) => backUp(db, path.resolve(file)));
      cli.print(options, backup, `Wrote ${countOf(backup.rows, 'row')} to ${backup.file}`);
    },
  );

  withJson(
    program.command('restore <file>').description("replace all data with a backup's; stop the server first"),
  ).action(async (file: string, options: JsonOption) => {
    const settings = cli.settings();
    const target = { location: databaseLocationOf(settings), dataFolder: settings.dataFolder, now: cli.now };
    const restored = await restore(path.resolve(file), target);
    cli.print(options, restored, describeRestored(restored));
  });

  withJson(
    program.command('move-to-postgres').description('copy the SQLite data in SFR_DATA to the database in DATABASE_URL'),
  ).action(async (options: JsonOption) => {
    const { databaseUrl, dataFolder } = cli.settings();
    if (databaseUrl === undefined) throw invalid('Set DATABASE_URL to the empty PostgreSQL database');
    const moved = await cli.withBackend(({ db }) => moveToPostgres(sqliteIn(dataFolder).file, db));
    cli.print(options, moved, `Moved ${countOf(moved.rows, 'row')}. Start the server with DATABASE_URL set.`);
  });
};
