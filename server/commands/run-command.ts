import { DrizzleQueryError } from 'drizzle-orm';

/** Runs an entry point. A failure prints its message without a stack trace and exits with code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    // Drizzle's own message lists the query's parameters.
    console.error(error instanceof DrizzleQueryError ? `PostgreSQL: ${error.cause?.message}` : error.message);
    process.exit(1);
  });
}
