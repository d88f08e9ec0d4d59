import { BUILT_IN_FORMATS } from '@sfr/contract';

import { contextOf, formatOf, frozen, ownFormat, recordsOf, textOf, defaultCodesOf } from '../../test/writing';

import { findFormat } from './findFormat';

const brief = (findings) =>
  findings.map(
    ({ blocking, kind, fix }) => `${blocking ? 'blocks' : 'notes'} ${kind}${fix ? ` ${fix.place} ${fix.key}` : ''}`,
  );

const check = (name, order, profile = {}) => brief(formatOf(name, profile).check(frozen(order)));

test('a name that is no format finds nothing', () => {
  expect(['nope', 'constructor'].map((name) => findFormat('orders', name, contextOf()))).toEqual([
    undefined,
    undefined,
  ]);
});

describe('codes', () => {
  test.each(BUILT_IN_FORMATS)('%s takes a plain order on its defaults, and again once they are confirmed', (name) => {
    const codes = [defaultCodesOf(name)];
    expect([...check(name, {}), ...check(name, { taxRate: 0 }), ...check(name, {}, { codes })]).toEqual([]);
    expect(brief(formatOf(name, { codes }).notices)).toEqual(name === 'odoo' ? ['notes ambiguous codes odoo'] : []);
  });

  test('a format that writes codes has a notice until they are confirmed', () => {
    expect(BUILT_IN_FORMATS.filter((name) => formatOf(name).notices.length === 0)).toEqual(['csv', 'xlsx', 'json']);
    expect(formatOf('sage50').notices[0].message).toContain('"4000", "T1"');
  });

  test.each(['xero', 'quickbooks-online', 'quickbooks-iif', 'sage50', 'odoo', 'tryton', 'ubl', 'siigo'])(
    '%s stops an order at a rate that has no confirmed code',
    (name) => {
      const profile = { codes: [defaultCodesOf(name)] };
      expect(check(name, { taxRate: 0.16, lines: [{}, {}] }, profile)).toEqual([`blocks missing_value codes ${name}`]);
    },
  );

  test('an untaxed order needs a code only where the target has one for it', () => {
    const untaxedIn = (format) => check(format, { taxRate: 0 }, { codes: [{ format, salesAccount: '4000' }] });
    expect(['tryton', 'sage50'].map(untaxedIn)).toEqual([[], ['blocks missing_value codes sage50']]);
  });

  test.each([
    ['xero', { salesAccount: '' }, 'missing_value'],
    ['xero', { salesAccount: '12345678901' }, 'too_long'],
    ['sage50', { taxCodes: [{ rate: 0.19, code: 'VAT' }] }, 'not_allowed'],
    ['odoo', { taxCodes: [{ rate: 0.19, code: 'VAT, standard' }] }, 'not_allowed'],
    ['journal', { salesAccount: 'income:shop  sales' }, 'not_allowed'],
    ['journal', { taxAccount: '' }, 'missing_value'],
  ])('%s refuses %j', (name, change, kind) => {
    const codes = [{ ...defaultCodesOf(name), ...change }];
    expect(check(name, {}, { codes })).toEqual([`blocks ${kind} codes ${name}`]);
  });
});

describe('lengths', () => {
  test.each([
    ['sage50', 8, (code) => ({ customer: { code } }), 'customer C1'],
    ['quickbooks-iif', 41, (name) => ({ customer: { name } }), 'customer C1'],
    ['quickbooks-iif', 11, (documentName) => ({ documentName }), 'numbering quickbooks-iif'],
    ['quickbooks-online', 21, (documentName) => ({ documentName }), 'numbering quickbooks-online'],
    ['xero', 30, (accountingCode) => ({ lines: [{}, { productCode: 'P9', accountingCode }] }), 'product P9'],
  ])('%s takes an identifier of %i characters, and stops a longer one', (name, most, orderWith, fix) => {
    expect(check(name, orderWith('X'.repeat(most)))).toEqual([]);
    expect(check(name, orderWith('X'.repeat(most + 1)))).toEqual([`blocks too_long ${fix}`]);
  });

  test('free text is shortened, with a note', async () => {
    const order = { customer: { name: 'N'.repeat(61) } };
    expect(check('sage50', order)).toEqual(['notes too_long customer C1']);
    expect(recordsOf(await textOf(formatOf('sage50'), frozen(order)))[0].Details).toBe('N'.repeat(60));
  });

  test('a figure that is wider than its column stops the order', () => {
    const format = ownFormat({ file: 'fixed-width', columns: [{ heading: 'Net', field: 'net', width: 5 }] });
    expect([5, 50].map((unitPrice) => brief(format.check(frozen({ lines: [{ unitPrice }] }))))).toEqual([
      [],
      ['blocks too_long layout Own'],
    ]);
  });

  test('an order that no file can hold waits', () => {
    const withLines = (count) => check('xero', { lines: Array(count).fill({}) });
    expect([499, 500].map(withLines)).toEqual([[], ['blocks too_many_rows']]);
  });
});

describe('characters', () => {
  test.each([
    ['quickbooks-iif', { customer: { name: 'Taquería' } }, 'notes encoding customer C1'],
    ['quickbooks-iif', { customer: { name: '茶館' } }, 'blocks encoding customer C1'],
    ['quickbooks-iif', { lines: [{ productCode: 'PIÑA' }] }, 'blocks encoding product PIÑA'],
    ['quickbooks-iif', { lines: [{ productName: '茶' }] }, 'notes encoding product P1'],
    ['sage50', { customer: { code: 'A B' } }, 'blocks not_allowed customer C1'],
    ['journal', { customer: { name: 'A; B' } }, 'notes not_allowed customer C1'],
  ])('%s with %j %s', (name, order, finding) => {
    expect(check(name, order)).toEqual([finding]);
  });

  test.each(['xero', 'quickbooks-online', 'quickbooks-iif', 'odoo', 'tryton'])(
    '%s asks for an accounting name where the guard would change the one that it matches on',
    (name) => {
      expect(check(name, { customer: { name: '+Plus Market' } })).toEqual(['blocks formula customer C1']);
    },
  );

  test.each(['csv', 'xlsx', 'json'])('%s takes any order unread', (name) => {
    expect(formatOf(name).needsCheck).toBe(false);
    expect(check(name, { customer: { name: '=茶'.repeat(100) } })).toEqual([]);
  });
});

describe('rounding', () => {
  const differenceIn = (name, order) =>
    formatOf(name)
      .check(frozen(order))
      .map((finding) => finding.difference);

  test('Odoo, rounding tax per line, shows 11.44 for 11.45; Xero is given the tax', () => {
    const order = { taxRate: 0.15, lines: [25.06, 25.61, 25.63].map((unitPrice) => ({ qty: 1, unitPrice })) };
    expect(differenceIn('odoo', order)).toEqual([{ net: 0, tax: -0.01, total: -0.01 }]);
    expect(differenceIn('xero', order)).toEqual([]);
  });

  test('Tryton rounds halves to even: 0.125 to 0.12, but 0.135 to 0.14', () => {
    const withPrice = (unitPrice) => differenceIn('tryton', { taxRate: 0, lines: [{ qty: 1, unitPrice }] });
    expect([0.125, 0.135].map(withPrice)).toEqual([[{ net: -0.01, tax: 0, total: -0.01 }], []]);
  });

  test("an own layout keeps its base's rules", () => {
    const format = ownFormat({ basedOn: 'tryton', columns: [{ heading: 'price', field: 'net_price' }] });
    expect(brief(format.check(frozen({ lines: [{ qty: 1, unitPrice: 0.125 }] })))).toEqual(['notes rounding']);
  });
});
