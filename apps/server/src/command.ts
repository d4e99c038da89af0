/** A failure that the operator can fix from its message alone, so it is printed without a stack. */
export class CommandError extends Error {}

/** Runs the body of an entry point. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
