export interface Clock {
  now(): number;
  /** Runs the task later. The returned function cancels it. */
  after(ms: number, task: () => void): () => void;
  random(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};

/** Lets a request that was just started get on its way, and a screen draw, before the database takes the thread. */
export const breathe = (clock: Clock): Promise<void> => new Promise((resolve) => clock.after(0, resolve));
