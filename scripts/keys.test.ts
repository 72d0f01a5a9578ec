import { spawnSync } from 'node:child_process';
import { generateKeyPairSync, privateDecrypt, webcrypto } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { importWrappingKey } from '../core/envelope';
import { BUNDLED_SERVER_FILE, vetForRelease } from './releaseServer';

const address = 'https://exams.example.edu';
const unconfigured = { address: '', publicKey: '' };
const devKey = fs.readFileSync(join(__dirname, '../dev/keys/public.pem'), 'utf8');

const pemPair = (type, options) =>
  generateKeyPairSync(type, {
    ...options,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
const { publicKey, privateKey } = pemPair('rsa', { modulusLength: 2048 });

let home;
const at = (...parts) => join(home, ...parts);
const bundled = () => JSON.parse(fs.readFileSync(at('app', BUNDLED_SERVER_FILE), 'utf8'));
const setBundled = server =>
  fs.writeFileSync(at('app', BUNDLED_SERVER_FILE), JSON.stringify(server));

const run = (script, ...options) =>
  spawnSync(
    process.execPath,
    ['--import', pathToFileURL(require.resolve('tsx')).href, join(__dirname, script), ...options],
    { cwd: at('app'), env: { ...process.env, INIT_CWD: home }, encoding: 'utf8' },
  );
const refusal = reason => ({ status: 1, stderr: expect.stringMatching(reason) });

beforeEach(() => {
  home = fs.mkdtempSync(join(tmpdir(), 'quillseal-keys-'));
  fs.mkdirSync(at('app/src/config'), { recursive: true });
  setBundled(unconfigured);
});
afterEach(() => fs.rmSync(home, { recursive: true }));

describe('npm run keys', () => {
  test('saves a private key that opens what the bundled key wraps', async () => {
    expect(run('keys.ts', '--url', address, '--out', 'keys').status).toBe(0);

    const wrappingKey = await importWrappingKey(webcrypto, bundled().publicKey);
    const file = at('keys', `${wrappingKey.id}.pem`);
    const wrapped = await wrappingKey.wrap(Uint8Array.of(1, 2, 3));
    const opened = privateDecrypt({ key: fs.readFileSync(file), oaepHash: 'sha256' }, wrapped);
    expect([...opened]).toEqual([1, 2, 3]);
    expect(fs.statSync(file).mode.toString(8)).toBe('100600');
    expect(run('checkRelease.ts')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining(`${address} with key ${wrappingKey.id}`),
    });
  });

  test('keeps the old pair when a second is made', () => {
    run('keys.ts', '--url', address, '--out', 'keys');
    run('keys.ts', '--url', address, '--out', 'keys');
    expect(fs.readdirSync(at('keys'))).toHaveLength(4);
  });

  test('bundles only the public half of an existing key', () => {
    fs.writeFileSync(at('key.pem'), privateKey.replaceAll('\n', '\r\n'));
    run('keys.ts', '--url', ' HTTPS://Exams.Example.edu/api/ ', '--public-key', 'key.pem');
    expect(bundled()).toEqual({ address: `${address}/api`, publicKey });
  });

  test.each([
    ['a folder in the project', address, 'app/keys', /could be committed/],
    ['a link into the project', address, 'link/keys', /could be committed/],
    ['a folder in another repository', address, 'other/new/keys', /could be committed/],
    ['plain HTTP', 'http://exams.example.edu', 'keys', /begins with https/],
    ['no address', '', 'keys', /Give --url/],
  ])('refuses %s and writes nothing', (_case, url, folder, reason) => {
    fs.mkdirSync(at('other/.git'), { recursive: true });
    fs.symlinkSync(at('app/src'), at('link'));
    expect(run('keys.ts', '--url', url, '--out', folder)).toMatchObject(refusal(reason));
    expect(fs.existsSync(at(folder))).toBe(false);
    expect(bundled()).toEqual(unconfigured);
  });
});

describe('a release', () => {
  test.each([
    ['no server', unconfigured, /needs your server's address[^]*npm run keys/],
    ['the development key', { address, publicKey: devKey }, /development key[^]*npm run keys/],
    ['plain HTTP', { address: 'http://exams.example.edu', publicKey }, /begins with https/],
    ['a pasted private key', { address, publicKey: privateKey }, /edited by hand/],
  ])('stops at build time with %s', (_case, server, reason) => {
    setBundled(server);
    expect(run('checkRelease.ts')).toMatchObject(refusal(reason));
  });

  test.each([
    ['a bare host name', { address: 'exams.example.edu' }, /begins with https/],
    ['a password in the address', { address: 'https://me:secret@example.edu' }, /password/],
    ['a query', { address: `${address}?campus=2` }, /cannot hold/],
    ['a short key', pemPair('rsa', { modulusLength: 1024 }), /2048 bits/],
    ['another kind of key', pemPair('ed25519', {}), /must be RSA/],
    ['text that is no key', { publicKey: 'hello' }, /PEM text/],
  ])('refuses %s', (_case, fault, reason) => {
    expect(() => vetForRelease({ address, publicKey, ...fault })).toThrow(reason);
  });
});
