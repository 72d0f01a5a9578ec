import { toHex } from '@exodus/bytes/hex.js';
import type { Bytes } from './primitives';

/** The key pair that anyone can read in this repository. Production refuses it. */
export const PUBLISHED_KEY_ID = '61f304e499bf1522';

/** Takes the SHA-256 digest of a public key's SPKI DER. */
export function keyIdFromDigest(digest: Bytes): string {
  return toHex(digest).slice(0, 16);
}
