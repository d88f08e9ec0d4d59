import { foldText } from '@sfr/domain';

/** Headings and set words are the same whatever their case, accents, spaces and punctuation. */
export const headingKey = (heading: string): string => foldText(heading).replace(/[^\p{L}\p{N}]|[ºª]/gu, '');

/** The keys of lists that have ", " between their words. */
export const keysIn = (...lists: string[]): string[] => lists.flatMap((list) => list.split(', ')).map(headingKey);

/** Looks up what a word means. */
export const dictionaryOf = <Meaning>(...groups: [Meaning, string][]) => {
  const meanings = new Map(groups.flatMap(([meaning, words]) => keysIn(words).map((key) => [key, meaning] as const)));
  return (word: string): Meaning | undefined => meanings.get(headingKey(word));
};
