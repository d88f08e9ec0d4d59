import { foldText } from '@sfr/domain';

import { type FitOf, type OpenedFile, TOP_ROWS } from '../sheet';
import { UnreadableFile } from '../UnreadableFile';

import { openArchive } from './openArchive';
import { readCells } from './readCells';
import { readContents } from './readContents';

const SHEETS_SEARCHED = 50;

const readChosenSheet = async (bytes: Buffer, name: string | undefined, fitOf: FitOf): Promise<OpenedFile> => {
  const readPart = await openArchive(bytes);
  const contents = await readContents(readPart);

  if (name !== undefined) {
    const named = contents.sheets.find((sheet) => foldText(sheet.name).trim() === foldText(name).trim());
    if (named) return { sheet: await readCells(readPart, contents, named.path), notices: [] };
    const sheets = contents.sheets.slice(0, SHEETS_SEARCHED).map((sheet) => sheet.name);
    throw new UnreadableFile({ code: 'workbook_no_such_sheet', params: { sheet: name, sheets } });
  }

  const filled = [];
  for (const sheet of contents.sheets.filter(({ isHidden }) => !isHidden).slice(0, SHEETS_SEARCHED)) {
    const top = await readCells(readPart, contents, sheet.path, TOP_ROWS);
    if (top.length > 0) filled.push({ ...sheet, hasHeadings: fitOf(top) > 1 });
  }
  const chosen = filled.find(({ hasHeadings }) => hasHeadings) ?? filled[0];
  if (!chosen) return { sheet: [], notices: [] };

  const others = { code: 'workbook_other_sheets', params: { count: filled.length, sheet: chosen.name } } as const;
  return { sheet: await readCells(readPart, contents, chosen.path), notices: filled.length > 1 ? [others] : [] };
};

/** Reads the named sheet. With none named it reads the first that has headings, and says so if others hold anything. */
export const readWorkbook: typeof readChosenSheet = (...call) =>
  readChosenSheet(...call).catch((error: unknown) => {
    throw error instanceof UnreadableFile ? error : new UnreadableFile({ code: 'workbook_unreadable' });
  });
