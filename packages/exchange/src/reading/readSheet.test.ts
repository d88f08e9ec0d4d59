import { randomBytes } from 'node:crypto';

import { IMPORT_LIMITS } from '@sfr/contract';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeWorkbook from 'write-excel-file/node';

import { readSheet as open } from './readSheet';

const SHEET_PART = 'xl/worksheets/sheet1.xml';
const UNPACKED_SIZE_OFFSET = 24;

const readSheet = async (...call) => (await open(...call)).sheet;
const read = (text: string) => readSheet(Buffer.from(text));

const smallWorkbook = () => writeWorkbook([[{ value: 'code' }], [{ value: 7 }]]).toBuffer();

describe('text files', () => {
  test.each([
    ['utf-8', false],
    ['utf-8', true],
    ['windows-1252', false],
    ['utf-16le', true],
    ['utf-16be', true],
  ])('short files in %s keep their letters (byte-order mark: %s)', async (encoding, addBOM) => {
    for (const name of ['Peña', 'Niño', 'Ñ', 'Café – 5 €', 'São João', 'Müller', 'Ñáñez']) {
      const bytes = iconv.encode(`code,name\n1,${name}`, encoding, { addBOM });
      expect(await readSheet(bytes)).toEqual([
        ['code', 'name'],
        ['1', name],
      ]);
    }
  });

  test('the only accent may come at the end of a long file', async () => {
    const text = `${'C1,Shop\n'.repeat(40_000)}C2,Peña`;
    for (const encoding of ['utf-8', 'windows-1252']) {
      expect((await readSheet(iconv.encode(text, encoding))).at(-1)).toEqual(['C2', 'Peña']);
    }
  });

  test.each([',', ';', '\t', '|'])('cells may be parted by %j, with any line ends', async (separator) => {
    const sheet = await read('a,b\r\n1,2\n3,4\r\n'.replaceAll(',', separator));
    expect(sheet.slice(0, 3).map((cells) => cells.join(' '))).toEqual(['a b', '1 2', '3 4']);
  });

  test('quoted cells survive the breaks between chunks', async () => {
    const rows = Array.from({ length: 30_000 }, (_, index) => [`C${index}`, `a "quoted",\nlonger name ${index}`]);
    const text = rows.map(([code, name]) => `${code},"${name!.replaceAll('"', '""')}"`).join('\n');
    expect(JSON.stringify(await read(text))).toBe(JSON.stringify(rows));
  });

  test('a quotation mark left open is refused with its row, however much follows', async () => {
    for (const following of [1, 200_000]) {
      await expect(read(`code,name\n1,Fine\n2,"Open\n${'3,Next\n'.repeat(following)}`)).rejects.toThrow('Row 3 ');
    }
  });
});

test("a workbook's cells keep their types, and dates become days", async () => {
  const date = { value: new Date('2026-10-14'), format: 'dd/mm/yyyy' };
  const bytes = await writeWorkbook([[{ value: '007' }, { value: 1.234 }, date, { value: true }]]).toBuffer();
  expect(await readSheet(bytes)).toEqual([['007', 1.234, '2026-10-14', true]]);
  await expect(readSheet(bytes, { sheet: 'Stock' })).rejects.toThrow(/Stock/);
});

test('sheets that were passed over are pointed out, unless they are empty or one was chosen', async () => {
  const data = [[{ value: 'code' }]];
  const bytes = await writeWorkbook([
    { sheet: 'North', data },
    { sheet: 'South', data },
    { sheet: 'Spare', data: [] },
  ]).toBuffer();
  expect((await open(bytes, { sheet: 'south' })).notices).toEqual([]);
  expect((await open(bytes)).notices).toMatchObject([{ params: { count: 2, sheet: 'North' } }]);
  await expect(readSheet(bytes, { sheet: 'East' })).rejects.toThrow(/^Sheet not found.*North.*South/);
});

test('a code or a percentage that a workbook keeps as a number is read as it is shown', async () => {
  const cells = [
    { value: 7, format: '000' },
    { value: 1234, format: '000' },
    { value: 7, format: '0.00' },
    { value: 'A7', format: '@' },
    { value: 12, format: '"C"000' },
    { value: 12, format: '0" kg"' },
    { value: 1200, format: '"$"#,##0' },
    { value: 0.075, format: '0.0%' },
  ];
  expect(await readSheet(await writeWorkbook([cells]).toBuffer())).toEqual([
    ['007', '1234', 7, 'A7', 'C012', 12, 1200, '7.5%'],
  ]);
});

