/** Runs tasks one after another, whether or not the one before failed. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
