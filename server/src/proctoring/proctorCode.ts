import type { Secrets } from '../secrets';

/** Keyed, since six characters could be guessed from a plain hash in a stolen database. */
export function hashProctorCode(secrets: Secrets, testId: string, code: string): Buffer {
  return secrets.digest('proctor code', testId, code);
}
