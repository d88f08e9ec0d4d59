import { existsSync } from 'node:fs';
import path from 'node:path';

import { plainText } from '@sfr/messages';

import { invalid, notFound } from '../../errors';
import { backUp, moveToPostgres, recordBackup, restore, type Restored, type WayIn } from '../../services/maintenance';
import { databaseLocationOf, sqliteIn } from '../../settings';
import type { CliCommand, JsonOption } from '../createCli';
import { withJson } from '../options';

const rowsOf = (count: number) => `${count} ${count === 1 ? 'row' : 'rows'}`;

const listed = (heading: string, ways: WayIn[]) =>
  ways.length === 0 ? [] : [heading, ...ways.map(({ company, kind, name }) => `  ${company}  ${kind}  ${name}`)];

const describeRestored = ({ rows, heldOrders, replacedData, stillEnded, review }: Restored) =>
  [
    `Restored ${rowsOf(rows)}. Everyone must sign in again, and phones will upload again what they hold.`,
    `Held for the accountant, as they may have been exported since the backup: ${heldOrders} ${heldOrders === 1 ? 'order' : 'orders'}.`,
    ...listed('Their access had ended since the backup, and stays ended:', stillEnded),
    ...listed(
      'Review these: their access may have ended since the backup. The keys are off until `sfr key enable`.',
      review,
    ),
    ...(replacedData === null ? [] : [`The data that it replaced is kept in ${replacedData}`]),
  ].join('\n');

export const backupCommands: CliCommand = (program, cli) => {
  withJson(program.command('backup <file>').description('write all data to one file; safe while serving')).action(
    async (file: string, options: JsonOption) => {
      // A scheduled job with the wrong SFR_DATA would otherwise back up a new, empty database night after night.
      const location = databaseLocationOf(cli.settings());
      if ('file' in location && !existsSync(location.file))
        throw notFound(plainText(`There is no data at ${location.file}`));

      const backup = await cli.withBackend(async (backend) => {
        const made = await backUp(backend.db, path.resolve(file));
        await recordBackup(backend).catch((error: Error) =>
          cli.warn(`Home will not show this backup: ${error.message}`),
        );
        return made;
      });
      cli.print(options, backup, `Wrote ${rowsOf(backup.rows)} to ${backup.file}`);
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
    if (databaseUrl === undefined) throw invalid(plainText('Set DATABASE_URL to the empty PostgreSQL database'));
    const moved = await cli.withBackend(({ db }) => moveToPostgres(sqliteIn(dataFolder).file, db));
    cli.print(options, moved, `Moved ${rowsOf(moved.rows)}. Start the server with DATABASE_URL set.`);
  });
};
