type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. A failed task does not stop later ones. */
export function createSerialQueue(): SerialQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
