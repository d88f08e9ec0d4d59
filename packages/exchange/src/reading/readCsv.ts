import type { FileSettings } from '@sfr/contract';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import {
  type FitOf,
  isEmptyRow,
  NO_CELLS,
  refuseLargeSheet,
  type Sheet,
  SPREADSHEET_ROWS,
  TOP_ROWS,
  weightOf,
} from './sheet';
import { UnreadableFile } from './UnreadableFile';

const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
const SEPARATORS = { comma: ',', semicolon: ';', tab: '\t', bar: '|' } as const;
const CHUNK_LENGTH = 512 * 1024;
const TEXTS_REMEMBERED = 100_000;
const SHORTEST_VIEW = 13;

/** The detector takes a text that starts with "BM" or "MZ" for a picture or a program. Two spaces keep UTF-16 in step. */
const MARGIN = Buffer.from('  ');

/** How other code pages look in Windows-1252: a Cyrillic word is all accented letters, and DOS's "ñ" is "¤". */
const GARBLED = /(?<![A-Za-zÀ-ÿ])[À-ÖØ-öø-ÿ][À-ÿ]{2,40}(?![A-Za-zÀ-ÿ])|[a-z][¤¢‡‚][a-z]/;

const decode = (bytes: Buffer): string => {
  const { encoding, mimeType } = chardet.detect(Buffer.concat([MARGIN, bytes]), {
    includeEncodings: ENCODINGS,
    maxBytes: MARGIN.length + bytes.length,
  });
  if (encoding === null) {
    throw new UnreadableFile({ code: 'file_not_a_table', params: { mediaType: mimeType ?? '' } });
  }
  const text = iconv.decode(bytes, encoding);
  const [garbled] = (encoding.startsWith('utf') ? null : GARBLED.exec(text)) ?? [];
  if (garbled) throw new UnreadableFile({ code: 'file_other_encoding', params: { garbled } });
  return text;
};

/** The one under which the most headings are found; failing that, the one that parts the most rows. */
const separatorOf = (text: string, fitOf: FitOf): string => {
  const trials = Object.values(SEPARATORS).map((delimiter) => {
    const top = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), { delimiter, newline: '\n', preview: TOP_ROWS }).data;
    return { delimiter, fit: fitOf(top), parted: top.filter((cells) => cells.length > 1).length };
  });
  return trials.sort((a, b) => b.fit - a.fit || b.parted - a.parted)[0]?.delimiter ?? SEPARATORS.comma;
};

/**
 * The parser makes a new text for every cell, and a long one is a view that keeps the whole file in memory. So cells
 * share the texts that repeat, and the long ones are copied.
 */
const createSharer = () => {
  const texts = new Map<string, string>();
  return (cell: string): string => {
    const shared = texts.get(cell);
    if (shared !== undefined) return shared;
    if (texts.size === TEXTS_REMEMBERED) texts.clear();
    const text = cell.length < SHORTEST_VIEW ? cell : Buffer.from(cell).toString();
    texts.set(text, text);
    return text;
  };
};

/** Parses a chunk at a time, so that the server answers sellers in between. */
export const readCsv = (bytes: Buffer, separator: FileSettings['separator'], fitOf: FitOf): Promise<Sheet> =>
  new Promise((resolve, reject) => {
    const text = decode(bytes).replace(/\r\n?/g, '\n');
    const sheet: Sheet = [];
    const share = createSharer();
    let filledRows = 0;
    let cellCount = 0;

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
        sheet.push(isFilled ? cells.map(share) : NO_CELLS);
        if (!isFilled) continue;
        filledRows += 1;
        cellCount += weightOf(cells);
      }
      // A spreadsheet can save a million empty rows under the table.
      refuseLargeSheet(Math.max(filledRows, sheet.length - SPREADSHEET_ROWS), cellCount);
    };

    Papa.parse<string[]>(text, {
      delimiter: separator ? SEPARATORS[separator] : separatorOf(text, fitOf),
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
