import type { FileSettings } from '@sfr/contract';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { refuseTooManyRows, type Sheet } from './sheet';
import { UnreadableFile } from './UnreadableFile';

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const SEPARATORS = { comma: ',', semicolon: ';', tab: '\t', bar: '|' } as const;
const CHUNK_LENGTH = 512 * 1024;

const decode = (bytes: Buffer): string => {
  const { encoding, mimeType } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (encoding === null) {
    throw new UnreadableFile(`The file reads as ${mimeType}, not as a table. Save it as CSV or XLSX.`);
  }
  return iconv.decode(bytes, encoding);
};

// Empty rows would spoil the parser's guess, but must stay in the table to keep its row numbers.
const separatorOf = (text: string): string =>
  Papa.parse(text.slice(0, CHUNK_LENGTH), {
    preview: 1,
    skipEmptyLines: 'greedy',
    delimitersToGuess: Object.values(SEPARATORS),
  }).meta.delimiter;

/** Parses a chunk at a time, so that the server answers sellers in between. */
export const readCsv = (bytes: Buffer, separator: FileSettings['separator']): Promise<Sheet> =>
  new Promise((resolve, reject) => {
    const text = decode(bytes);
    const sheet: Sheet = [];

    const take = ({ data, errors }: Papa.ParseResult<string[]>) => {
      // An error on the row that the chunk cut short says nothing: that row is parsed again with the next chunk.
      const broken = errors.find(({ row }) => row !== undefined && row < data.length);
      if (broken) {
        const row = sheet.length + (broken.row ?? 0) + 1;
        throw new UnreadableFile(`Row ${row} has a quotation mark that is not closed where its cell ends.`);
      }
      for (const cells of data) sheet.push(cells);
      refuseTooManyRows(sheet.length);
    };

    Papa.parse<string[]>(text, {
      delimiter: separator ? SEPARATORS[separator] : separatorOf(text),
      chunkSize: CHUNK_LENGTH,
      chunk: (results: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        try {
          take(results);
          setImmediate(() => parser.resume());
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(sheet),
    });
  });
