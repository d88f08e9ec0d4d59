import { randomBytes } from 'node:crypto';

import { IMPORT_LIMITS } from '@sfr/contract';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeWorkbook from 'write-excel-file/node';

import { readSheet } from './readSheet';

const SHEET_PART = 'xl/worksheets/sheet1.xml';
const UNPACKED_SIZE_OFFSET = 24;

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
    for (const name of ['Peña', 'Niño', 'Ñ', 'Café – 5 €', 'São João', 'Müller']) {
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
  const notices = [];
  await readSheet(bytes, { sheet: 'South' }, notices);
  expect(notices).toEqual([]);
  await readSheet(bytes, {}, notices);
  expect(notices).toEqual([{ code: 'workbook_other_sheets', params: { count: 2 } }]);
  await expect(readSheet(bytes, { sheet: 'East' })).rejects.toThrow(/^Sheet not found.*North.*South/);
});

test('a number that a workbook pads with zeros is read as it is shown', async () => {
  const cells = [
    { value: 7, format: '000' },
    { value: 1234, format: '000' },
    { value: 7, format: '0.00' },
    { value: 'A7', format: '@' },
  ];
  expect(await readSheet(await writeWorkbook([cells]).toBuffer())).toEqual([['007', '1234', 7, 'A7']]);
});

test("a workbook's failed formula is not a blank", async () => {
  const parts = unzipSync(await smallWorkbook());
  const failed = strFromU8(parts[SHEET_PART]!).replace(/<c r="A2".*?<\/c>/, '<c r="A2" t="e"><v>#N/A</v></c>');
  const bytes = Buffer.from(zipSync({ ...parts, [SHEET_PART]: strToU8(failed) }));
  expect(await readSheet(bytes)).toEqual([['code'], ['#N/A']]);
});

describe('refusals', () => {
  test.each(['', ' \n,,\n', '\ufeff'])('an empty file: %j', (text) => expect(read(text)).rejects.toThrow('is empty'));

  test('a PDF', () => expect(read('%PDF-1.7\n1 0 obj\n')).rejects.toThrow(/application\/pdf.*CSV or XLSX/));

  test('a title that starts like a picture, until the file is saved as the refusal says', async () => {
    await expect(read('BM Stores,\ncode,name')).rejects.toThrow('"CSV UTF-8"');
    expect((await read('\ufeffBM Stores,\ncode,name'))[0]).toEqual(['BM Stores', '']);
  });

  test('a zip that is no workbook, and half a workbook', async () => {
    const whole = await smallWorkbook();
    for (const bytes of [Buffer.from(zipSync({ 'a.txt': strToU8('a') })), whole.subarray(0, whole.length / 2)]) {
      await expect(readSheet(bytes)).rejects.toThrow('cannot be read as an XLSX workbook');
    }
  });

  test('too many bytes or rows', async () => {
    await expect(readSheet(Buffer.alloc(IMPORT_LIMITS.fileBytes + 1))).rejects.toThrow('larger than 50 MB');
    await expect(read('a,b\n'.repeat(IMPORT_LIMITS.rows + 1_000))).rejects.toThrow('more than 500,000 rows');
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
