import { inEnglish } from '@sfr/messages';

import {
  blankVisit,
  type CountedVisit,
  dailySummaries,
  defaultReasons,
  describeStreak,
  distanceText,
  groupReasons,
  nextStopOf,
  noSaleFor,
  noSaleProblem,
  noSaleStreak,
  openFollowUps,
  periodBefore,
  resultOf,
  usualOrderValue,
} from '.';

const DAY = '2027-01-06';
const reason = (code: string) => defaultReasons('en').find((candidate) => candidate.code === code)!;

const visit = (date: string, given: Partial<CountedVisit> = {}): CountedVisit => ({
  ...blankVisit(date, date, 'C1'),
  made: false,
  ...given,
});
const noSale = (date: string, reasonLabel: string, given: Partial<CountedVisit> = {}) =>
  visit(date, { status: 'no_sale', made: true, reasonLabel, ...given });
const notReached = (date: string, given: Partial<CountedVisit> = {}) =>
  noSale(date, 'Ran out of time', { made: false, ...given });
const ordered = (date: string, given: Partial<CountedVisit> = {}) =>
  visit(date, { status: 'ordered', made: true, ...given });

describe('the list of reasons', () => {
  const reasons = [
    { ...reason('PRICE'), label: 'Más barato enfrente', category: 'Price', position: 1 },
    { ...reason('CLOSED'), category: '', position: 2 },
    { ...reason('DEBT'), category: 'Price', position: 3 },
    { ...reason('STOCKED'), position: 0, active: false },
  ];
  const codes = (search?: string) =>
    groupReasons(reasons, 'en', search).map((group) => [group.category, group.reasons.map(({ code }) => code)]);

  test('is grouped by category in the order of positions, without retired reasons', () => {
    expect(codes()).toEqual([
      ['Price', ['PRICE', 'DEBT']],
      ['Other', ['CLOSED']],
    ]);
  });

  test('is searched whatever the accents and the order of the words', () => {
    expect(codes(' ENFRENTE mas ')).toEqual([['Price', ['PRICE']]]);
    expect(codes('stock')).toEqual([]);
  });
});

describe('a no-sale', () => {
  const choice = (code: string, note: string | null = null, followUpOn: string | null = null) => ({
    reason: reason(code),
    which: null,
    note,
    followUpOn,
  });

  test.each([
    [choice('STOCKED'), null],
    [choice('NO_PRODUCT'), 'This reason needs a note'],
    [{ ...choice('NO_PRODUCT'), which: { kind: 'product', id: 'P1', label: 'Rice' } }, null],
    [choice('OTHER'), 'This reason needs a note'],
    [choice('OTHER', ' \n\t '), 'This reason needs a note'],
    [choice('OTHER', ` ${'x'.repeat(500)} `), null],
    [choice('STOCKED', 'x'.repeat(501)), 'A note holds 500 characters at most'],
    [choice('BUYER_AWAY', null, DAY), 'The follow-up must be after the day of the visit'],
    [choice('BUYER_AWAY', null, '2027-01-07'), null],
  ])('is checked before it is saved (%#)', (given, problem) => {
    const found = noSaleProblem(visit(DAY), given);
    expect(found && inEnglish(found)).toBe(problem);
  });

  test('is refused on a visit with a confirmed order', () => {
    expect(noSaleProblem(ordered(DAY), choice('STOCKED'))).toEqual({ code: 'visit_has_order' });
  });

  const stamp = { visitedAt: 'at the shop', lat: 4.6, lng: -74.1 };
  const recorded = noSale(DAY, 'Old words', { nonSaleReasonId: 'STOCKED', ...stamp });

  test('keeps its time and place when it is corrected, and its label unless the reason changes', () => {
    expect(noSaleFor(recorded, choice('STOCKED', 'Late note'), 'later')).toMatchObject({
      ...stamp,
      reasonLabel: 'Old words',
    });
    expect(noSaleFor(recorded, choice('PRICE'), 'later')).toMatchObject({ ...stamp, reasonLabel: 'Price too high' });
  });

  test('loses its place when the reason says that the seller never got there', () => {
    expect(noSaleFor(recorded, choice('NO_TIME'), 'later')).toMatchObject({ visitedAt: 'later', lat: null, lng: null });
  });
});

