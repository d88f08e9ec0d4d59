import { pairDocuments } from './pairing';
import { recentReductions, reductionsIn } from './reductions';

const DAY = '2027-01-06';

const open = (number: string, balance: number, dueDate = '2026-12-01', customerId = 'C1') => ({
  customerId,
  number,
  issueDate: null,
  dueDate,
  balance,
});

const reductionsBetween = (before, after, day) => reductionsIn(pairDocuments(before, after), day);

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

test('tells rows with no number apart by their balances, in any order', () => {
  expect(changes([open('', 0.1), open('', 0.2)], [open('', 0.2), open('', 0.1)])).toEqual([]);
  expect(changes([open('', 0.1), open('', 0.2)], [open('', 0.2)])).toEqual([['', 0.1, 0]]);
});

test('shows 30 days, newest first, without what accounting took back', () => {
  const gone = (number: string, noticedOn: string) => reductionsBetween([open(number, 100)], [], noticedOn);
  const all = [gone('old', '2026-12-06'), gone('edge', '2026-12-07'), gone('back', DAY), gone('new', DAY)].flat();
  expect(recentReductions(all, [open('back', 100)], DAY).map(({ number }) => number)).toEqual(['new', 'edge']);
});

test.each([
  ['a due date moves', [open('A', 100)], [open('A', 100, '2027-02-01')], []],
  ['it moves, and part is paid', [open('A', 100)], [open('A', 70, '2027-02-01')], [['A', 100, 70]]],
  ['an invoice is split into instalments', [open('A', 100)], [open('A', 50), open('A', 50, '2027-02-01')], []],
  ['instalments are joined', [open('A', 50), open('A', 50, '2027-02-01')], [open('A', 100, '2027-03-01')], []],
  ['its account is matched to another customer', [open('A', 100)], [open('A', 100, '2026-12-01', 'C2')], []],
  ['numbers go unread', [open('A', 100), open('B', 50)], [open('', 50), open('', 100)], []],
  ['they go unread, and one is paid', [open('A', 100), open('B', 100)], [open('', 100)], [['B', 100, 0]]],
  ['they are read again', [open('', 100), open('', 50)], [open('A', 100), open('B', 20)], [['', 50, 20]]],
  ['one is paid as its like is issued', [open('A', 100)], [open('B', 100)], [['A', 100, 0]]],
  ['it is overpaid', [open('A', 100)], [open('A', -20)], [['A', 100, 0]]],
])('only debt that really fell is listed when %s', (_, before, after, expected) => {
  expect(changes(before, after)).toEqual(expected);
});
