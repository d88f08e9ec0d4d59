import limitTo, { type Limit } from 'p-limit';

/** A queue for each key, which runs so many tasks at a time, in the order in which they came. */
export const createQueues = (atATime: number) => {
  const queues = new Map<string, Limit>();
  return <Result>(key: string, task: () => Promise<Result>): Promise<Result> => {
    const queue = queues.get(key) ?? limitTo(atATime);
    queues.set(key, queue);
    return queue(task);
  };
};
