/** A set-up problem whose message tells the operator what to do. */
export class StartupError extends Error {}

/** Runs an entry point. A {@link StartupError} ends the process with one line and no stack trace. */
export async function runEntryPoint(entryPoint: () => Promise<unknown>): Promise<void> {
  try {
    await entryPoint();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
