import { foldText, groupBy } from '@sfr/domain';
import { type RawBuilder, sql as fragment } from 'kysely';

import type { DialectName } from '../../../db/dialectOf';

/** Latin, Greek and Cyrillic. */
const LETTERS_FOLDED = 0x530;

const isLetter = (character: string) => /\p{L}/u.test(character);

const SPELLINGS = groupBy(
  Array.from({ length: LETTERS_FOLDED }, (_, code) => String.fromCharCode(code)).filter(isLetter),
  foldText,
);

const patternOf = (word: string, literal: (character: string) => string): string =>
  [...word.normalize()]
    .map((character) => {
      const spellings = SPELLINGS.get(foldText(character));
      return spellings ? `[${spellings.join('')}]` : literal(character);
    })
    .join('');

/** Whether a text holds the word, whatever its case and accents. Neither database folds accents, so "n" is `[NnÑñ…]`. */
export const holdsWord = (dialect: DialectName, text: RawBuilder<unknown>, word: string) =>
  dialect === 'sqlite'
    ? fragment`${text} glob ${`*${patternOf(word, (character) => character.replace(/[*?[]/, '[$&]'))}*`}`
    : fragment`${text} ~ ${patternOf(word, (character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'))}`;
