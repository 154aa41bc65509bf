/** Starts `task` after every earlier task of the queue has settled, and returns its outcome. */
export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const outcome = lastTask.then(task);
    lastTask = outcome.catch(() => undefined);
    return outcome;
  };
}
