import fc from 'fast-check';
import Papa from 'papaparse';

import { csvText, delimitedText, guardFormula, unguardFormula } from './csv';

test.each(['=1+1', '+57 300', '-x', '@SUM(A1)', '\t=1', ' =1', '=a\nb'])('%j is guarded', (text) => {
  expect(guardFormula(text)).toBe(`'${text}`);
});

test.each(['', 'a=1', "'Tis", '007'])('%j is left alone both ways', (text) => {
  expect([guardFormula(text), unguardFormula(text)]).toEqual([text, text]);
});

test('unguarding gives any text back, also one that looks guarded already', () => {
  const awkward = fc.string({ unit: fc.constantFrom("'", '=', '-', ' ', '\t', 'a'), maxLength: 5 });
  fc.assert(
    fc.property(awkward, (text) => unguardFormula(guardFormula(text)) === text),
    { numRuns: 500 },
  );
});

test('a negative number stays a number beside guarded text', () => {
  expect(csvText([['-5', -5, null, 'a,"b"']])).toBe(`'-5,-5,,"a,""b"""\r\n`);
});

test.each([',', ';', '\t', '|'])('with %j between them, any cells are read back as they were', (delimiter) => {
  const cell = fc.string({ unit: fc.constantFrom('"', ',', ';', '\t', '|', '\r', '\n', ' ', 'a'), maxLength: 4 });
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell), { minLength: 1 }), (rows) => {
      const { data } = Papa.parse(delimitedText(rows, delimiter), { delimiter, newline: '\r\n', skipEmptyLines: true });
      expect(data).toEqual(rows);
    }),
  );
});
