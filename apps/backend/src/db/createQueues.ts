/** Runs the tasks that share a key one after another, in the order in which they came. */
export const createQueues = () => {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async <Result>(key: string, task: () => Promise<Result>): Promise<Result> => {
    const turn = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    lastTasks.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastTasks.get(key) === turn) lastTasks.delete(key);
    }
  };
};
