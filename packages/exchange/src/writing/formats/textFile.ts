import iconv from 'iconv-lite';

import type { FrozenOrder } from '../frozenOrder';
import type { FileWriter } from '../orderFormat';
import { type Encoding, isUnicode } from '../text/repertoire';

interface TextParts {
  encoding?: Encoding;
  start?: string;
  textOf: (orders: readonly FrozenOrder[]) => string;
  end?: string;
}

export const openTextFile = ({ encoding = 'utf-8', start = '', textOf, end = '' }: TextParts): FileWriter => {
  const encode = (text: string) => (isUnicode(encoding) ? Buffer.from(text) : iconv.encode(text, encoding));
  let unwritten = start;
  return {
    add: (orders) => {
      const text = unwritten + textOf(orders);
      unwritten = '';
      return encode(text);
    },
    close: () => encode(end),
  };
};
