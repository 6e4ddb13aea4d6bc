/** Runs an entry point. A failure prints its message without a stack trace and exits with code 1. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
