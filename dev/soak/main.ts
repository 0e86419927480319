import { parseArgs } from 'node:util';
import { DOCUMENT_KINDS } from '@dockbeam/core/model/document';
import { z } from 'zod';
import { runSoak, type SoakResult } from './run-soak';

const USAGE = 'Usage: npm run -s soak -- [--seed N] [--postings M] [--without idempotency|void]';
const PROGRESS_STEP = 500;
const MAX_LISTED_FINDINGS = 10;

const argumentsSchema = z.object({
  seed: z.coerce.number().int().min(0).default(1),
  postings: z.coerce.number().int().min(1).default(200),
  /** Disables one safeguard in the ERP stand-in, to show that the soak can fail. */
  without: z.enum(['idempotency', 'void']).optional(),
});

function parseArguments() {
  const text = { type: 'string' } as const;
  try {
    return argumentsSchema.parse(parseArgs({ options: { seed: text, postings: text, without: text } }).values);
  } catch (error) {
    throw new Error(`${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n${USAGE}`);
  }
}

function printCounts(title: string, counts: Iterable<readonly [string, number]>) {
  console.log(title);
  for (const [name, count] of [...counts].sort()) console.log(`  ${name.padEnd(32)}${String(count).padStart(7)}`);
}

function printFindings(title: string, findings: unknown[]) {
  for (const finding of findings.slice(0, MAX_LISTED_FINDINGS)) console.log(`${title}:`, finding);
}

function printResult(result: SoakResult) {
  const { actionCounts, duplicates, faultCounts, ledger, losses, stuckItems } = result;
  printCounts('Faults', faultCounts);
  printCounts('Queue actions', actionCounts);
  printCounts(
    'Ledger entries',
    DOCUMENT_KINDS.map((kind) => [kind, ledger.filter((entry) => entry.kind === kind).length] as const),
  );
  printFindings('Lost', losses);
  printFindings('Doubled', duplicates);
  printFindings('Stuck', stuckItems);
  printFindings('Unexpected error', result.unexpectedErrors);
  const summary = {
    postings: result.postedCount,
    faults: [...faultCounts.values()].reduce((total, count) => total + count, 0),
    lost: losses.length,
    doubled: duplicates.length,
    stuck: stuckItems.length,
  };
  console.log(JSON.stringify(summary));
}

async function main() {
  const { seed, postings, without } = parseArguments();
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());
  let reportedCount = 0;

  const result = await runSoak({
    seed,
    postingCount: postings,
    erpSettings: { checkPostingId: without !== 'idempotency', voidClaimsId: without !== 'void' },
    signal: interruption.signal,
    onProgress(postedCount) {
      if (postedCount < reportedCount + PROGRESS_STEP) return;
      reportedCount += PROGRESS_STEP;
      console.log(`${reportedCount} postings after ${Math.round(process.uptime())} s`);
    },
  });
  if (result.postedCount < postings) result.unexpectedErrors.push(`The run stalled at ${result.postedCount} postings.`);
  printResult(result);
  const findings = [result.losses, result.duplicates, result.stuckItems, result.unexpectedErrors];
  process.exitCode = findings.some((list) => list.length > 0) ? 1 : 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
