export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs each task after all earlier ones have settled. */
export function createTaskQueue(): TaskQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue only needs it to settle.
    queueTail = result.catch(() => undefined);
    return result;
  };
}
