import { metresBetween } from '@sfr/domain';
import { act, renderHook } from '@testing-library/react-native';

import { sendAppTo } from '../../../test/appState';
import { gps, permission } from '../../../test/doubles/location';
import { locationWords } from '../words';

import { capturePosition } from './capturePosition';
import { positionIfAllowed } from './positionIfAllowed';
import { FIX_DEADLINE_MS } from './readFixInTime';
import { startPinging } from './startPinging';
import { useDevicePosition } from './useDevicePosition';

const START = { lat: 4.6, lng: -74.08 };
const METRES_PER_DEGREE = 111_195;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  gps.reset();
});

describe('one position', () => {
  test('is captured after asking for permission', async () => {
    expect(await capturePosition()).toEqual({ position: START, problem: null });
  });

  test('a refusal says what to do', async () => {
    permission.sellerAllows = false;
    expect(await capturePosition()).toEqual({ position: null, problem: locationWords.notAllowed });
  });

  test.each(['lost', 'off'])('gives up by the deadline when the signal is %s', async (signal) => {
    gps.signal = signal;
    const capture = capturePosition();
    await jest.advanceTimersByTimeAsync(FIX_DEADLINE_MS);
    expect(await capture).toEqual({ position: null, problem: locationWords.noFix });
  });

  test('for a visit is taken only if already allowed', async () => {
    expect(await positionIfAllowed()).toBeNull();
    expect(permission.prompts).toBe(0);
    permission.status = 'granted';
    expect(await positionIfAllowed()).toEqual(START);
  });
});

test('the device is followed only while the app is in front', async () => {
  const { result, unmount } = renderHook(() => useDevicePosition({ askOnce: true }));
  await act(async () => {});
  expect(result.current).toEqual(START);

  await sendAppTo('background');
  expect([result.current, gps.watcherCount()]).toEqual([null, 0]);

  await sendAppTo('active');
  expect(result.current).toEqual(START);
  unmount();
  await act(async () => {});
  expect(gps.watcherCount()).toBe(0);
});

describe('pings', () => {
  /** Travels north for some seconds, and gives the second and the metre at which each ping was recorded. */
  const travel = async ({ metresPerSecond = 0, seconds, last = null, loseSignalAt = Infinity }) => {
    permission.status = 'granted';
    const pings = [];
    const stop = startPinging(last, (fix) => pings.push([Date.now() / 1_000, Math.round(metresBetween(START, fix))]));
    for (let second = 1; second <= seconds; second += 1) {
      await jest.advanceTimersByTimeAsync(1_000);
      if (second === loseSignalAt) gps.signal = 'lost';
      gps.moveTo({ ...START, lat: START.lat + (second * metresPerSecond) / METRES_PER_DEGREE });
    }
    stop();
    return pings;
  };

  test('come every 2 minutes from a phone that stands still', async () => {
    expect(await travel({ seconds: 300 })).toEqual([
      [0, 0],
      [120, 0],
      [240, 0],
    ]);
  });

  test('come every 200 m from a phone that moves faster', async () => {
    expect(await travel({ metresPerSecond: 20.5, seconds: 25 })).toEqual([
      [0, 0],
      [10, 205],
      [20, 410],
    ]);
  });

  test('go on from the last one after a restart', async () => {
    const last = { ...START, at: new Date(-60_000).toISOString() };
    expect(await travel({ seconds: 70, last })).toEqual([[60, 0]]);
  });

  test('stop with the signal, and never repeat an old position', async () => {
    expect(await travel({ seconds: 300, loseSignalAt: 30 })).toEqual([[0, 0]]);
  });
});
