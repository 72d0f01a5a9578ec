import { generateKeyPairSync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { BundledServer } from '../src/config';
import { runCommand } from './command';
import { saveKeyPair } from './keyFiles';
import { BUNDLED_SERVER_FILE, KEYS_USAGE, RSA_BITS, keyIdOf, vetForRelease } from './releaseServer';

runCommand(() => {
  const { values } = parseArgs({
    options: { url: { type: 'string' }, out: { type: 'string' }, 'public-key': { type: 'string' } },
  });
  const { url, out, 'public-key': keyFile } = values;
  if (url && out && !keyFile) {
    return bundleNewKey(url, asTyped(out));
  }
  if (url && keyFile && !out) {
    return bundle(
      vetForRelease({ address: url, publicKey: readFileSync(asTyped(keyFile), 'utf8') }),
    );
  }
  throw new Error(`Give --url, and either --out or --public-key.\n${KEYS_USAGE}`);
});

function bundleNewKey(address: string, folder: string): string {
  const pair = generateKeyPairSync('rsa', {
    modulusLength: RSA_BITS,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const server = vetForRelease({ address, publicKey: pair.publicKey });
  const privateKeyFile = saveKeyPair(folder, pair);
  return `${bundle(server)}\nGive ${privateKeyFile} to the server, and keep it secret.`;
}

function bundle(server: BundledServer): string {
  writeFileSync(BUNDLED_SERVER_FILE, `${JSON.stringify(server, null, 2)}\n`);
  return `${BUNDLED_SERVER_FILE} now names ${server.address} and key ${keyIdOf(server.publicKey)}.`;
}

/** npm moves to the project's root, but a relative path means where the command was typed. */
function asTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
