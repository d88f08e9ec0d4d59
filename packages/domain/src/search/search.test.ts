import fc from 'fast-check';

import type { Product } from '../catalogue';
import { inOneGo } from '../steps';

import { createBarcodeLookup } from './createBarcodeLookup';
import { createSearch } from './createSearch';
import { buildProductSearch } from './searches';

const createProductSearch = (items) => inOneGo(buildProductSearch(items));

const product = (code: string, name: string, barcode: string | null = null, active = true) =>
  ({ id: code, code, name, barcode, active }) as Product;

const codesOf = (products: readonly Product[]) => products.map(({ code }) => code);

describe('product search', () => {
  const search = createProductSearch([
    product('10', 'Zumo de limón'),
    product('20', 'Café molido 10 oz', '7701234567890'),
    product('30', 'Ázucar (1 kg)'),
  ]);

  test.each([
    ['', ['30', '20', '10']],
    ['MOLIDO  cafe', ['20']],
    ['límon', ['10']],
    ['(1', ['30']],
    ['10', ['10', '20']],
    ['07701234567890', ['20']],
    ['tea', []],
  ])('%p finds %p', (query, codes) => {
    expect(codesOf(search(query))).toEqual(codes);
  });

  test('typing on and deleting give what a plain scan gives', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength: 6 });
    const keys = fc.array(fc.constantFrom('a', 'b', ' ', 'delete'), { maxLength: 12 });
    fc.assert(
      fc.property(fc.array(text), keys, (names, pressed) => {
        const typed = createSearch(names, { name: (name) => name, details: () => '' });
        let query = '';
        for (const key of pressed) {
          query = key === 'delete' ? query.slice(0, -1) : query + key;
          const words = query.split(' ');
          expect(typed(query)).toEqual(names.filter((name) => words.every((word) => name.includes(word))).sort());
        }
      }),
    );
  });
});

describe('barcodes', () => {
  test.each([
    ['050000463916', '0050000463916'],
    ['0050000463916', '050000463916'],
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '0012345000065'],
    ['042100005264', '04252614'],
  ])('%s scanned and %s stored are one product', (scanned, stored) => {
    expect(createBarcodeLookup([product('A', 'A', stored)])(scanned)?.code).toBe('A');
  });

  test('an exact match wins, then a product that is still sold; short and lettered codes are never padded', () => {
    const find = createBarcodeLookup([
      product('retired', '', '12345670', false),
      product('short', '', '12345670'),
      product('long', '', '0000012345670'),
      product('own', '', '007'),
    ]);

    expect(['12345670', '0000012345670', '007', '7', ''].map((code) => find(code)?.code)).toEqual([
      'short',
      'long',
      'own',
      undefined,
      undefined,
    ]);
  });
});
