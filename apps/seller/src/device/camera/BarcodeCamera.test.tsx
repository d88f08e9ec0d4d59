import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { sendAppTo } from '../../../test/appState';
import { permission } from '../../../test/doubles/camera';

import { BarcodeCamera } from './BarcodeCamera';

const onScan = jest.fn();
const onSearch = jest.fn();

const open = (props = {}) => render(<BarcodeCamera onScan={onScan} onSearch={onSearch} {...props} />);

const showFrames = (codes: string[], everyMs: number) => {
  for (const data of codes) {
    fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { type: 'ean13', data });
    jest.setSystemTime(Date.now() + everyMs);
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  permission.reset();
});

test('five scan events of one code within 100 ms count once', async () => {
  open();
  await screen.findByTestId('camera');
  showFrames(Array(5).fill('7701234567897'), 20);
  expect(onScan.mock.calls).toEqual([['7701234567897']]);
});

test('a code counts again only after it has left the view', async () => {
  open();
  await screen.findByTestId('camera');

  showFrames(Array(50).fill(['050000463916', '0050000463916', '96385074']).flat(), 100);
  expect(onScan.mock.calls.flat()).toEqual(['050000463916', '96385074']);

  jest.setSystemTime(Date.now() + 2_000);
  showFrames(['96385074'], 100);
  expect(onScan).toHaveBeenCalledTimes(3);
});

test('a refusal is explained, with search, and with settings once the system stops asking', async () => {
  permission.sellerAllows = false;
  open();
  await screen.findByText('Camera permission is denied');
  fireEvent.press(screen.getByText('Search instead'));
  expect(onSearch).toHaveBeenCalled();

  if (Platform.OS === 'android') fireEvent.press(screen.getByText('Allow the camera'));
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  await sendAppTo('background');
  permission.status = 'granted';
  await sendAppTo('active');
  expect(screen.getByTestId('camera')).toBeTruthy();
});

test('coming back to the app does not ask again', async () => {
  permission.sellerAllows = false;
  open();
  await screen.findByText('Camera permission is denied');
  await sendAppTo('background');
  await sendAppTo('active');
  expect(permission.prompts).toBe(1);
});

test('the camera is released under another screen, and one that fails to start offers search', async () => {
  open();
  await screen.findByTestId('camera');
  screen.rerender(<BarcodeCamera onScan={onScan} onSearch={onSearch} active={false} />);
  expect(screen.queryByTestId('camera')).toBeNull();

  screen.rerender(<BarcodeCamera onScan={onScan} onSearch={onSearch} />);
  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('Search instead')).toBeTruthy();
});
