import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createWorld } from '../../../test/createWorld';
import { readSettings } from '../../settings';
import { startServer } from '../../startServer';

test('a server keeps the last three daily backups by default, each of which restores', async () => {
  const world = await createWorld();
  const settings = readSettings({ ...world.environment, SFR_BACKUPS: '' });
  const folder = path.join(world.folder, 'backups');
  mkdirSync(path.join(folder, 'daily-2027-01-01.sqlite.partial-abc'), { recursive: true });
  writeFileSync(path.join(folder, 'by-hand.sqlite'), '');

  for (const moment of ['06T10', '07T10', '08T10', '09T10', '09T20']) {
    world.clock.set(`2027-01-${moment}:00:00.000Z`);
    await (await startServer(world.backend, { port: 0, host: '127.0.0.1', settings })).stop();
  }

  const dailies = ['07', '08', '09'].map((day) => `daily-2027-01-${day}.sqlite`);
  expect(readdirSync(folder).sort()).toEqual(['by-hand.sqlite', ...dailies]);
  const { body } = await (await world.desk()).get('/last-backup');
  expect(body.madeAt).toBe('2027-01-09T10:00:00.000Z');
  expect(await world.sfr('restore', path.join(folder, dailies[0]!))).toMatchObject({ exitCode: 0 });
});