test("a workbook's failed formula is not a blank", async () => {
  const parts = unzipSync(await smallWorkbook());
  const failed = strFromU8(parts[SHEET_PART]!).replace(/<c r="A2".*?<\/c>/, '<c r="A2" t="e"><v>#N/A</v></c>');
  const bytes = Buffer.from(zipSync({ ...parts, [SHEET_PART]: strToU8(failed) }));
  expect(await readSheet(bytes)).toEqual([['code'], ['#N/A']]);
});

test('the first sheet with headings is read, not a cover before it', async () => {
  const bytes = await writeWorkbook([
    { sheet: 'Export tips', data: [['Read me']] },
    { sheet: 'Report', data: [['code', 'name']] },
  ]).toBuffer();
  expect(await readSheet(bytes, {}, ([cells]) => cells.length)).toEqual([['code', 'name']]);
});

test('sums that were saved with no result, or with 0, are worked out', async () => {
  const formula = (value) => ({ type: 'Formula', value });
  const parts = unzipSync(
    await writeWorkbook([
      [formula('A5-B2'), formula('VLOOKUP(A2,A2:B3,2)')],
      [10.1, 1, formula('SUM(A2:B2)')],
      [20.2, 2, formula('(A3)+($B$3)')],
      [formula('ROUND(SUM(A2:A3),5)'), formula('SUBTOTAL(9,B2:B3)')],
      [formula('A4'), formula('SUBTOTAL(9,B2:B4)')],
    ]).toBuffer(),
  );
  for (const result of ['', '<v>0</v>']) {
    const xml = strFromU8(parts[SHEET_PART]).replaceAll('</f>', `</f>${result}`);
    expect(await readSheet(Buffer.from(zipSync({ ...parts, [SHEET_PART]: strToU8(xml) })))).toEqual([
      [29.3, result ? 0 : '#UNCALCULATED!', null],
      [10.1, 1, 11.1],
      [20.2, 2, 22.2],
      [30.3, 3, null],
      [30.3, 3, null],
    ]);
  }
});

test('a value merged down a column belongs to each of its rows', async () => {
  const bytes = await writeWorkbook([['C1', { value: 'North', rowSpan: 2 }], ['C2', null], ['C3']]).toBuffer();
  expect((await readSheet(bytes)).map((cells) => cells.join())).toEqual(['C1,North', 'C2,North', 'C3,']);
});

describe('refusals', () => {
  test.each(['', ' \n,,\n', '\ufeff'])('an empty file: %j', (text) => expect(read(text)).rejects.toThrow('is empty'));

  test('a PDF', () => expect(read('%PDF-1.7\n1 0 obj\n')).rejects.toThrow(/application\/pdf.*CSV or XLSX/));

  test.each([
    ['Магазин Ромашка', 'windows-1251'],
    ['Παντοπωλείο', 'windows-1253'],
    ['Peña', 'cp850'],
  ])('%s in %s, which would be stored garbled', (name, encoding) =>
    expect(readSheet(iconv.encode(`code,name\n1,${name}`, encoding))).rejects.toThrow(/Windows-1251.*UTF-8/),
  );

  test('a zip that is no workbook, and half a workbook', async () => {
    const whole = await smallWorkbook();
    for (const bytes of [Buffer.from(zipSync({ 'a.txt': strToU8('a') })), whole.subarray(0, whole.length / 2)]) {
      await expect(readSheet(bytes)).rejects.toThrow('cannot be read as an XLSX workbook');
    }
  });

  test('too many bytes, rows or cells', async () => {
    await expect(readSheet(Buffer.alloc(IMPORT_LIMITS.fileBytes + 1))).rejects.toThrow('larger than 50 MB');
    await expect(read('a,b\n'.repeat(IMPORT_LIMITS.rows + 1_000))).rejects.toThrow('more than 500,000 rows');
    await expect(read(`${'a,'.repeat(199)}a\n`.repeat(25_001))).rejects.toThrow('5 million cells');
  });

  test('a workbook that unpacks to a huge size', async () => {
    const bytes = Buffer.from(zipSync({ [SHEET_PART]: randomBytes(300_000) }));
    const directoryEntry = bytes.lastIndexOf(SHEET_PART) - 46;
    bytes.writeUInt32LE(300_000_000, directoryEntry + UNPACKED_SIZE_OFFSET);
    await expect(readSheet(bytes)).rejects.toThrow('unpacks to more than 250 MB');
  });

  test("a stray value in a sheet's last cell", async () => {
    const parts = unzipSync(await smallWorkbook());
    const far = strFromU8(parts[SHEET_PART]!).replace('r="2"', 'r="1048576"').replace('r="A2"', 'r="XFD1048576"');
    const bytes = Buffer.from(zipSync({ ...parts, [SHEET_PART]: strToU8(far) }));
    await expect(readSheet(bytes)).rejects.toThrow('reaches to cell XFD1048576');
  });
});
