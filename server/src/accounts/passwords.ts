import { hash, verify } from '@node-rs/argon2';

// One of OWASP's settings for argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Two keyboards can spell one accented letter differently.
const canonical = (password: string): string => password.normalize('NFC');

export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password), COST);
}

/** With no hash it takes just as long, so that the time taken reveals no account. */
export async function isPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, canonical(password));
  }
  await hashPassword(password);
  return false;
}
