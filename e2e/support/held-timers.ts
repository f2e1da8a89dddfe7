/** Timers that fire only when the test says so. */
export function heldTimers() {
  const timers = new Set();
  const after = (ms, task) => {
    if (ms === 0) return (setImmediate(task), () => undefined);
    const timer = { ms, fire: () => (timers.delete(timer), task()) };
    timers.add(timer);
    return () => timers.delete(timer);
  };
  return { timers, clock: { after } };
}
