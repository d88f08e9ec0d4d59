import { openExportWorld, rowsOfCsv } from '../../../test/openExportWorld';

const setUp = async () => {
  const world = await openExportWorld();
  const desk = await world.desk();
  await desk.patch('/profile', { documentPrefix: 'INV-' }).expect(200);
  await world.order();
  await world.exportNow();
  await world.order();
  await desk.patch('/profile', { documentPrefix: 'F27-' }).expect(200);
  return { ...world, desk };
};

describe('after the prefix changes', () => {
  test('an exported order is listed and found by its old name, and a waiting one by its new name', async () => {
    const { desk } = await setUp();
    const found = async (search) =>
      (await desk.get(`/orders?search=${search}`)).body.rows.map((row) => row.documentLabel);

    expect(await found('')).toEqual(['F27-2', 'INV-1']);
    expect(await found('inv-1')).toEqual(['INV-1']);
    expect(await found('1')).toEqual(['INV-1']);
    expect(await found('F27-2')).toEqual(['F27-2']);
    expect(await found('F27-1')).toEqual([]);
    expect(await found('INV-2')).toEqual([]);
  });

  test('the check calls each order by its own name', async () => {
    const { sfr, desk } = await setUp();
    await sfr('export', 'void', '1', '--reason', 'Import failed');
    expect((await desk.get('/export-check')).body.names).toEqual({ 1: 'INV-1' });
  });

  test('it is voided by that name, and goes out under it again', async () => {
    const { sfr, exportNow } = await setUp();
    await sfr('export', 'void', '1', '--order', 'INV-1', '--reason', 'Import failed');

    const { json } = await exportNow('--format', 'xero');
    expect(rowsOfCsv(json.files[0]).map((row) => row['*InvoiceNumber'])).toEqual(['INV-1', 'F27-2']);
  });
});
