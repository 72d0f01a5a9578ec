import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { logins } from '../../dev/logins';
import { reactNative, read, root, run } from './project';

const BUILD_TIMEOUT_MS = 5 * 60_000;

// React Native publishes no compiler for Linux on Arm.
const hermesc = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];
const testWithHermesc = hermesc ? test : test.skip;

// The first line of a PEM body is much the same in every RSA key.
const secondLineOf = pemFile => read(pemFile).split('\n')[2].trim();

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let folder, bundle, sources;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'quillseal-bundle-'));
    bundle = join(folder, 'bundle.js');
    // Gradle and Xcode leave minifying to Hermes too.
    await reactNative(
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    );
    sources = JSON.parse(read(`${bundle}.map`)).sources.map(source => relative(root, source));
  }, BUILD_TIMEOUT_MS);
  afterAll(() => rmSync(folder, { recursive: true }));

  testWithHermesc(
    'compiles with Hermes',
    async () => {
      const compiler = `node_modules/hermes-compiler/hermesc/${hermesc}`;
      await run(compiler, '-w', '-O0', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
      expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(0);
    },
    BUILD_TIMEOUT_MS,
  );

  test('holds the app and its device adapters', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['App.tsx', 'src/config/index.ts', 'src/services/device/index.ts']),
    );
  });

  test('holds nothing from development, tests, the server or grading', () => {
    const unshipped = /^(bench|dev|scripts|server|test|core\/grading)\/|^(src|core)\/.*\.test\./;
    expect(sources.filter(source => unshipped.test(source))).toEqual([]);
  });

  test('contains no test login, development key or development address', () => {
    const code = read(bundle);
    const secrets = [
      ...logins.flatMap(({ email, password }) => [email, password]),
      secondLineOf('dev/keys/public.pem'),
      secondLineOf('dev/keys/private.pem'),
      JSON.parse(read('dev/phone/server.json')).address,
    ];
    expect(logins).not.toHaveLength(0);
    expect(secrets.filter(secret => code.includes(secret))).toEqual([]);
  });
});
