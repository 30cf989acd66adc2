/** Runs an entry point, and exits with status 1 when it fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error);
    process.exit(1);
  });
}
