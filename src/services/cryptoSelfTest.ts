import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  KEY_BYTES,
  RSA_OAEP,
  importWrappingKey,
  openReply,
  sealRequest,
  webCipher,
} from '../../core/envelope';
import type { Bytes, Cipher, Envelope, WebCrypto } from '../../core/envelope';
import knownAnswers from './cryptoKnownAnswers.json';

const { requestKey, request, reply, throwawayRsa } = knownAnswers;

/** Run at start-up, so that a faulty native library is found before an exam depends on it. */
export async function passesCryptoSelfTest(webCrypto: WebCrypto): Promise<boolean> {
  try {
    const cipher = webCipher(webCrypto);
    return (
      drawsFreshKeys(cipher) &&
      (await sealsKnownRequest(cipher)) &&
      (await opensKnownReply(cipher)) &&
      (await refusesWrongTag(cipher)) &&
      (await wrapsWithSha256(webCrypto))
    );
  } catch {
    return false;
  }
}

function drawsFreshKeys(cipher: Cipher): boolean {
  const firstKey = toBase64(cipher.randomBytes(KEY_BYTES));
  return toBase64(cipher.randomBytes(KEY_BYTES)) !== firstKey;
}

async function sealsKnownRequest(cipher: Cipher): Promise<boolean> {
  const { envelope } = await sealRequest(
    {
      ...cipher,
      randomBytes: length => fromBase64(length === KEY_BYTES ? requestKey : request.iv),
    },
    { id: request.keyId, wrap: async key => key },
    request.binding,
    request.plaintext,
  );
  return envelope.ciphertext === request.ciphertext && envelope.tag === request.tag;
}

async function opensKnownReply(cipher: Cipher): Promise<boolean> {
  return JSON.stringify(await open(cipher, reply.envelope)) === JSON.stringify(reply.plaintext);
}

function refusesWrongTag(cipher: Cipher): Promise<boolean> {
  return open(cipher, { ...reply.envelope, tag: request.tag }).then(
    () => false,
    () => true,
  );
}

function open(cipher: Cipher, envelope: Envelope): Promise<unknown> {
  return openReply(cipher, fromBase64(requestKey), reply.status, JSON.stringify(envelope));
}

/**
 * OAEP is randomised, so wrapping has no known answer. Unwrapping has one, and a correct unwrap
 * accepts only SHA-256 with MGF1-SHA-256. The key pair exists for this check and protects nothing.
 */
async function wrapsWithSha256(webCrypto: WebCrypto): Promise<boolean> {
  const { subtle } = webCrypto;
  const publicKey = await importWrappingKey(webCrypto, throwawayRsa.spki);
  const pkcs8 = inOwnBuffer(throwawayRsa.pkcs8);
  const privateKey = await subtle.importKey('pkcs8', pkcs8, RSA_OAEP, false, ['decrypt']);
  const holdsRequestKey = async (wrapped: Bytes): Promise<boolean> =>
    toBase64(new Uint8Array(await subtle.decrypt(RSA_OAEP, privateKey, wrapped))) === requestKey;
  return (
    (await holdsRequestKey(inOwnBuffer(throwawayRsa.wrappedRequestKey))) &&
    (await holdsRequestKey(await publicKey.wrap(fromBase64(requestKey))))
  );
}

function inOwnBuffer(base64: string): Bytes {
  return new Uint8Array(fromBase64(base64));
}
