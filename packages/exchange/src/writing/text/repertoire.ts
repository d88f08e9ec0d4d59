import type { Layout } from '@sfr/contract';

export type Encoding = Layout['encoding'];

export const ENCODING_LABELS: Record<Encoding, string> = {
  'utf-8': 'UTF-8',
  'utf-8-bom': 'UTF-8 with a byte order mark',
  'windows-1252': 'Windows-1252',
  'iso-8859-1': 'ISO 8859-1',
  ascii: 'ASCII',
};

const LACKING: Partial<Record<Encoding, RegExp>> = {
  'windows-1252': /[^\t\r\n -~\u00a0-ÿ€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/gu,
  'iso-8859-1': /[^\t\r\n -~\u00a0-ÿ]/gu,
  ascii: /[^\t\r\n -~]/gu,
};

/** Characters that Unicode does not take apart into a letter and its accent. */
const PLAIN_SPELLINGS = new Map(
  Object.entries({
    ...{ ß: 'ss', æ: 'ae', Æ: 'AE', œ: 'oe', Œ: 'OE', ø: 'o', Ø: 'O', đ: 'd', Đ: 'D', ł: 'l', Ł: 'L', ı: 'i' },
    ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '–': '-', '—': '-', '€': 'EUR', '×': 'x' },
  }),
);

export const isUnicode = (encoding: Encoding): boolean => LACKING[encoding] === undefined;

export interface Respelling {
  text: string;
  /** The characters that the encoding lacks. */
  lacking: string[];
  /** One of them had no plainer spelling, and became a question mark. */
  isLossy: boolean;
}

/** The text in the characters that an encoding has, with as little changed as can be. */
export const respell = (original: string, encoding: Encoding): Respelling => {
  const pattern = LACKING[encoding];
  if (!pattern || original.search(pattern) < 0) return { text: original, lacking: [], isLossy: false };

  const lacking = new Set<string>();
  let isLossy = false;
  const text = original.normalize('NFC').replace(pattern, (character) => {
    lacking.add(character);
    const plain = PLAIN_SPELLINGS.get(character) ?? character.normalize('NFKD').replace(/\p{M}/gu, '');
    if (plain.search(pattern) < 0) return plain;
    isLossy = true;
    return '?';
  });
  return { text, lacking: [...lacking], isLossy };
};
