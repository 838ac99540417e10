import PQueue from 'p-queue';

const MOST_OFFERS = 16;

interface Job {
  done: Promise<void>;
  callers: number;
  /** Takes it out of the queue. Once it has started, it runs to its end. */
  place?: AbortController;
}

type Render = () => Promise<void>;

/** One job for each clip, however many ask. Those that someone waits for go first. */
export function createRenderQueue(concurrency: number) {
  const queue = new PQueue({ concurrency });
  const jobs = new Map<string, Job>();

  function add(id: string, render: Render) {
    const job: Job = {
      done: Promise.resolve(),
      callers: 0,
      place: new AbortController(),
    };
    const start = () => {
      job.place = undefined;
      return render();
    };
    job.done = queue
      .add(start, { id, signal: job.place?.signal })
      .finally(() => jobs.delete(id));
    jobs.set(id, job);
    return job;
  }

  function offer(id: string, render: Render) {
    if (!jobs.has(id) && queue.size < MOST_OFFERS) {
      // Whoever demands it later tries again, and learns of the failure.
      add(id, render).done.catch(() => undefined);
    }
  }

  function demand(id: string, render: Render, callerLeft?: AbortSignal) {
    const job = jobs.get(id) ?? add(id, render);
    if (job.callers++ === 0 && job.place?.signal.aborted === false) {
      queue.setPriority(id, 1);
    }
    callerLeft?.addEventListener('abort', () => {
      if (--job.callers === 0) {
        job.place?.abort(callerLeft.reason);
      }
    });
    return job.done;
  }

  return { offer, demand };
}
