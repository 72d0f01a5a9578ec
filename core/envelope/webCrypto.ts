import { fromBase64 } from '@exodus/bytes/base64.js';
import { keyIdFromDigest } from './keyId';
import type { Bytes, Cipher, GcmParameters, WrappingKey } from './primitives';

type Direction = 'encrypt' | 'decrypt';
type KeyAlgorithm = { name: 'AES-GCM' } | { name: 'RSA-OAEP'; hash: 'SHA-256' };
type CipherAlgorithm =
  { name: 'AES-GCM'; iv: Bytes; additionalData: Bytes; tagLength: 128 } | { name: 'RSA-OAEP' };

/** The part of Web Crypto that react-native-quick-crypto, browsers and Node all have. */
export interface WebCrypto<Key = unknown> {
  getRandomValues(target: Bytes): unknown;
  subtle: {
    digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
    importKey(
      format: 'raw' | 'spki' | 'pkcs8',
      data: Bytes,
      algorithm: KeyAlgorithm,
      extractable: boolean,
      usages: Direction[],
    ): Promise<Key>;
    encrypt(algorithm: CipherAlgorithm, key: Key, data: Bytes): Promise<ArrayBuffer>;
    decrypt(algorithm: CipherAlgorithm, key: Key, data: Bytes): Promise<ArrayBuffer>;
  };
}

export const RSA_OAEP = { name: 'RSA-OAEP', hash: 'SHA-256' } as const;

// Native bindings have read a view's whole backing buffer, so each input gets one of its own.
const detached = (bytes: Bytes): Bytes => new Uint8Array(bytes);

export function webCipher(webCrypto: WebCrypto): Cipher {
  const { subtle } = webCrypto;

  async function run(
    direction: Direction,
    { key, iv, additionalData }: GcmParameters,
    data: Bytes,
  ): Promise<Bytes> {
    const imported = await subtle.importKey('raw', detached(key), { name: 'AES-GCM' }, false, [
      direction,
    ]);
    const algorithm: CipherAlgorithm = {
      name: 'AES-GCM',
      iv: detached(iv),
      additionalData: detached(additionalData),
      tagLength: 128,
    };
    return new Uint8Array(await subtle[direction](algorithm, imported, detached(data)));
  }

  return {
    randomBytes(length) {
      const bytes = new Uint8Array(length);
      webCrypto.getRandomValues(bytes);
      return bytes;
    },
    encrypt: (parameters, plaintext) => run('encrypt', parameters, plaintext),
    decrypt: (parameters, sealed) => run('decrypt', parameters, sealed),
  };
}

export async function importWrappingKey({ subtle }: WebCrypto, pem: string): Promise<WrappingKey> {
  const spki = detached(fromBase64(pem.replace(/-----[^-]+-----|\s/g, '')));
  const publicKey = await subtle.importKey('spki', spki, RSA_OAEP, false, ['encrypt']);
  return {
    id: keyIdFromDigest(new Uint8Array(await subtle.digest('SHA-256', spki))),
    wrap: async key => new Uint8Array(await subtle.encrypt(RSA_OAEP, publicKey, detached(key))),
  };
}
