// Runs asynchronous jobs one after another, in the order they were asked for.

export type SerialQueue = <Result>(
  job: () => Promise<Result>
) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
