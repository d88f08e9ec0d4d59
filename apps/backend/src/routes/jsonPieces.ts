import { chunksOf } from '@sfr/domain';

const ROWS_PER_PIECE = 25_000;

const isLongList = (entry: [string, unknown]): entry is [string, unknown[]] =>
  Array.isArray(entry[1]) && entry[1].length > ROWS_PER_PIECE;

/** An object's JSON with its long lists in pieces, since writing half a million rows in one go holds up every other caller. */
export const jsonPieces = function* (answer: object): Generator<string> {
  const entries = Object.entries(answer);
  const short = JSON.stringify(Object.fromEntries(entries.filter((entry) => !isLongList(entry))));
  let separator = short === '{}' ? '' : ',';

  yield short.slice(0, -1);
  for (const [name, rows] of entries.filter(isLongList)) {
    yield `${separator}${JSON.stringify(name)}:[`;
    for (const [index, piece] of chunksOf(rows, ROWS_PER_PIECE).entries()) {
      yield `${index > 0 ? ',' : ''}${JSON.stringify(piece).slice(1, -1)}`;
    }
    yield ']';
    separator = ',';
  }
  yield '}';
};
