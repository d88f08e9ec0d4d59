import { chunksOf } from './collections';

/** Work that stops now and then, so that a caller with a screen can let it draw in between. */
export type Steps<Value> = Generator<void, Value, void>;

export const inOneGo = <Value>(steps: Steps<Value>): Value => {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
};

export const mapInSteps = function* <Item, Value>(
  items: readonly Item[],
  perStep: number,
  valueOf: (item: Item) => Value,
): Steps<Value[]> {
  const values: Value[] = [];
  for (const some of chunksOf(items, perStep)) {
    values.push(...some.map(valueOf));
    yield;
  }
  return values;
};
