import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { IV_BYTES, KEY_BYTES, TAG_BYTES } from './primitives';
import type { Bytes, Cipher, UnwrappingKey, WrappingKey } from './primitives';

const REQUEST_WRAPPED_KEY_BYTES = 256;
const REPLY_WRAPPED_KEY_BYTES = IV_BYTES + KEY_BYTES + TAG_BYTES;

const envelopeSchema = z.strictObject({
  wrappedKey: z.string(),
  iv: z.string(),
  ciphertext: z.string(),
  tag: z.string(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

/** What a request is bound to: moved anywhere else, it no longer opens. */
export interface RequestBinding {
  method: string;
  /** With its query, relative to the API's base address. */
  path: string;
  /** Empty when signed out. */
  bearerToken: string;
}

/** Says nothing of the cause, so that nobody can pass one on. */
export class DecryptError extends Error {
  constructor() {
    super('The envelope did not open');
  }
}

export async function sealRequest(
  cipher: Cipher,
  serverKey: WrappingKey,
  binding: RequestBinding,
  plaintext: unknown,
): Promise<{ envelope: Envelope; requestKey: Bytes }> {
  const requestKey = cipher.randomBytes(KEY_BYTES);
  const wrappedKey = await serverKey.wrap(requestKey);
  const envelope = await seal(
    cipher,
    requestKey,
    wrappedKey,
    requestData(serverKey.id, binding),
    plaintext,
  );
  return { envelope, requestKey };
}

export async function openRequest(
  cipher: Cipher,
  serverKey: UnwrappingKey,
  binding: RequestBinding,
  envelopeText: string,
): Promise<{ plaintext: unknown; requestKey: Bytes }> {
  try {
    const { wrappedKey, iv, sealed } = decode(envelopeText, REQUEST_WRAPPED_KEY_BYTES);
    // RFC 7516 §11.5: a failed unwrap carries on, so it looks like any other failure.
    const decoyKey = cipher.randomBytes(KEY_BYTES);
    const unwrapped = await serverKey.unwrap(wrappedKey).catch(() => decoyKey);
    const key = unwrapped.length === KEY_BYTES ? unwrapped : decoyKey;
    const additionalData = requestData(serverKey.id, binding);
    return {
      plaintext: parseJson(await cipher.decrypt({ key, iv, additionalData }, sealed)),
      requestKey: key,
    };
  } catch {
    throw new DecryptError();
  }
}

/** The phone holds no private key, so the reply's key is wrapped under the request's. */
export async function sealReply(
  cipher: Cipher,
  requestKey: Bytes,
  status: number,
  plaintext: unknown,
): Promise<Envelope> {
  const replyKey = cipher.randomBytes(KEY_BYTES);
  const wrapIv = cipher.randomBytes(IV_BYTES);
  const additionalData = replyData(status);
  const wrapped = await cipher.encrypt({ key: requestKey, iv: wrapIv, additionalData }, replyKey);
  return seal(cipher, replyKey, concat(wrapIv, wrapped), additionalData, plaintext);
}

export async function openReply(
  cipher: Cipher,
  requestKey: Bytes,
  status: number,
  envelopeText: string,
): Promise<unknown> {
  try {
    const { wrappedKey, iv, sealed } = decode(envelopeText, REPLY_WRAPPED_KEY_BYTES);
    const additionalData = replyData(status);
    const key = await cipher.decrypt(
      { key: requestKey, iv: wrappedKey.subarray(0, IV_BYTES), additionalData },
      wrappedKey.subarray(IV_BYTES),
    );
    return parseJson(await cipher.decrypt({ key, iv, additionalData }, sealed));
  } catch {
    throw new DecryptError();
  }
}

function requestData(keyId: string, { method, path, bearerToken }: RequestBinding): Bytes {
  return utf8fromString(['quillseal/1 request', keyId, method, path, bearerToken].join('\n'));
}

function replyData(status: number): Bytes {
  return utf8fromString(`quillseal/1 reply\n${status}`);
}

async function seal(
  cipher: Cipher,
  key: Bytes,
  wrappedKey: Bytes,
  additionalData: Bytes,
  plaintext: unknown,
): Promise<Envelope> {
  const iv = cipher.randomBytes(IV_BYTES);
  const sealed = await cipher.encrypt(
    { key, iv, additionalData },
    utf8fromString(JSON.stringify(plaintext)),
  );
  return {
    wrappedKey: toBase64(wrappedKey),
    iv: toBase64(iv),
    ciphertext: toBase64(sealed.subarray(0, -TAG_BYTES)),
    tag: toBase64(sealed.subarray(-TAG_BYTES)),
  };
}

function decode(
  envelopeText: string,
  wrappedKeyBytes: number,
): { wrappedKey: Bytes; iv: Bytes; sealed: Bytes } {
  const envelope = envelopeSchema.parse(JSON.parse(envelopeText));
  return {
    wrappedKey: decodeField(envelope.wrappedKey, wrappedKeyBytes),
    iv: decodeField(envelope.iv, IV_BYTES),
    sealed: concat(decodeField(envelope.ciphertext), decodeField(envelope.tag, TAG_BYTES)),
  };
}

function decodeField(base64: string, exactLength?: number): Bytes {
  const bytes = fromBase64(base64, { padding: true });
  if (exactLength !== undefined && bytes.length !== exactLength) {
    throw new DecryptError();
  }
  return bytes;
}

function parseJson(bytes: Bytes): unknown {
  return JSON.parse(utf8toString(bytes));
}

function concat(head: Bytes, tail: Bytes): Bytes {
  const joined = new Uint8Array(head.length + tail.length);
  joined.set(head);
  joined.set(tail, head.length);
  return joined;
}
