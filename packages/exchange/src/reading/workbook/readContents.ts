import path from 'node:path';

import { IMPORT_LIMITS } from '@sfr/contract';

import { UnreadableFile } from '../UnreadableFile';

import { type NumberReader, numberReaderOf } from './numberReaderOf';
import type { ReadPart } from './openArchive';

const MOST_SHEETS = 1_000;
/** Excel's own limit. */
const MOST_STYLES = 65_490;
const SHORTEST_SLICE = 13;

/** What the cells of every sheet refer to. */
export interface Contents {
  sheets: { name: string; path: string; isHidden: boolean }[];
  texts: string[];
  /** By the number of a cell's style. */
  numberReaders: NumberReader[];
}

/** A long substring keeps the whole chunk that it was cut from in memory. A copy does not. */
export const cellTextOf = (xmlText: string): string => {
  const text = xmlText.replace(/_x([\dA-F]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))).trim();
  return text.length < SHORTEST_SLICE ? text : Buffer.from(text).toString();
};

const readSheets = async (readPart: ReadPart) => {
  const targets = new Map<string | undefined, string>();
  await readPart('xl/_rels/workbook.xml.rels', {
    open: (name, { Id, Target = '' }) => {
      if (name === 'Relationship') targets.set(Id, path.posix.resolve('/xl', Target).slice(1));
    },
    isDone: () => targets.size > MOST_STYLES,
  });

  const sheets: Contents['sheets'] = [];
  let startsIn1904 = false;
  await readPart('xl/workbook.xml', {
    open: (element, attributes) => {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (element === 'workbookPr') startsIn1904 ||= date1904 === '1' || date1904 === 'true';
      if (element !== 'sheet') return;
      const [, id] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      sheets.push({ name, path: targets.get(id) ?? '', isHidden: state !== 'visible' });
      targets.delete(id);
    },
    isDone: () => sheets.length > MOST_SHEETS,
  });
  if (sheets.length === 0) throw new Error('There is no sheet');
  return { sheets, startsIn1904 };
};

const readTexts = async (readPart: ReadPart): Promise<string[]> => {
  const texts: string[] = [];
  let runs = '';
  let isPronunciation = false;
  await readPart('xl/sharedStrings.xml', {
    open: (name) => (isPronunciation ||= name === 'rPh'),
    close: (name, text) => {
      if (name === 't' && !isPronunciation) runs += text;
      if (name !== 'si') return;
      if (texts.push(cellTextOf(runs)) > IMPORT_LIMITS.cells)
        throw new UnreadableFile({ code: 'file_too_many_cells' }, true);
      runs = '';
      isPronunciation = false;
    },
  });
  return texts;
};

const readNumberReaders = async (readPart: ReadPart, startsIn1904: boolean): Promise<NumberReader[]> => {
  const patterns = new Map<string | undefined, string | undefined>();
  const formatIds: string[] = [];
  let isInCellStyles = false;
  let isDone = false;
  await readPart('xl/styles.xml', {
    open: (name, { numFmtId = '0', formatCode }) => {
      isInCellStyles ||= name === 'cellXfs';
      if (isDone) return;
      if (name === 'numFmt') patterns.set(numFmtId, formatCode);
      if (name === 'xf' && isInCellStyles) formatIds.push(numFmtId);
    },
    close: (name) => (isDone ||= name === 'cellXfs'),
    isDone: () => isDone || formatIds.length + patterns.size > 2 * MOST_STYLES,
  });
  const readers = new Map(
    [...new Set(formatIds)].map((id) => [id, numberReaderOf(patterns.get(id) ?? Number(id), startsIn1904)]),
  );
  return formatIds.flatMap((id) => readers.get(id) ?? []);
};

export const readContents = async (readPart: ReadPart): Promise<Contents> => {
  const { sheets, startsIn1904 } = await readSheets(readPart);
  return { sheets, texts: await readTexts(readPart), numberReaders: await readNumberReaders(readPart, startsIn1904) };
};
