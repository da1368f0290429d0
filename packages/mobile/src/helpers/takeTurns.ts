// Runs asynchronous jobs one after another, in the order they were asked for.

export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
