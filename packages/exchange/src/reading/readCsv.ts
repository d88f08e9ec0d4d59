import type { FileSettings } from '@sfr/contract';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { isEmptyRow, refuseTooManyRows, type Sheet } from './sheet';
import { UnreadableFile } from './UnreadableFile';

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const SEPARATORS = { comma: ',', semicolon: ';', tab: '\t', bar: '|' } as const;
const CHUNK_LENGTH = 512 * 1024;
const SPREADSHEET_ROWS = 1_048_576;
const NO_CELLS: string[] = [];

const decode = (bytes: Buffer): string => {
  const { encoding, mimeType } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (encoding === null) {
    throw new UnreadableFile({ code: 'file_not_a_table', params: { mediaType: mimeType ?? '' } });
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
    const text = decode(bytes).replace(/\r\n?/g, '\n');
    const sheet: Sheet = [];
    let filledRows = 0;

    const take = ({ data, errors }: Papa.ParseResult<string[]>) => {
      // An error on the row that the chunk cut short says nothing: that row is parsed again with the next chunk.
      const broken = errors.find(({ row }) => row !== undefined && row < data.length);
      const isEndless = data.length === 0 && text.length > CHUNK_LENGTH;
      if (broken || isEndless) {
        const row = sheet.length + (broken?.row ?? 0) + 1;
        throw new UnreadableFile({ code: 'file_open_quote', params: { row } });
      }
      for (const cells of data) {
        const isFilled = !isEmptyRow(cells);
        sheet.push(isFilled ? cells : NO_CELLS);
        if (isFilled) filledRows += 1;
      }
      // A spreadsheet can save a million empty rows under the table.
      refuseTooManyRows(Math.max(filledRows, sheet.length - SPREADSHEET_ROWS));
    };

    Papa.parse<string[]>(text, {
      delimiter: separator ? SEPARATORS[separator] : separatorOf(text),
      newline: '\n',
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
