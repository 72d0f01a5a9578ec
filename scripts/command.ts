/** Prints what the command returns, or why it stopped. Xcode lists lines that begin "error:". */
export function runCommand(command: () => string): void {
  try {
    console.log(command());
  } catch (error) {
    console.error(`error: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
