import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  privateDecrypt,
  randomBytes,
} from 'node:crypto';
import { TAG_BYTES, keyIdFromDigest } from '../../../core/envelope';
import type { Bytes, Cipher, UnwrappingKey } from '../../../core/envelope';

// Unless told the length, Node accepts a shortened tag.
const GCM_OPTIONS = { authTagLength: TAG_BYTES };

let unusedRandomness = Buffer.alloc(0);

/** Node's direct calls, which skip Web Crypto's key import and thread hop for each operation. */
export const nodeCipher: Cipher = {
  randomBytes(length) {
    // A call draws five times, and each visit to the generator costs the same whatever its size.
    if (unusedRandomness.length < length) {
      unusedRandomness = randomBytes(length + 4096);
    }
    const drawn = unusedRandomness.subarray(0, length);
    unusedRandomness = unusedRandomness.subarray(length);
    return drawn;
  },
  async encrypt({ key, iv, additionalData }, plaintext) {
    const cipher = createCipheriv('aes-256-gcm', key, iv, GCM_OPTIONS).setAAD(additionalData);
    return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt({ key, iv, additionalData }, sealed) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv, GCM_OPTIONS)
      .setAAD(additionalData)
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(sealed.subarray(0, -TAG_BYTES)), decipher.final()]);
  },
};

export function importUnwrappingKey(pem: string): UnwrappingKey {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== 'rsa' || key.asymmetricKeyDetails?.modulusLength !== 2048) {
    throw new Error('The key is not RSA-2048');
  }
  const spki = createPublicKey(key).export({ type: 'spki', format: 'der' });
  return {
    id: keyIdFromDigest(createHash('sha256').update(spki).digest()),
    unwrap: async (wrappedKey): Promise<Bytes> =>
      privateDecrypt({ key, oaepHash: 'sha256' }, wrappedKey),
  };
}
