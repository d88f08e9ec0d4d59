import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Language, Wording } from '@sfr/messages';

const ROOT = path.resolve(__dirname, '../..');

const wordings = execFileSync('git', ['grep', '-l', '--untracked', '= defineWords(', '*/src/*', ':!*.test.ts'], {
  cwd: ROOT,
  encoding: 'utf8',
})
  .trim()
  .split('\n')
  .flatMap((file) => Object.values<Record<string, Wording>>(require(path.join(ROOT, file))))
  .flatMap((catalogue) => Object.values(catalogue));

const wordsIn = (text: string) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

/** ICU's own words, and what a text quotes from another program. */
const NOT_PROSE = /\{\w+(, \w+)*[,}]|(?<=[,}]) \w+ (?=\{)|"[\w ]+"/g;

const vocabularyOf = (language: Language) =>
  new Set(wordings.flatMap((wording) => wordsIn(wording[language].replace(NOT_PROSE, ' '))));

const CALENDAR = 'jan apr aug dec mon tue wed thu fri sat sun am pm'.split(' ');
/** August is “ago” in Spanish dates. */
const SPANISH = vocabularyOf('es').add('ago');
const ENGLISH = new Set([...vocabularyOf('en'), ...CALENDAR].filter((word) => !SPANISH.has(word)));

/** Addresses, file names, checksums, ids and the product's name. */
const NOT_WORDS = /\S+@\S+|\b(?=\w*\d)\w{6,}|https?:\S+|\S+\.(csv|xlsx|zip)\b|Sales Force Route/g;

/** The lines of a text that hold a word of the English catalogues which the Spanish ones never use. */
export const englishIn = (text: string) =>
  [...new Set(text.split(/[\n\t]/))].filter((line) =>
    wordsIn(line.replace(NOT_WORDS, ' ')).some((word) => ENGLISH.has(word)),
  );
