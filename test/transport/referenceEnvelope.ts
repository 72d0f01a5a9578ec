import {
  constants,
  createCipheriv,
  createDecipheriv,
  createHash,
  createPublicKey,
  privateDecrypt,
  publicEncrypt,
  randomBytes,
} from 'node:crypto';

// A second implementation of docs/transport.md. It shares no code with the product.

export type Envelope = Record<'wrappedKey' | 'iv' | 'ciphertext' | 'tag', string>;
export type Binding = { method: string; path: string; bearerToken: string };

const OAEP = { padding: constants.RSA_PKCS1_OAEP_PADDING, oaepHash: 'sha256' };
const bytesOf = (base64: string) => Buffer.from(base64, 'base64');

function encrypt(key: Buffer, additionalData: string, plaintext: Buffer) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(Buffer.from(additionalData));
  return [iv, Buffer.concat([cipher.update(plaintext), cipher.final()]), cipher.getAuthTag()];
}

function decrypt(key: Buffer, additionalData: string, [iv, ciphertext, tag]: Buffer[]) {
  const decipher = createDecipheriv('aes-256-gcm', key, iv, { authTagLength: 16 });
  decipher.setAAD(Buffer.from(additionalData)).setAuthTag(tag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

function seal(key: Buffer, wrappedKey: Buffer, additionalData: string, value: unknown): Envelope {
  const [iv, ciphertext, tag] = encrypt(
    key,
    additionalData,
    Buffer.from(JSON.stringify(value)),
  ).map(part => part.toString('base64'));
  return { wrappedKey: wrappedKey.toString('base64'), iv, ciphertext, tag };
}

function open(key: Buffer, additionalData: string, { iv, ciphertext, tag }: Envelope) {
  return {
    key,
    plaintext: JSON.parse(
      decrypt(key, additionalData, [iv, ciphertext, tag].map(bytesOf)).toString(),
    ),
  };
}

export function keyIdOf(pem: string) {
  return createHash('sha256')
    .update(createPublicKey(pem).export({ type: 'spki', format: 'der' }))
    .digest('hex')
    .slice(0, 16);
}

const requestData = (pem: string, { method, path, bearerToken }: Binding) =>
  `quillseal/1 request\n${keyIdOf(pem)}\n${method}\n${path}\n${bearerToken}`;
const replyData = (status: number) => `quillseal/1 reply\n${status}`;

export function sealRequest(publicPem: string, binding: Binding, value: unknown) {
  const key = randomBytes(32);
  return {
    key,
    envelope: seal(
      key,
      publicEncrypt({ key: publicPem, ...OAEP }, key),
      requestData(publicPem, binding),
      value,
    ),
  };
}

export function openRequest(privatePem: string, binding: Binding, envelope: Envelope) {
  return open(
    privateDecrypt({ key: privatePem, ...OAEP }, bytesOf(envelope.wrappedKey)),
    requestData(privatePem, binding),
    envelope,
  );
}

export function sealReply(requestKey: Buffer, status: number, value: unknown) {
  const key = randomBytes(32);
  return seal(
    key,
    Buffer.concat(encrypt(requestKey, replyData(status), key)),
    replyData(status),
    value,
  );
}

export function openReply(requestKey: Buffer, status: number, envelope: Envelope) {
  const wrapped = bytesOf(envelope.wrappedKey);
  const key = decrypt(requestKey, replyData(status), [
    wrapped.subarray(0, 12),
    wrapped.subarray(12, 44),
    wrapped.subarray(44),
  ]);
  return open(key, replyData(status), envelope);
}
