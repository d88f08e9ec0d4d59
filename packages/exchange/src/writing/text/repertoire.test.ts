import iconv from 'iconv-lite';

import { respell } from './repertoire';

test.each(['windows-1252', 'iso-8859-1', 'ascii'])(
  '%s lacks exactly the characters that iconv cannot write',
  (name) => {
    const printable = Array.from({ length: 0x2200 }, (_, code) => String.fromCharCode(code)).filter((character) =>
      /\P{Cc}/u.test(character),
    );
    const survives = (text) => iconv.decode(iconv.encode(text, name), name) === text;

    expect(
      printable.filter((character) => survives(character) !== (respell(character, name).text === character)),
    ).toEqual([]);
    expect(printable.filter((character) => !survives(respell(character, name).text))).toEqual([]);
  },
);

test('an accent typed apart from its letter is joined to it, not lost', () => {
  expect(respell('Cafe\u0301', 'windows-1252')).toEqual({ text: 'Café', lacking: [], isLossy: false });
});

test('letters lose their accents, and only what has no plainer spelling is lost', () => {
  expect(respell('Großmärkte', 'ascii')).toEqual({ text: 'Grossmarkte', lacking: ['ß', 'ä'], isLossy: false });
  expect(respell('茶 shop', 'ascii')).toEqual({ text: '? shop', lacking: ['茶'], isLossy: true });
});
