const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 8000;

/** Jittered, so that a hall that lost the network together does not come back together. */
export function retryDelayMs(failures: number, jitter: number): number {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return ceiling * (0.5 + jitter / 2);
}
