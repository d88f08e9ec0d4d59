import { recentReductions, reductionsBetween } from './reductions';

const DAY = '2027-01-06';

const open = (number: string, balance: number, dueDate = '2026-12-01', customerId = 'C1') => ({
  customerId,
  number,
  dueDate,
  balance,
});

const changes = (before, after) =>
  reductionsBetween(before, after, DAY).map(({ number, previousBalance, balance }) => [
    number,
    previousBalance,
    balance,
  ]);

test('finds what shrank or went, but not what grew, came or was a credit', () => {
  const before = [open('A', 100), open('B', 50), open('C', 10), open('D', 5), open('N', -20)];
  const after = [open('A', 40), open('C', 10), open('D', 6), open('E', 1)];
  expect(changes(before, after)).toEqual([
    ['A', 100, 40],
    ['B', 50, 0],
  ]);
});

test('tells instalments and customers apart', () => {
  const kept = [open('A', 30, '2027-01-01'), open('A', 30, '2026-12-01', 'C2')];
  expect(reductionsBetween([open('A', 30), ...kept], kept, DAY)).toEqual([
    { customerId: 'C1', number: 'A', dueDate: '2026-12-01', previousBalance: 30, balance: 0, noticedOn: DAY },
  ]);
});

test('compares rows that look alike as one, in any order', () => {
  expect(changes([open('', 0.1), open('', 0.2)], [open('', 0.2), open('', 0.1)])).toEqual([]);
  expect(changes([open('', 0.1), open('', 0.2)], [open('', 0.2)])).toEqual([['', 0.3, 0.2]]);
});

test('shows 30 days, newest first, without what accounting took back', () => {
  const gone = (number: string, noticedOn: string) => reductionsBetween([open(number, 100)], [], noticedOn);
  const all = [gone('old', '2026-12-06'), gone('edge', '2026-12-07'), gone('back', DAY), gone('new', DAY)].flat();
  expect(recentReductions(all, [open('back', 100)], DAY).map(({ number }) => number)).toEqual(['new', 'edge']);
});
