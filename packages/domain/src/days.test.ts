import { addDays, dayInZone, daysBetween, daysIn, isDay, isTimeZone, localDay, localNoon, weekdayOf } from './days';

test('accepts only real days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-6', ''].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('counts calendar days across months, leap days and clock changes', () => {
  expect(daysBetween('2018-06-22', '2019-04-23')).toBe(305);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysIn({ from: '2027-03-13', to: '2027-03-15' })).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
  expect(daysIn({ from: '2027-03-15', to: '2027-03-01' })).toEqual([]);
});

test('numbers the week from Monday', () => {
  expect([weekdayOf('2027-01-04'), weekdayOf('2027-01-10')]).toEqual([1, 7]);
});

test.each([
  ['America/Bogota', '2027-01-07T04:30:00Z', '2027-01-06'],
  ['Pacific/Auckland', '2027-01-06T11:30:00Z', '2027-01-07'],
])('takes the day in %s, not the UTC day', (zone, instant, day) => {
  expect(dayInZone(new Date(instant), zone)).toBe(day);
});

test("takes the device's own day", () => {
  expect(localDay(new Date(2027, 0, 6, 23, 59))).toBe('2027-01-06');
  expect(localDay(localNoon('2027-03-14'))).toBe('2027-03-14');
});

test('knows a time zone from a typing mistake', () => {
  expect(['America/Bogota', 'America/Bogata'].map(isTimeZone)).toEqual([true, false]);
});
