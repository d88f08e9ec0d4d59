import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import Papa from 'papaparse';

import { downloadRecords } from '../apps/backend/src/services/imports';
import { createWorld } from '../apps/backend/test/createWorld';
import { importerOf } from '../apps/backend/test/importing';
import { describeIf } from '../test/outsideData';

/** Comma-separated UTF-8, of the stored values, with text in quotes so that it can be told from a number. */
const AS_CSV = 'csv:Text - txt - csv (StarCalc):44,34,76,1,,0,true,true,false';

const hasLibreOffice = spawnSync('soffice', ['--version']).status === 0;

describeIf(hasLibreOffice, 'LibreOffice Calc, as `soffice` on the PATH')('LibreOffice', () => {
  test('opens our workbooks with the right totals, and what it saves reads back the same', async () => {
    const world = await createWorld();
    const { load } = importerOf(world);
    const inFolder = (...parts) => path.join(world.folder, ...parts);
    const sfr = async (...args) => (await world.sfr(...args, '--company', 'acme', '--json')).json;
    const convert = (to, folder, ...files) =>
      execFileSync(
        'soffice',
        [
          `-env:UserInstallation=${pathToFileURL(inFolder('profile'))}`,
          '--headless',
          '--convert-to',
          to,
          '--outdir',
          inFolder(folder),
          ...files,
        ],
        { stdio: 'ignore' },
      );

    await load('customers', ['code,name,tax_id,credit_limit', '007,=Peña & Co,900100200-1,5000.5']);
    await load('products', ['code,name,stock,price', '0042,Café,100,10.25', 'P2,Rice,100,4']);
    await load('portfolio', [
      'customer,number,due_date,balance',
      '007,00123,2026-11-13,1250.5',
      '007,N9,2026-12-02,-200',
    ]);
    const seller = await world.seller('1001');
    const [{ id: customerId }] = (await seller.get('/master')).body.customers;
    // 4 × 10.25 + 5 × 4 = 61.00, and 19% of it is 11.59.
    await seller.order({
      customerId,
      lines: [
        { productId: '0042', qty: 4, unitPrice: 10.25 },
        { productId: 'P2', qty: 5, unitPrice: 4 },
      ],
    });

    const books = {};
    for (const report of ['sales', 'ageing', 'tax'])
      await sfr('report', report, '--out', (books[report] = inFolder(`${report}.xlsx`)));
    for (const format of ['xlsx', 'siigo']) {
      const { batch, files } = await sfr('export', 'orders', '--format', format, '--out', inFolder(format));
      await sfr('export', 'void', String(batch), '--reason', 'Trying another format');
      books[format] = files[0];
    }
    const kinds = ['customers', 'products', 'portfolio'];
    for (const kind of kinds)
      writeFileSync(inFolder(`${kind}.xlsx`), await downloadRecords(world.backend, world.company, kind, 'xlsx'));

    convert(AS_CSV, 'text', ...Object.values(books));
    const textOf = (name) => readFileSync(inFolder('text', `${path.parse(books[name]).name}.csv`), 'utf8').trim();
    const totalsOf = (name) => textOf(name).split('\n').at(-1);
    const sumOf = (name, heading) =>
      Papa.parse(textOf(name), { header: true }).data.reduce(
        (cents, row) => cents + Math.round(row[heading] * 100),
        0,
      ) / 100;

    expect(totalsOf('sales')).toMatch(/^"Total",.*,61,11.59,72.59$/);
    expect(totalsOf('tax')).toMatch(/^"Total",.*61,11.59,72.59$/);
    expect(totalsOf('ageing')).toMatch(/^"Total",.*,1250.5,.*,-200,1050.5/);
    expect([sumOf('xlsx', 'net'), sumOf('xlsx', 'tax'), sumOf('siigo', 'Valor Forma de Pago')]).toEqual([
      61, 11.59, 72.59,
    ]);
    expect(textOf('xlsx')).toMatch(/"007".*"=Peña & Co".*"0042"/);

    convert('xlsx', 'saved', ...kinds.map((kind) => inFolder(`${kind}.xlsx`)));
    for (const kind of kinds) {
      expect(await load(kind, readFileSync(inFolder('saved', `${kind}.xlsx`)))).toMatchObject({
        added: 0,
        changed: 0,
        removed: 0,
      });
    }
  });
});
