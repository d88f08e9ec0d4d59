const PLAIN_ASCII = /^[ -~]*$/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Lower case without accents: the key by which text is searched, matched and sorted. */
export const foldText = (text: string): string =>
  (PLAIN_ASCII.test(text) ? text : text.normalize('NFD').replace(ACCENTS, '')).toLowerCase();

/** Orders keys by code unit. `localeCompare` takes close to a minute on 10,000 names under Hermes. */
export const compareKeys = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
