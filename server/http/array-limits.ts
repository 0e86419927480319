import { LIMITS } from '@dockbeam/core/limits';
import { ApiError } from './api-error';

const MAX_ARRAY_LENGTH = LIMITS.entriesPerPosting;
const MAX_TOTAL_ELEMENTS = 10 * MAX_ARRAY_LENGTH;

/** Zod validates every element before an array's length, which for millions of elements would block the process. */
export function checkArrayLimits(body: unknown): void {
  const pendingValues = [body];
  let elementCount = 0;
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) {
      elementCount += value.length;
      if (value.length > MAX_ARRAY_LENGTH || elementCount > MAX_TOTAL_ELEMENTS) {
        throw new ApiError('tooLarge', `A posting can hold at most ${MAX_ARRAY_LENGTH} entries.`);
      }
    }
    for (const child of Object.values(value)) pendingValues.push(child);
  }
}
