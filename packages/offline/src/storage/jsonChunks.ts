import { Refusal } from '../problems';

import { MAX_VALUE_LENGTH } from './records';

const FIRST_CHUNK_ROWS = 200;
const TARGET_LENGTH = MAX_VALUE_LENGTH * 0.9;

/** The rows as JSON arrays that each fit in one stored value, made one at a time. */
// eslint-disable-next-line func-style -- a generator cannot be an arrow function
export function* jsonChunks(rows: readonly unknown[]): Generator<{ json: string; rowCount: number }> {
  let size = FIRST_CHUNK_ROWS;
  for (let start = 0; start < rows.length;) {
    const chunk = rows.slice(start, start + size);
    const json = JSON.stringify(chunk);
    if (json.length <= MAX_VALUE_LENGTH) {
      yield { json, rowCount: chunk.length };
      start += chunk.length;
    } else if (chunk.length === 1) {
      throw new Refusal({ code: 'unreadable_answer' });
    }
    size = Math.max(1, Math.floor((chunk.length * TARGET_LENGTH) / json.length));
  }
}
