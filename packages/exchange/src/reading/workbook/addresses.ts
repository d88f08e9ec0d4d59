/** Counted from zero. */
export interface Address {
  row: number;
  column: number;
}

const LETTER_BEFORE_A = 64;
const LAST_DIGIT = 57;

export const addressOf = (reference: string): Address => {
  let column = 0;
  let at = 0;
  for (; reference.charCodeAt(at) > LAST_DIGIT; at += 1)
    column = column * 26 + reference.charCodeAt(at) - LETTER_BEFORE_A;
  return { row: Number(reference.slice(at)) - 1, column: column - 1 };
};

/** The corners of `A1:B9`, or of the single cell `A1`. */
export const cornersOf = (range: string): [first: Address, last: Address] => {
  const [first = '', last = first] = range.split(':');
  return [addressOf(first), addressOf(last)];
};
