import { webcrypto } from 'node:crypto';
import fc from 'fast-check';
import {
  DecryptError,
  PUBLISHED_KEY_ID,
  importWrappingKey,
  openReply,
  openRequest,
  sealReply,
  sealRequest,
  webCipher,
} from '../../core/envelope';
import { DEV_PRIVATE_KEY, DEV_PUBLIC_KEY } from '../../dev/devKeys';
import vector from '../../docs/transport-vector.json';
import { importUnwrappingKey, nodeCipher } from '../../server/src/transport/nodeCrypto';
import * as reference from './referenceEnvelope';

const SEEDED = { seed: 1, numRuns: 25 };
const privateKey = importUnwrappingKey(DEV_PRIVATE_KEY);
const bindings = fc.record({
  method: fc.constantFrom('GET', 'POST', 'PUT', 'DELETE'),
  path: fc.webPath(),
  bearerToken: fc.base64String(),
});
const payloads = fc
  .string({ unit: 'binary', maxLength: 3000, size: 'max' })
  .map(text => ({ text }));

test('both halves of the dev key have the id that production refuses', async () => {
  const publicKey = await importWrappingKey(webcrypto, DEV_PUBLIC_KEY.replaceAll('\n', '\r\n'));
  expect([publicKey.id, privateKey.id, reference.keyIdOf(DEV_PUBLIC_KEY)]).toEqual(
    Array(3).fill(PUBLISHED_KEY_ID),
  );
});

describe.each([
  ['the app’s cipher', webCipher(webcrypto)],
  ['the server’s cipher', nodeCipher],
])('on %s', (_name, cipher) => {
  const { request, reply } = vector;
  const requestKey = Buffer.from(request.kHex, 'hex');
  const drawing = (...draws: Buffer[]) => ({
    ...cipher,
    randomBytes: () => draws.shift() as Buffer<ArrayBuffer>,
  });

  test('the known request is reproduced', async () => {
    const { envelope } = await sealRequest(
      drawing(requestKey, Buffer.from(request.iv, 'base64')),
      { id: '0123456789abcdef', wrap: async key => key },
      { method: 'GET', path: '/time', bearerToken: '' },
      JSON.parse(request.plaintext),
    );
    expect(envelope).toMatchObject({
      iv: request.iv,
      ciphertext: request.ciphertext,
      tag: request.tag,
    });
  });

  test('the known reply is reproduced', async () => {
    const fixed = drawing(
      Buffer.from(reply.rHex, 'hex'),
      Buffer.from(reply.wrapIvHex, 'hex'),
      Buffer.from(reply.envelope.iv, 'base64'),
    );
    expect(await sealReply(fixed, requestKey, reply.status, JSON.parse(reply.plaintext))).toEqual(
      reply.envelope,
    );
  });

  test('our client talks to the reference server', async () => {
    const publicKey = await importWrappingKey(webcrypto, DEV_PUBLIC_KEY);
    await fc.assert(
      fc.asyncProperty(bindings, payloads, async (binding, payload) => {
        const sent = await sealRequest(cipher, publicKey, binding, payload);
        const { key, plaintext } = reference.openRequest(DEV_PRIVATE_KEY, binding, sent.envelope);
        const echo = JSON.stringify(reference.sealReply(key, 423, plaintext));
        expect(await openReply(cipher, sent.requestKey, 423, echo)).toEqual(payload);
      }),
      SEEDED,
    );
  });

  test('the reference client talks to our server', async () => {
    await fc.assert(
      fc.asyncProperty(bindings, payloads, async (binding, payload) => {
        const sent = reference.sealRequest(DEV_PUBLIC_KEY, binding, payload);
        const opened = await openRequest(
          cipher,
          privateKey,
          binding,
          JSON.stringify(sent.envelope),
        );
        const echo = await sealReply(cipher, opened.requestKey, 200, opened.plaintext);
        expect(reference.openReply(sent.key, 200, echo).plaintext).toEqual(payload);
      }),
      SEEDED,
    );
  });

  test('a reply does not open with any byte changed', async () => {
    for (const [field, text] of Object.entries(reply.envelope)) {
      const bytes = Buffer.from(text, 'base64');
      for (const [index, byte] of bytes.entries()) {
        const changed = {
          ...reply.envelope,
          [field]: Buffer.from(bytes.with(index, byte + 1)).toString('base64'),
        };
        await expect(openReply(cipher, requestKey, 200, JSON.stringify(changed))).rejects.toThrow(
          DecryptError,
        );
      }
    }
  });

  test('a reply does not open under another status or request, or with a shortened tag', async () => {
    const text = JSON.stringify(reply.envelope);
    const shortTag = JSON.stringify({ ...reply.envelope, tag: reply.envelope.tag.slice(0, 16) });
    await expect(openReply(cipher, requestKey, 200, text)).resolves.toEqual(
      JSON.parse(reply.plaintext),
    );
    await expect(openReply(cipher, requestKey, 401, text)).rejects.toThrow(DecryptError);
    await expect(openReply(cipher, cipher.randomBytes(32), 200, text)).rejects.toThrow(
      DecryptError,
    );
    await expect(openReply(cipher, requestKey, 200, shortTag)).rejects.toThrow(DecryptError);
  });
});
