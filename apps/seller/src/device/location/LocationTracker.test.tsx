import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { sendAppTo } from '../../../test/appState';
import { gps, permission } from '../../../test/doubles/location';

import { LocationTracker } from './LocationTracker';

const mockStore = { isPolicyOn: true, getState: () => mockStore, dispatch: jest.fn(async () => undefined) };

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('../../hooks', () => ({
  useAppStore: () => mockStore,
  useAppSelector: (select) => select(mockStore),
  useT:
    () =>
    ({ en }) =>
      en,
}));
jest.mock('@sfr/offline', () => ({
  selectActiveCompanyId: () => 'acme',
  selectLastPing: () => null,
  selectTrackingEnabled: (state) => state.isPolicyOn,
  recordPing: () => 'record',
  sendPings: () => 'send',
}));

const pass = (minutes: number) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
const setConnected = (isConnected) =>
  act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected }));

/** What was asked of the store since the last look. */
const work = () => mockStore.dispatch.mock.calls.splice(0).flat();

const start = async () => {
  render(<LocationTracker />);
  await pass(0);
};

beforeEach(() => {
  jest.useFakeTimers();
  gps.reset();
  mockStore.isPolicyOn = true;
  work();
});

test('pings are sent at once with a connection, and wait without one', async () => {
  await start();
  expect(work().slice(-2)).toEqual(['record', 'send']);

  setConnected(false);
  await pass(4);
  expect(work()).toEqual(['record', 'record']);

  setConnected(true);
  expect(work()).toEqual(['send']);
});

test('nothing is recorded in the background', async () => {
  await start();
  await sendAppTo('background');
  work();
  await pass(10);
  expect([work(), gps.watcherCount()]).toEqual([[], 0]);
});

test('with the policy off, nothing is asked, watched or recorded', async () => {
  mockStore.isPolicyOn = false;
  await start();
  await pass(10);
  expect([permission.prompts, gps.watcherCount(), work(), screen.toJSON()]).toEqual([0, 0, [], null]);
});

test('a refusal shows the banner, which goes once the permission is given', async () => {
  permission.sellerAllows = false;
  await start();
  expect(screen.getByText(/You can still take orders/)).toBeTruthy();
  expect(screen.getByText(Platform.OS === 'ios' ? 'Settings' : 'Allow')).toBeTruthy();
  expect(work()).not.toContain('record');

  await sendAppTo('background');
  permission.status = 'granted';
  await sendAppTo('active');
  await pass(0);
  expect(screen.toJSON()).toBeNull();
  expect(work()).toContain('record');
});
