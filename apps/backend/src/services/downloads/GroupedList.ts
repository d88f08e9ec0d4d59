import { chunksOf, type RowChanges } from '@sfr/domain';

interface Group {
  size: number;
  /** Groups with equal identities have equal rows. */
  identity: unknown;
}

/** A list of a download whose rows come in groups that change as wholes, and are read only if the phone lacks them. */
export class GroupedList<Row> {
  constructor(
    readonly groups: readonly Group[],
    /** The rows of the groups in these places. */
    readonly read: (places: number[]) => Promise<Row[]>,
  ) {}

  readAll(): Promise<Row[]> {
    return this.read([...this.groups.keys()]);
  }

  /** Turns changes that count groups into changes that count rows. */
  async inRows(earlierSizes: readonly number[], { runs, rows: places }: RowChanges<number>): Promise<RowChanges<Row>> {
    const startsOf = (sizes: readonly number[]) => {
      let start = 0;
      const starts = [0, ...sizes.map((size) => (start += size))];
      return (place: number) => starts[place] ?? NaN;
    };
    const earlierStart = startsOf(earlierSizes);
    const takenStart = startsOf(places.map((place) => this.groups[place]?.size ?? NaN));

    let [next, used] = [0, 0];
    const rowRuns = chunksOf(runs, 3).flatMap(([move = 0, copied = 0, taken = 0]) => {
      const from = next + move;
      const run = [
        earlierStart(from) - earlierStart(next),
        earlierStart(from + copied) - earlierStart(from),
        takenStart(used + taken) - takenStart(used),
      ];
      [next, used] = [from + copied, used + taken];
      return run;
    });
    return { runs: rowRuns, rows: await this.read(places) };
  }
}
