import { FIRST_RETRY_MS, LONGEST_RETRY_MS, SYNC_INTERVAL_MS } from '../config/timing';

export interface RetryingJob {
  /** Runs now, or once more after the run in progress. Resolves when that run has ended, well or not. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs `work` on demand and on a timer; after a failure sooner, backing off with jitter. */
export function createRetryingJob(work: () => Promise<void>): RetryingJob {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;
  let latest = Promise.resolve();
  let queued = false;

  async function runOnce(): Promise<void> {
    queued = false;
    clearTimeout(timer);
    if (stopped) {
      return;
    }
    failures = await work().then(
      () => 0,
      () => failures + 1,
    );
    const backoff =
      Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 2);
    if (!stopped) {
      timer = setTimeout(run, failures === 0 ? SYNC_INTERVAL_MS : backoff);
    }
  }

  function run(): Promise<void> {
    if (!queued) {
      queued = true;
      latest = latest.then(runOnce);
    }
    return latest;
  }

  return {
    run,
    stop: () => {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
