import { Platform } from 'react-native';

import { printing } from '../../test/doubles/print';

import { canChoosePrinter, choosePrinter, chosenPrinter, forgetPrinter, printHtml } from './print';

const isIos = Platform.OS === 'ios';

beforeEach(async () => {
  printing.reset();
  await forgetPrinter();
});

test('a double tap prints once', async () => {
  expect(await Promise.all([printHtml('<p>1</p>'), printHtml('<p>1</p>')])).toEqual(['printed', 'cancelled']);
  expect(printing.jobs).toMatchObject([{ html: '<p>1</p>', printerUrl: undefined }]);
});

test('cancelling is not an error, and only iOS can tell', async () => {
  printing.sellerCancels = true;
  expect(await printHtml('<p>1</p>')).toBe(isIos ? 'cancelled' : 'printed');
});

test('a failure is passed on, and the next print works', async () => {
  printing.isBroken = true;
  await expect(printHtml('<p>1</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  printing.isBroken = false;
  expect(await printHtml('<p>1</p>')).toBe('printed');
});

test('only iOS offers a choice of printer', () => {
  expect(canChoosePrinter).toBe(isIos);
});

if (isIos) {
  test('the chosen printer is used, and survives a cancelled picker', async () => {
    const printer = await choosePrinter();
    printing.sellerCancels = true;
    expect(await choosePrinter()).toEqual(printer);

    printing.sellerCancels = false;
    await printHtml('<p>1</p>');
    expect(printing.jobs).toMatchObject([{ printerUrl: 'ipp://van.invalid/print' }]);
  });

  test('the dialog opens when the chosen printer is out of reach', async () => {
    await choosePrinter();
    printing.isPrinterReachable = false;

    expect(await printHtml('<p>1</p>')).toBe('printed');
    expect(printing.jobs).toMatchObject([{ printerUrl: undefined }]);
    expect(await chosenPrinter()).toMatchObject({ name: 'Van printer' });
  });
}