describe('what happened before', () => {
  test('the streak runs back to the last order and skips stops that were never reached', () => {
    const visits = [
      noSale('2026-12-01', 'Shop closed'),
      noSale('2026-12-29', 'Has enough stock'),
      ordered('2026-12-08'),
      noSale('2026-12-15', 'Price too high'),
      notReached('2026-12-22'),
      noSale('2027-01-05', 'Has enough stock'),
    ];
    expect(describeStreak(noSaleStreak(visits), inEnglish)).toBe(
      'No sale on the last 3 visits: Has enough stock (2), Price too high',
    );
    expect(describeStreak(noSaleStreak([...visits, ordered(DAY)]), inEnglish)).toBeNull();
  });

  const asked = noSale('2026-12-28', 'Buyer not there', { followUpOn: '2027-01-04' });
  const sooner = noSale('2026-12-30', 'Buyer not there', { followUpOn: '2026-12-31' });
  const putOff = notReached('2027-01-04', { followUpOn: '2027-01-08' });

  test.each([
    ['a routine no-sale before its day', [noSale('2026-12-30', 'Shop closed')], [asked]],
    ['a stop that was never reached', [notReached('2027-01-04')], [asked]],
    ['an order on the day that is asked about', [ordered(DAY)], [asked]],
    ['another follow-up before its day', [sooner], [sooner, asked]],
    ['an order before its day', [ordered('2026-12-30')], []],
    ['a visit on its day', [noSale('2027-01-04', 'Shop closed')], []],
    ['being put off on its day', [putOff], [putOff]],
  ])('a follow-up after %s', (_, later, open) => {
    expect(openFollowUps([asked, ...later], DAY)).toEqual(open);
  });

  test('a follow-up lapses 90 days after its day', () => {
    expect(['2027-04-04', '2027-04-05'].map((day) => openFollowUps([asked], day).length)).toEqual([1, 0]);
  });

  test('the usual order is the average of those with a total, to the cent', () => {
    expect(usualOrderValue([{ total: 0.1 }, { total: null }, { total: 0.25 }], 2)).toBe(0.18);
    expect(usualOrderValue([{ total: 1_000 }, { total: 1_001 }], 0)).toBe(1_001);
    expect(usualOrderValue([{ total: null }], 2)).toBeNull();
  });
});

test('the next stop follows the one dealt with last, then goes back for those passed over', () => {
  const [first, third] = [visit('1'), visit('3')];
  expect(nextStopOf([first, third])).toBe(first);
  expect(nextStopOf([first, ordered('2', { visitedAt: '09:00' }), third])).toBe(third);
  expect(nextStopOf([first, ordered('2', { visitedAt: '09:00' }), third, ordered('4', { visitedAt: '10:00' })])).toBe(
    first,
  );
  expect(nextStopOf([ordered('2', { visitedAt: '09:00' })])).toBeNull();
});

test('the daily summary counts off-route visits as made, and stops never reached as not', () => {
  const planned = { routeId: 'R' };
  const visits = [
    ordered(DAY, planned),
    noSale(DAY, 'Shop closed', planned),
    notReached(DAY, planned),
    visit(DAY, planned),
    noSale(DAY, 'Shop closed'),
    ordered(DAY),
    visit('2027-01-05'),
  ];
  expect(dailySummaries(visits)).toEqual([
    {
      date: DAY,
      planned: 4,
      plannedMade: 2,
      made: 4,
      ordered: 2,
      noSale: 3,
      strikeRate: 0.5,
      compliance: 0.5,
      reasons: [
        { label: 'Shop closed', count: 2 },
        { label: 'Ran out of time', count: 1 },
      ],
    },
  ]);
});

test('a stop with no outcome is missed only once its seller has synced on a later day', () => {
  expect([null, DAY, '2027-01-07'].map((day) => resultOf(visit(DAY), day))).toEqual([
    'not_synced',
    'not_synced',
    'missed',
  ]);
});

test('the period before is as long as the period', () => {
  expect(periodBefore({ from: '2027-03-01', to: '2027-03-07' })).toEqual({ from: '2027-02-22', to: '2027-02-28' });
});

test('distances read in metres, then in kilometres', () => {
  expect([39.6, 999.6, 2_340].map((metres) => distanceText(metres, { number: String }))).toEqual([
    '40 m',
    '1 km',
    '2.3 km',
  ]);
});
