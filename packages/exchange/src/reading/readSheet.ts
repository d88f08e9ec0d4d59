import { type FileSettings, IMPORT_LIMITS } from '@sfr/contract';
import type { Message } from '@sfr/messages';

import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { isEmptyRow, megabytesOf, type Sheet } from './sheet';
import { UnreadableFile } from './UnreadableFile';

const ZIP_SIGNATURE = 'PK\x03\x04';

const emptyFile = () => new UnreadableFile({ code: 'file_empty' });

export const refuseLargeFile = (byteLength: number): void => {
  if (byteLength <= IMPORT_LIMITS.fileBytes) return;
  throw new UnreadableFile(
    { code: 'file_too_large', params: { megabytes: megabytesOf(IMPORT_LIMITS.fileBytes) } },
    true,
  );
};

/** The cells of a CSV file or an XLSX workbook, whatever the file is called. */
export const readSheet = async (
  bytes: Buffer,
  settings: Pick<FileSettings, 'separator' | 'sheet'> = {},
  notices: Message[] = [],
) => {
  refuseLargeFile(bytes.length);
  if (bytes.length === 0) throw emptyFile();

  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const sheet: Sheet = await (isWorkbook
    ? readWorkbook(bytes, settings.sheet, notices)
    : readCsv(bytes, settings.separator));
  if (sheet.every(isEmptyRow)) throw emptyFile();
  return sheet;
};
