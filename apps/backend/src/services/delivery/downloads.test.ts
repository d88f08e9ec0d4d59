import { openExportWorld } from '../../../test/openExportWorld';
import { ZIP_LIMITS } from '../batchFiles/zipFiles';

afterEach(() => jest.restoreAllMocks());

test.each(['files', 'bytes'] as const)('a batch with too many %s for a zip is refused, and not lost', async (limit) => {
  const world = await openExportWorld();
  await world.orders(2);
  const { json: exported } = await world.exportNow('--format', 'ubl');
  const desk = await world.desk();
  await desk.get('/batches/1/download').expect(200);

  jest.replaceProperty(ZIP_LIMITS, limit, 1);
  expect((await desk.get('/batches/1/download').expect(413)).body.message).toContain('sfr export again');
  expect((await world.sfr('export', 'again', '1', '--out', world.newFolder())).json.total).toBe(exported.total);
});
