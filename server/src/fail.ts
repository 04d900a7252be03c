/** Ends a command with the cause in plain words, for the operator at the terminal. */
export function fail(error: unknown): never {
  const causes: unknown[] =
    error instanceof AggregateError ? error.errors : [error];
  for (const cause of causes) {
    process.stderr.write(
      `${cause instanceof Error ? cause.message : String(cause)}\n`,
    );
  }
  process.exit(1);
}
