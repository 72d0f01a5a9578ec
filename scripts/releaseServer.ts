import { createHash, createPublicKey } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { PUBLISHED_KEY_ID, keyIdFromDigest } from '../core/envelope/keyId';
import type { BundledServer } from '../src/config';

/** From the project's root, where npm, Gradle and Xcode all run these scripts. */
export const BUNDLED_SERVER_FILE = 'src/config/server.json';
export const RSA_BITS = 2048;

export const KEYS_USAGE = `For a new key pair:   npm run keys -- --url https://exams.example.edu --out DIR
For an existing one:  npm run keys -- --url https://exams.example.edu --public-key FILE`;

/** Returns the server in the form that the app needs, or throws why no release may use it. */
export function vetForRelease({ address, publicKey }: BundledServer): BundledServer {
  return { address: vetAddress(address), publicKey: vetPublicKey(publicKey) };
}

export function keyIdOf(pem: string): string {
  const spki = parsePublicKey(pem).export({ type: 'spki', format: 'der' });
  return keyIdFromDigest(new Uint8Array(createHash('sha256').update(spki).digest()));
}

function vetAddress(address: string): string {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url?.protocol !== 'https:') {
    throw new Error(`A release needs a server address that begins with https://.\n${KEYS_USAGE}`);
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('The server address cannot hold a user name, a password, "?" or "#".');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

function vetPublicKey(pem: string): string {
  const key = parsePublicKey(pem);
  if (key.asymmetricKeyType !== 'rsa' || key.asymmetricKeyDetails?.modulusLength !== RSA_BITS) {
    throw new Error(`The key must be RSA with ${RSA_BITS} bits.`);
  }
  if (keyIdOf(pem) === PUBLISHED_KEY_ID) {
    throw new Error(
      `A release cannot use the development key: anyone can read its private half.\n${KEYS_USAGE}`,
    );
  }
  // Exported afresh, so that a private key given by mistake yields only its public half.
  return key.export({ type: 'spki', format: 'pem' }).toString();
}

function parsePublicKey(pem: string): KeyObject {
  try {
    return createPublicKey(pem);
  } catch {
    throw new Error('The key must be PEM text that begins "-----BEGIN PUBLIC KEY-----".');
  }
}
