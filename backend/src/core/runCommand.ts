function reason(error: unknown): string {
  if (error instanceof AggregateError) return reason(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reason(error.cause) : error.message;
}

/** Ends a failed command with its cause in one message, and no stack trace. */
export async function runCommand(
  failure: string,
  command: () => Promise<void>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(`${failure}\n${reason(error)}`);
    process.exitCode = 1;
  }
}
