import { foldText } from '@sfr/domain';

import { writtenIn } from '../cellText';
import { parseDay } from '../parseDay';
import { BadCell } from '../reading';
import type { Field, Line } from '../readLines';

const LINES_SAMPLED = 200;
const NUMBER_LIKE = /^(?=.*\d)[\p{L}\d][\p{L}\d/#_ -]{0,29}$/u;
const OTHER_HEADING =
  /\b(days?|dias|age|aging|ageing|edad|mora|tel\w*|phone|celular|total|amount|valor|paid|abonos?|terms|plazo)\b|\d/;

const isNumberLike = (text: string) =>
  NUMBER_LIKE.test(text) && (/^\d+$/.test(text) || parseDay(text) instanceof BadCell);

/** The unread heading whose cells look like documents' numbers: nearly all filled, and nearly all different. */
export const likelyNumberHeading = (names: string[], fields: Field[], documents: Line[]): string | undefined => {
  const sample = documents.slice(0, LINES_SAMPLED);
  const read = new Set(fields.map(({ cellIndex }) => cellIndex));
  return names.find((name, cellIndex) => {
    if (read.has(cellIndex) || OTHER_HEADING.test(foldText(name.replace(/\[.*/, '')))) return false;
    const numbers = new Set(sample.map(({ cells }) => writtenIn(cells[cellIndex])).filter(isNumberLike));
    return numbers.size > sample.length / 2;
  });
};
