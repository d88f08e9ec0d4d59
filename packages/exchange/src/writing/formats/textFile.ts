import iconv from 'iconv-lite';

import type { FileWriter } from '../exportFormat';
import { type Encoding, isUnicode } from '../text/repertoire';

interface TextParts<Frozen> {
  encoding?: Encoding;
  start?: string;
  textOf: (documents: readonly Frozen[]) => string;
  end?: string;
}

export const openTextFile = <Frozen>({
  encoding = 'utf-8',
  start = '',
  textOf,
  end = '',
}: TextParts<Frozen>): FileWriter<Frozen> => {
  const encode = (text: string) => (isUnicode(encoding) ? Buffer.from(text) : iconv.encode(text, encoding));
  let unwritten = start;
  return {
    add: (documents) => {
      const text = unwritten + textOf(documents);
      unwritten = '';
      return encode(text);
    },
    close: () => encode(end),
  };
};
