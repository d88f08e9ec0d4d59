import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileNameOf } from './fileNameOf';
import { shareCsv, sharePdf } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = async () => {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  return { name: uri.split('/').at(-1), content: await new File(uri).text(), mimeType: options.mimeType };
};

test('a PDF is shared under a readable name, and a second one replaces the first', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, '7f3a-random.pdf');
    file.create();
    file.write(`PDF of ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });

  await sharePdf('Statement Panadería Ñandú', 'Monday');
  await sharePdf('Statement Panadería Ñandú', 'Tuesday');

  expect(await lastShared()).toEqual({
    name: 'statement-panaderia-nandu.pdf',
    content: 'PDF of Tuesday',
    mimeType: 'application/pdf',
  });
});

test('a CSV file can be shared twice', async () => {
  await shareCsv('Sales', 'a,b,c');
  await shareCsv('Sales', 'a');
  expect(await lastShared()).toEqual({ name: 'sales.csv', content: 'a', mimeType: 'text/csv' });
});

test.each([
  ['../../Documents/x', 'documents-x.pdf'],
  ['商店', 'document.pdf'],
  ['a'.repeat(300), `${'a'.repeat(60)}.pdf`],
])('the title %.20s makes a safe file name', (title, name) => {
  expect(fileNameOf(title, 'pdf')).toBe(name);
});

test('a second tap while the sheet is open does nothing', async () => {
  await Promise.all([shareCsv('First', 'a'), shareCsv('Second', 'b')]);
  expect(await lastShared()).toMatchObject({ name: 'first.csv' });
});
