import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { sheets } from '../../test/doubles/sheets';

import { fileNameOf } from './fileNameOf';
import { shareCsv, sharePdf, shareText } from './share';

/** What the sheet offers, read before the seller closes it. */
const sharedBy = async (sharing: Promise<unknown>) => {
  await waitFor(() => expect(sheets.open).not.toBeNull(), { interval: 1 });
  const { shared, mimeType } = sheets.open;
  const content = await new File(shared).text();
  sheets.close();
  await sharing;
  return { name: shared.split('/').at(-1), content, mimeType };
};

test('a PDF is shared under a readable name, and a second one replaces the first', async () => {
  await sharedBy(sharePdf('Statement Panadería Ñandú', 'Monday'));

  expect(await sharedBy(sharePdf('Statement Panadería Ñandú', 'Tuesday'))).toEqual({
    name: 'statement-panaderia-nandu.pdf',
    content: 'PDF of Tuesday',
    mimeType: 'application/pdf',
  });
});

test('a CSV file can be shared twice', async () => {
  await sharedBy(shareCsv('Sales', 'a,b,c'));
  expect(await sharedBy(shareCsv('Sales', 'a'))).toEqual({ name: 'sales.csv', content: 'a', mimeType: 'text/csv' });
});

test.each([
  ['../../Documents/x', 'documents-x.pdf'],
  ['商店', 'document.pdf'],
  ['a'.repeat(300), `${'a'.repeat(60)}.pdf`],
])('the title %.20s makes a safe file name', (title, name) => {
  expect(fileNameOf(title, 'pdf')).toBe(name);
});

test('a second tap while the sheet is open does nothing', async () => {
  const both = Promise.all([shareCsv('First', 'a'), shareCsv('Second', 'b')]);
  expect(await sharedBy(both)).toMatchObject({ name: 'first.csv' });
  expect(sheets.open).toBeNull();
});

test('a text that is given up inside the chosen app does not block the next share', async () => {
  void shareText('Order 1');
  sheets.close({ isAnswered: false });
  expect(await sharedBy(shareCsv('Sales', 'a'))).toMatchObject({ name: 'sales.csv' });
});
