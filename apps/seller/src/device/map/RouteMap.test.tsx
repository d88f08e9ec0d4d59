import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import '../../../test/appState';
import { gps } from '../../../test/doubles/location';
import { isMarkerWhole } from '../../../test/doubles/maps';

import { layOut } from './layOut';
import { RouteMap } from './RouteMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const STOPS = [
  { id: 'a', number: 1, name: 'Corner shop', status: 'ordered', position: { lat: 4.61, lng: -74.07 } },
  { id: 'b', number: 2, name: 'Kiosk', status: 'pending', position: null },
  { id: 'c', number: 3, name: 'Bakery', status: 'no_sale', position: { lat: 4.62, lng: -74.09 } },
];

const onOpen = jest.fn();

const open = async (maps, stops = STOPS) => {
  Constants.expoConfig.extra = { maps };
  render(<RouteMap stops={stops} onOpen={onOpen} />);
  await act(async () => {});
};

const answerWith = (status: number, type: string) =>
  global.fetch.mockResolvedValue({ ok: status === 200, headers: new Map([['content-type', type]]) });

beforeEach(() => {
  gps.reset();
  global.fetch = jest.fn();
});

test('pins the stops in order with the device, counts those with no position, and calls nobody', async () => {
  await open({ hasGoogleMapsKey: true });

  expect(screen.getByTestId('line').props.coordinates).toEqual([
    { latitude: 4.61, longitude: -74.07 },
    { latitude: 4.62, longitude: -74.09 },
  ]);
  expect(screen.getByLabelText('You are here')).toBeTruthy();
  expect(screen.getByText(/1 stop has no position/)).toBeTruthy();
  expect(global.fetch).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('Stop 3, Bakery, No sale'));
  expect(onOpen).toHaveBeenLastCalledWith('c');
});

test('no pin is cut off', async () => {
  await open({ hasGoogleMapsKey: true });
  expect(screen.getAllByTestId('marker').map(isMarkerWhole)).toEqual([true, true, true]);
});

test('without a Google key, Android draws the diagram and iOS its own map', async () => {
  await open({});
  expect(screen.getByTestId(Platform.OS === 'android' ? 'route-diagram' : 'map')).toBeTruthy();
});

test('Mapbox tiles come on, with their credits, once one has loaded', async () => {
  answerWith(200, 'image/png');
  await open({ hasGoogleMapsKey: true, mapboxToken: 'pk.test' });

  expect(screen.getByTestId('tiles').props.urlTemplate).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}?access_token=pk.test',
  );
  expect(screen.getByText('© Mapbox')).toBeTruthy();
  expect(global.fetch.mock.calls).toEqual([[expect.stringContaining('/0/0/0?'), { signal: expect.anything() }]]);
});

test.each([
  ['a refused token', () => answerWith(401, 'application/json')],
  ['a Wi-Fi login page', () => answerWith(200, 'text/html')],
  ['no connection', () => global.fetch.mockRejectedValue(new TypeError('Network request failed'))],
])('the default tiles stay after %s', async (_, fail) => {
  fail();
  await open({ hasGoogleMapsKey: true, mapboxToken: 'pk.test' });
  expect(screen.getByTestId('map')).toBeTruthy();
  expect(screen.queryByTestId('tiles')).toBeNull();
});

test('with no positions at all, it says how to get them', async () => {
  await open({}, [STOPS[1]]);
  expect(screen.getByText('No stop has a position')).toBeTruthy();
});

describe('the diagram', () => {
  const SIZE = { width: 360, height: 400 };

  test('has north up and east to the right', () => {
    const [southEast, northWest] = layOut([STOPS[0].position, STOPS[2].position], SIZE);
    expect(southEast.x).toBeGreaterThan(northWest.x);
    expect(southEast.y).toBeGreaterThan(northWest.y);
  });

  test('centres a single stop, and parts shops that share a building', () => {
    expect(layOut([STOPS[0].position], SIZE)).toEqual([{ x: 180, y: 200 }]);

    const points = layOut(Array(8).fill(STOPS[0].position), SIZE);
    const gaps = points.flatMap((a, index) => points.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(32);
  });
});
