import { isPingDue } from './pings';

// A degree of latitude is 111,195 m, so these lie 189 m and 211 m north of the last ping.
const LAST = { lat: 10, lng: 20, at: '2027-01-06T12:00:00.000Z' };
const NEAR = { lat: 10.0017, lng: 20 };
const FAR = { lat: 10.0019, lng: 20 };

test.each([
  ['the first fix', null, NEAR, '12:00:00', true],
  ['under both limits', LAST, NEAR, '12:01:59', false],
  ['2 minutes without moving', LAST, LAST, '12:02:00', true],
  ['200 m within seconds', LAST, FAR, '12:00:05', true],
  ['a clock set back an hour', LAST, LAST, '11:00:00', true],
])('a ping after %s', (_, last, position, time, isDue) => {
  expect(isPingDue(last, position, new Date(`2027-01-06T${time}Z`))).toBe(isDue);
});
