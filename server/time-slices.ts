import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** A concurrent posting is delayed by this much at each of its database round trips. */
const TIME_SLICE_MS = 0.5;

/** Calls `processItem` for each of `items`, and yields to the event loop after each time slice. */
export async function processInTimeSlices<Item>(items: Iterable<Item>, processItem: (item: Item) => void) {
  let sliceStartMs = performance.now();
  for (const item of items) {
    processItem(item);
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
}
