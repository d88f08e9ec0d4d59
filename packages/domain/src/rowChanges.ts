/** A list, told as its difference from an earlier one. */
export interface RowChanges<Row> {
  /** In threes: move this far in the earlier list, copy this many rows from it, then take this many of `rows`. */
  runs: number[];
  rows: Row[];
}

/**
 * `earlier` and `prints` stand for the rows of the two lists: equal prints, equal rows. Rows that are as short as their
 * place would be to name, such as numbers, are matched only `inPlace`.
 */
export const changesBetween = <Row>(
  earlier: readonly string[],
  prints: readonly string[],
  rows: readonly Row[],
  inPlace: boolean,
): RowChanges<Row> => {
  let places: Map<string, number> | undefined;
  const placeOf = (print: string, index: number, next: number) => {
    const expected = inPlace ? index : next;
    if (earlier[expected] === print) return expected;
    return inPlace ? undefined : (places ??= new Map(earlier.map((each, place) => [each, place]))).get(print);
  };

  const changes: RowChanges<Row> = { runs: [], rows: [] };
  let run = { move: 0, copied: 0, taken: 0 };
  let next = 0;
  for (const [index, row] of rows.entries()) {
    const place = placeOf(prints[index] ?? '', index, next);
    if (place === undefined) {
      changes.rows.push(row);
      run.taken += 1;
      continue;
    }
    if (place !== next || run.taken > 0) {
      changes.runs.push(run.move, run.copied, run.taken);
      run = { move: place - next, copied: 0, taken: 0 };
    }
    run.copied += 1;
    next = place + 1;
  }
  changes.runs.push(run.move, run.copied, run.taken);
  return changes;
};

/** The later list, or null when the changes do not fit this earlier one. */
export const withChanges = <Row>(earlier: readonly Row[], { runs, rows }: RowChanges<Row>): Row[] | null => {
  const later: Row[] = [];
  const append = (from: readonly Row[], start: number, count: number) => {
    const fits = start >= 0 && count >= 0 && start + count <= from.length;
    for (let index = start; fits && index < start + count; index += 1) later.push(from[index] as Row);
    return fits;
  };

  let [next, used] = [0, 0];
  for (let run = 0; run < runs.length; run += 3) {
    const [move = NaN, copied = NaN, taken = NaN] = runs.slice(run, run + 3);
    if (!append(earlier, next + move, copied) || !append(rows, used, taken)) return null;
    next += move + copied;
    used += taken;
  }
  return used === rows.length ? later : null;
};
