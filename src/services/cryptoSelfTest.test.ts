import { webcrypto } from 'node:crypto';
import { PUBLISHED_KEY_ID, importWrappingKey } from '../../core/envelope';
import knownAnswers from './cryptoKnownAnswers.json';
import { passesCryptoSelfTest } from './cryptoSelfTest';

const { subtle } = webcrypto;

const cryptoWith = faults => ({
  getRandomValues: target => webcrypto.getRandomValues(target),
  subtle: {
    digest: subtle.digest.bind(subtle),
    importKey: subtle.importKey.bind(subtle),
    encrypt: subtle.encrypt.bind(subtle),
    decrypt: subtle.decrypt.bind(subtle),
    ...faults,
  },
});

const usingSha1For = (...formats) =>
  cryptoWith({
    importKey: (format, data, algorithm, ...rest) =>
      subtle.importKey(
        format,
        data,
        formats.includes(format) ? { ...algorithm, hash: 'SHA-1' } : algorithm,
        ...rest,
      ),
  });

const withoutAdditionalData = direction => (algorithm, key, data) =>
  subtle[direction]({ ...algorithm, additionalData: undefined }, key, data);

// GCM is a stream cipher: encrypting the ciphertext gives the plaintext, with no tag checked.
async function decryptIgnoringTag(algorithm, key, data) {
  return algorithm.name === 'AES-GCM'
    ? (await subtle.encrypt(algorithm, key, data.slice(0, -16))).slice(0, -16)
    : subtle.decrypt(algorithm, key, data);
}

test('a sound implementation passes', async () => {
  expect(await passesCryptoSelfTest(webcrypto)).toBe(true);
  expect(await passesCryptoSelfTest(cryptoWith({}))).toBe(true);
});

test.each(
  Object.entries({
    'wraps with SHA-1': usingSha1For('spki'),
    'wraps and unwraps with SHA-1, and so agrees with itself': usingSha1For('spki', 'pkcs8'),
    'drops the additional data': cryptoWith({
      encrypt: withoutAdditionalData('encrypt'),
      decrypt: withoutAdditionalData('decrypt'),
    }),
    'writes short tags': cryptoWith({
      encrypt: (algorithm, key, data) => subtle.encrypt({ ...algorithm, tagLength: 96 }, key, data),
    }),
    'accepts any tag': cryptoWith({
      importKey: (format, data, algorithm, extractable, usages) =>
        subtle.importKey(
          format,
          data,
          algorithm,
          extractable,
          format === 'raw' ? ['encrypt'] : usages,
        ),
      decrypt: decryptIgnoringTag,
    }),
    'draws no randomness': { ...cryptoWith({}), getRandomValues: target => target },
    'has no native module': { getRandomValues: target => webcrypto.getRandomValues(target) },
  }),
)('an implementation that %s fails', async (_fault, faulty) => {
  expect(await passesCryptoSelfTest(faulty)).toBe(false);
});

test('the key pair of the self-test is not the development pair', async () => {
  const { id } = await importWrappingKey(webcrypto, knownAnswers.throwawayRsa.spki);
  expect(id).not.toBe(PUBLISHED_KEY_ID);
});
