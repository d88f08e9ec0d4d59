import type { Steps } from '@sfr/domain';

/** A slow index. It is built a step at a time ahead of need, or finished at once by the first who asks for it. */
export interface Stepwise<Value> {
  /** False once there is nothing left to do. */
  step: () => boolean;
  value: () => Value;
}

export const stepwise = <Value>(steps: Steps<Value>): Stepwise<Value> => {
  let last: IteratorResult<void, Value> = { value: undefined };
  const step = () => {
    if (!last.done) last = steps.next();
    return !last.done;
  };
  const value = (): Value => {
    while (!last.done) last = steps.next();
    return last.value;
  };
  return { step, value };
};
