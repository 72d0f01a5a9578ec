export type Bytes = Uint8Array<ArrayBuffer>;

export const KEY_BYTES = 32;
export const IV_BYTES = 12;
export const TAG_BYTES = 16;

export interface GcmParameters {
  key: Bytes;
  iv: Bytes;
  additionalData: Bytes;
}

/** AES-256-GCM and randomness, from whichever platform runs the envelope. */
export interface Cipher {
  randomBytes(length: number): Bytes;
  /** Returns the ciphertext followed by its tag. */
  encrypt(parameters: GcmParameters, plaintext: Bytes): Promise<Bytes>;
  /** Takes the ciphertext followed by its tag, and rejects if the tag is wrong. */
  decrypt(parameters: GcmParameters, sealed: Bytes): Promise<Bytes>;
}

/** The public half of a server key. */
export interface WrappingKey {
  id: string;
  wrap(key: Bytes): Promise<Bytes>;
}

/** The private half of a server key. */
export interface UnwrappingKey {
  id: string;
  unwrap(wrappedKey: Bytes): Promise<Bytes>;
}
