export interface Tasks {
  /** Takes over work that no caller waits for, and reports its failure. */
  run(work: Promise<unknown>): void;
  /** Resolves once no work is left, which is when a background task may let the phone sleep. */
  settled(): Promise<void>;
}

export function createTasks(reportError: (error: unknown) => void): Tasks {
  const running = new Set<Promise<unknown>>();

  return {
    run(work) {
      const task = work.catch(reportError).finally(() => running.delete(task));
      running.add(task);
    },

    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
