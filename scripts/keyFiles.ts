import { existsSync, mkdirSync, realpathSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { keyIdOf } from './releaseServer';

/** Saves both halves under the key's id, and returns the path of the private one. */
export function saveKeyPair(
  folder: string,
  pair: { publicKey: string; privateKey: string },
): string {
  if (isInCheckout(nearestExisting(folder))) {
    throw new Error(
      `A private key in ${folder} could be committed. Choose a folder outside this project and any git repository.`,
    );
  }
  const stem = join(folder, keyIdOf(pair.publicKey));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(`${stem}.pem`, pair.privateKey, { flag: 'wx', mode: 0o600 });
  writeFileSync(`${stem}.pub`, pair.publicKey, { flag: 'wx' });
  return `${stem}.pem`;
}

function nearestExisting(folder: string): string {
  return existsSync(folder) ? realpathSync(folder) : nearestExisting(dirname(folder));
}

function isInCheckout(folder: string): boolean {
  if (folder === process.cwd() || existsSync(join(folder, '.git'))) {
    return true;
  }
  return dirname(folder) !== folder && isInCheckout(dirname(folder));
}
