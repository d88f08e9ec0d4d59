import { type FileSettings, IMPORT_LIMITS } from '@sfr/contract';

import { readCsv } from './readCsv';
import { type FitOf, isEmptyRow, megabytesOf, type OpenedFile } from './sheet';
import { UnreadableFile } from './UnreadableFile';
import { readWorkbook } from './workbook/readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** What else accounting packages save their reports as. A workbook with a password starts as an old one does. */
const OTHER_FILES = {
  'application/pdf': /^%PDF-/,
  'application/vnd.ms-excel': /^\xd0\xcf.\xe0/,
  'text/html': /^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table|meta)/i,
};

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
  fitOf: FitOf = () => 0,
): Promise<OpenedFile> => {
  refuseLargeFile(bytes.length);
  const start = bytes.toString('latin1', 0, 100);
  const [mediaType] = Object.entries(OTHER_FILES).find(([, signature]) => signature.test(start)) ?? [];
  if (mediaType) throw new UnreadableFile({ code: 'file_not_a_table', params: { mediaType } });

  const opened = start.startsWith(ZIP_SIGNATURE)
    ? await readWorkbook(bytes, settings.sheet, fitOf)
    : { sheet: await readCsv(bytes, settings.separator, fitOf), notices: [] };
  if (opened.sheet.every(isEmptyRow)) throw new UnreadableFile({ code: 'file_empty' });
  return opened;
};
