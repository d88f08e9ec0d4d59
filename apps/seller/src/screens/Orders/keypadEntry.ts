export type Key = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'erase';

export interface Entry {
  text: string;
  /** Like selected text: the next key replaces it. */
  selected: boolean;
}

/** Longer than any valid value, so that one digit too many shows as an error and is not silently dropped. */
const LONGEST_ENTRY = 6;

export const entryOf = (value: number): Entry => ({ text: String(value), selected: true });

const typed = (text: string, key: Key): string => {
  if (key === 'erase') return text.slice(0, -1);
  if (text.length >= LONGEST_ENTRY) return text;
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;
  return text === '0' ? key : text + key;
};

export const pressKey = ({ text, selected }: Entry, key: Key): Entry => ({
  text: typed(selected ? '' : text, key),
  selected: false,
});
