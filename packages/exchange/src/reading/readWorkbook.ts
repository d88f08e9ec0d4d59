import { type Cell, IMPORT_LIMITS } from '@sfr/contract';
import { unzip, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';

import { megabytesOf, refuseTooManyRows, type Sheet } from './sheet';
import { UnreadableFile } from './UnreadableFile';

const isPartOfTheTable = ({ name }: { name: string }) => name.endsWith('.xml') || name.endsWith('.rels');

const unpackedSizeOf = (bytes: Buffer): number => {
  let size = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      if (isPartOfTheTable(entry)) size += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  return size;
};

/** fflate unpacks no more than the sizes that the archive declares, so a workbook that lies about them gains nothing. */
const repack = (bytes: Buffer): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    unzip(bytes, { filter: isPartOfTheTable }, (error, parts) =>
      error ? reject(error) : resolve(Buffer.from(zipSync(parts, { level: 0 }))),
    );
  });

const cellOf = (value: unknown): Cell => (value instanceof Date ? value.toISOString().slice(0, 10) : (value as Cell));

/** Reads the named sheet, or else the first. */
export const readWorkbook = async (bytes: Buffer, sheetName: string | undefined): Promise<Sheet> => {
  try {
    if (unpackedSizeOf(bytes) > IMPORT_LIMITS.unpackedBytes) {
      const limit = megabytesOf(IMPORT_LIMITS.unpackedBytes);
      throw new UnreadableFile(`The workbook unpacks to more than ${limit}. Save the one sheet as CSV.`, true);
    }
    const rows = await readSheet(await repack(bytes), sheetName ?? 1);
    refuseTooManyRows(rows.length);
    return rows.map((cells) => cells.map(cellOf));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    const cause = (error as Error).message;
    throw new UnreadableFile(`The file cannot be read as an XLSX workbook (${cause}). Save it again as XLSX or CSV.`);
  }
};
