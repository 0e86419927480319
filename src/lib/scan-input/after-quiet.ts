const TICK_MS = 40;

/**
 * Runs the task once the app has been listening for `quietMs`, and returns the function that cancels it. One long
 * timeout would count a stalled thread as silence while events wait behind it; in a chain, a stall costs one tick.
 */
export function afterQuiet(quietMs: number, task: () => void): () => void {
  let ticksLeft = Math.ceil(quietMs / TICK_MS);
  let timer = setTimeout(function tick() {
    if (--ticksLeft > 0) timer = setTimeout(tick, TICK_MS);
    else task();
  }, TICK_MS);
  return () => clearTimeout(timer);
}
