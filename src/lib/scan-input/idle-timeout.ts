const TICK_MS = 40;

/**
 * Runs `callback` once the event loop has been responsive for `timeoutMs`, and returns the function that cancels it.
 * A single timer would count a blocked thread as idle while input events are queued; in a chain, a block costs one tick.
 */
export function setIdleTimeout(timeoutMs: number, callback: () => void): () => void {
  let remainingTicks = Math.ceil(timeoutMs / TICK_MS);
  let timer = setTimeout(function handleTick() {
    if (--remainingTicks > 0) timer = setTimeout(handleTick, TICK_MS);
    else callback();
  }, TICK_MS);
  return () => clearTimeout(timer);
}
