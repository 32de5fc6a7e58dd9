type JobKey = { id: string; profileId: string };
type Job = JobKey & { controller: AbortController; completion: Promise<void> };

export type JobQueue = {
  /**
   * Calls `run` once the earlier jobs have ended, or at once with an aborted signal if the job is
   * cancelled while it waits. `run` must not reject.
   */
  enqueue(key: JobKey, run: (signal: AbortSignal) => Promise<void>): void;
  /** Aborts the jobs that match `predicate`, and waits for them to end. */
  cancel(predicate: (key: JobKey) => boolean): Promise<void>;
};

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => signal.addEventListener('abort', () => resolve()));
}

export function createJobQueue(): JobQueue {
  const jobs = new Set<Job>();

  return {
    enqueue({ id, profileId }, run) {
      const controller = new AbortController();
      const earlierJobs = Promise.all([...jobs].map(({ completion }) => completion));
      const completion = Promise.race([earlierJobs, waitForAbort(controller.signal)])
        .then(() => run(controller.signal))
        .finally(() => jobs.delete(job));
      const job: Job = { id, profileId, controller, completion };
      jobs.add(job);
    },

    async cancel(predicate) {
      const matchingJobs = [...jobs].filter(predicate);
      for (const { controller } of matchingJobs) controller.abort();
      await Promise.all(matchingJobs.map(({ completion }) => completion));
    },
  };
}
