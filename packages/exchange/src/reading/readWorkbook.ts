import { promisify } from 'node:util';

import { type Cell, IMPORT_LIMITS } from '@sfr/contract';
import { type Message, plainText } from '@sfr/messages';
import { type AsyncUnzipOptions, unzip, type Unzipped, unzipSync, zipSync } from 'fflate';
import { readSheet, SheetNotFoundError } from 'read-excel-file/node';

import { forEachPaced } from './forEachPaced';
import { megabytesOf, refuseTooManyRows, type Sheet } from './sheet';
import { UnreadableFile } from './UnreadableFile';
import { withPaddedNumbersAsText } from './withPaddedNumbersAsText';

const LARGEST_AREA = 30_000_000;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const IMPOSSIBLE_ROW = /\br=["'][A-Z]*\d{8}/;

const isPartOfTheTable = ({ name }: { name: string }) => name.endsWith('.xml') || name.endsWith('.rels');

/** fflate unpacks no more than the sizes that the archive declares, so a workbook gains nothing by lying about them. */
const unpack = (bytes: Buffer): Promise<Unzipped> => {
  let size = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      if (isPartOfTheTable(entry)) size += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  if (size > IMPORT_LIMITS.unpackedBytes) {
    const megabytes = megabytesOf(IMPORT_LIMITS.unpackedBytes);
    throw new UnreadableFile({ code: 'workbook_too_large', params: { megabytes } }, true);
  }
  return promisify<Buffer, AsyncUnzipOptions, Unzipped>(unzip)(bytes, { filter: isPartOfTheTable });
};

const columnNumberOf = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills in every cell up to the farthest one, so a stray value in a sheet's last corner would take all memory. */
const refuseFarCells = async (xml: string): Promise<void> => {
  if (IMPOSSIBLE_ROW.test(xml)) throw new Error('it has more rows than a sheet can');

  let columns = 0;
  let rows = 0;
  await forEachPaced(xml.matchAll(FILLED_CELL), ([, letters = '', row]) => {
    columns = Math.max(columns, columnNumberOf(letters));
    rows = Math.max(rows, Number(row));
    if (columns * rows > LARGEST_AREA) {
      throw new UnreadableFile({ code: 'workbook_far_cell', params: { cell: `${letters}${row}` } }, true);
    }
  });
};

/** The reader takes a failed formula for a blank, and a blank clears what is stored. As text, #N/A is refused instead. */
const withErrorsAsText = (xml: string): string => xml.replaceAll(' t="e"', ' t="str"');

const cellOf = (value: unknown): Cell => (value instanceof Date ? value.toISOString().slice(0, 10) : (value as Cell));

/** Reads the named sheet. With none named it reads the first, and says so if others hold anything. */
export const readWorkbook = async (
  bytes: Buffer,
  sheetName: string | undefined,
  notices: Message[],
): Promise<Sheet> => {
  try {
    const parts = await unpack(bytes);
    const styles = Buffer.from(parts['xl/styles.xml'] ?? []).toString('latin1');
    let filledSheets = 0;
    for (const [name, part] of Object.entries(parts)) {
      const xml = Buffer.from(part).toString('latin1');
      await refuseFarCells(xml);
      if (name.includes('/worksheets/') && xml.search(FILLED_CELL) >= 0) filledSheets += 1;
      parts[name] = Buffer.from(withPaddedNumbersAsText(withErrorsAsText(xml), styles), 'latin1');
    }
    if (sheetName === undefined && filledSheets > 1) {
      notices.push({ code: 'workbook_other_sheets', params: { count: filledSheets } });
    }
    // The reader gets the parts that were checked, not the sender's archive.
    const rows = await readSheet(Buffer.from(zipSync(parts, { level: 0 })), sheetName ?? 1);
    refuseTooManyRows(rows.length);
    return rows.map((cells) => cells.map(cellOf));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    if (error instanceof SheetNotFoundError) throw new UnreadableFile(plainText(error.message));
    throw new UnreadableFile({ code: 'workbook_unreadable' });
  }
};
