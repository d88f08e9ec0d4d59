export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

export type Key = Digit | 'point' | 'cases' | 'erase';

export interface Entry {
  /** Digits, with one point, or with one plus sign between cases and units. */
  text: string;
  /** Like selected text: the next key replaces it. */
  selected: boolean;
}

/** Longer than any valid quantity or discount, so that one digit too many shows as an error and is not silently dropped. */
const LONGEST_ENTRY = 6;

export const entryOf = (value: number): Entry => ({ text: String(value), selected: true });

const typed = (text: string, key: Key, longest: number): string => {
  if (key === 'erase') return text.slice(0, -1);
  if (key === 'cases') return text.includes('+') ? text : `${text || '1'}+`;
  if (text.slice(text.indexOf('+') + 1).length >= longest) return text;
  if (key === 'point') return text.includes('.') ? text : `${text || '0'}.`;
  return text === '0' ? key : text + key;
};

export const pressKey = ({ text, selected }: Entry, key: Key, longest = LONGEST_ENTRY): Entry => ({
  text: typed(selected ? '' : text, key, longest),
  selected: false,
});

/** The cases that were typed, if any, and the digits after them. */
export const partsOf = ({ text }: Entry): { cases: number | null; rest: string } => {
  const [first = '', units] = text.split('+');
  return units === undefined ? { cases: null, rest: first } : { cases: Number(first), rest: units };
};

export const valueOf = (entry: Entry, caseQty: number | null = null): number => {
  const { cases, rest } = partsOf(entry);
  return (cases ?? 0) * (caseQty ?? 1) + Number(rest);
};
