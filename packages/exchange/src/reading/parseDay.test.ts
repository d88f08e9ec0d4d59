import { parseDay } from './parseDay';
import { BadCell, Spelled } from './reading';

test.each([
  '2026-10-14',
  '2026/10/14',
  '20261014',
  '2026-10-14 00:00:00.000',
  '2026-10-14T23:30:00-05:00',
  '14 Oct 2026',
  '14-OCT-26',
  'October 14, 2026',
  'Wed, Oct 14th 2026',
  '14 de octubre de 2026',
  '14 out. 2026',
  '46309',
])('%s is 14 October 2026', (text) => {
  expect(parseDay(text)).toBe('2026-10-14');
});

test('figures keep each order that fits', () => {
  expect(parseDay('14.10.2026')).toEqual(new Spelled({ dmy: '2026-10-14' }));
  expect(parseDay('10/14/26 3:05 PM')).toEqual(new Spelled({ mdy: '2026-10-14' }));
  expect(parseDay('01/02/2026')).toEqual(new Spelled({ dmy: '2026-02-01', mdy: '2026-01-02' }));
  expect(parseDay('02/02/2026')).toBe('2026-02-02');
});

test.each(['2026-02-30', '31/13/2026', '0001-01-01', '14 Oct', '00123', 'Printed 6 January 2027', '1/2/202'])(
  '%s is not a date',
  (text) => expect(parseDay(text)).toBeInstanceOf(BadCell),
);
