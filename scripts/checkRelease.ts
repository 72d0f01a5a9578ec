// Gradle and Xcode run this before they bundle a release.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import type { BundledServer } from '../src/config';
import { runCommand } from './command';
import { BUNDLED_SERVER_FILE, KEYS_USAGE, keyIdOf, vetForRelease } from './releaseServer';

runCommand(() => {
  const server: BundledServer = JSON.parse(readFileSync(BUNDLED_SERVER_FILE, 'utf8'));
  if (!server.address || !server.publicKey) {
    throw new Error(`A release needs your server's address and public key.\n${KEYS_USAGE}`);
  }
  // The file is bundled as it stands, so a private key pasted into it must not pass.
  if (!isDeepStrictEqual(vetForRelease(server), server)) {
    throw new Error(`${BUNDLED_SERVER_FILE} was edited by hand. Write it again.\n${KEYS_USAGE}`);
  }
  return `This release talks to ${server.address} with key ${keyIdOf(server.publicKey)}.`;
});
