/** A problem that the operator can fix. The message is one line that says how. */
export class StartupError extends Error {}

/** Ends the process, with a stack trace only for an unexpected error. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
