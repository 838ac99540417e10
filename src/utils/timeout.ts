export const withTimeout = <T>(
  task: Promise<T>,
  ms: number,
  late = new Error(`No answer in ${ms} ms`)
) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(late), ms);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
