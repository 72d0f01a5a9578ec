import { createHmac, timingSafeEqual } from 'node:crypto';
import { IV_BYTES } from '../../core/envelope';
import type { Bytes, GcmParameters } from '../../core/envelope';
import { nodeCipher } from './transport/nodeCrypto';

/** Keyed hashes and encryption at rest. Each purpose is kept apart from every other. */
export class Secrets {
  constructor(private readonly rootSecret: string) {}

  digest(purpose: string, ...parts: unknown[]): Buffer<ArrayBuffer> {
    return createHmac('sha256', this.rootSecret)
      .update(JSON.stringify([purpose, ...parts]))
      .digest();
  }

  async seal(purpose: string, value: unknown): Promise<Buffer> {
    const iv = nodeCipher.randomBytes(IV_BYTES);
    const sealed = await nodeCipher.encrypt(
      this.parameters(purpose, iv),
      Buffer.from(JSON.stringify(value)),
    );
    return Buffer.concat([iv, sealed]);
  }

  async open<Value>(purpose: string, sealed: Buffer): Promise<Value> {
    const bytes = new Uint8Array(sealed);
    const plaintext = await nodeCipher.decrypt(
      this.parameters(purpose, bytes.subarray(0, IV_BYTES)),
      bytes.subarray(IV_BYTES),
    );
    return JSON.parse(Buffer.from(plaintext).toString()) as Value;
  }

  private parameters(purpose: string, iv: Bytes): GcmParameters {
    return { key: this.digest('sealing key'), iv, additionalData: Buffer.from(purpose) };
  }
}

export function isSameSecret(expected: Buffer, given: Buffer): boolean {
  return expected.length === given.length && timingSafeEqual(expected, given);
}
