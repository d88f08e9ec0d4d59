import { createTranslator } from './createTranslator';
import { inEnglish } from './inEnglish';
import { knownOr, plainText } from './message';
import { languageOf, localeFor } from './wording';

const marked = (style) => (value) => `${style}(${value})`;
const figures = Object.fromEntries(
  ['number', 'money', 'price', 'percent', 'day', 'longDay', 'time', 'moment'].map((style) => [style, marked(style)]),
);
const inSpanish = createTranslator('es', figures);

describe('a translator', () => {
  const orders = {
    en: '{count, plural, one {# order} other {# orders}}',
    es: '{count, plural, one {# pedido} other {# pedidos}}',
  };

  it('picks the plural of its language', () => {
    expect([0, 1, 2].map((count) => inEnglish(orders, { count }))).toEqual(['0 orders', '1 order', '2 orders']);
    expect(inSpanish(orders, { count: 1 })).toBe('number(1) pedido');
    expect(inSpanish(orders, { count: 1_000_000 })).toBe('number(1000000) pedidos');
  });

  it('writes each figure in the style that the text names', () => {
    const due = { en: '', es: '{total, number, money} al {rate, number, percent} vence el {day, date, day}' };
    expect(inSpanish(due, { total: 12.5, rate: 0.19, day: '2027-01-06' })).toBe(
      'money(12.5) al percent(0.19) vence el day(2027-01-06)',
    );
  });

  it('words the messages inside a message, and joins lists', () => {
    const wording = { en: '{names}: {causes}', es: '' };
    const causes = [{ code: 'no_such_address' }, plainText('typed')];
    expect(inEnglish(wording, { names: ['A', 'B'], causes })).toBe('A, B: There is nothing at this address; typed');
  });

  it("leaves a person's text as it is", () => {
    const typed = "<b>{count}</b> '#' $&";
    expect(inSpanish(plainText(typed))).toBe(typed);
  });

  it('falls back on the English words of a code that it does not know', () => {
    expect(inSpanish(knownOr({ code: 'from_a_later_version' }, 'Not today'))).toBe('Not today');
    expect(inSpanish(knownOr({ code: 'no_such_address' }, 'Not today'))).toBe('No hay nada en esta dirección');
  });
});

it.each([
  ['es-CO', 'es'],
  ['ES_419', 'es'],
  ['en-GB', 'en'],
  ['est', 'en'],
  ['fr', 'en'],
])('reads the locale %s as %s', (locale, language) => expect(languageOf(locale)).toBe(language));

it.each([
  ['es', 'es-CO', 'es-CO'],
  ['es', 'en-US', 'es-US'],
  ['en', 'zh-Hant-TW', 'en-TW'],
  ['en', 'fr', 'en'],
])('speaks %s on a device set to %s as %s', (language, device, locale) =>
  expect(localeFor(language, device)).toBe(locale),
);
