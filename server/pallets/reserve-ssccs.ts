import { makeSscc, ssccCapacity } from '@dockbeam/core/barcode/keys';
import { ApiError } from '../http/api-error';
import type { Handler } from '../http/handler';

/** Returns fewer than `count` SSCCs when the prefix is nearly exhausted. */
export const reserveSsccs: Handler<'reserveSsccs'> = async ({ store, company }, { body: { count } }) => {
  const { gs1Prefix } = company.settings;
  if (!gs1Prefix) throw new ApiError('noGs1Prefix', 'Enter the GS1 company prefix in Connection Setup first.');

  const firstSerial = (await store.ssccs.incrementCounter(gs1Prefix, count)) - count;
  const availableCount = Math.min(count, ssccCapacity(gs1Prefix) - firstSerial);
  if (availableCount <= 0) throw new ApiError('ssccExhausted', 'Every SSCC of this GS1 prefix has been used.');
  const ssccs = Array.from({ length: availableCount }, (_, index) => makeSscc(gs1Prefix, firstSerial + index));
  return { gs1Prefix, ssccs };
};
