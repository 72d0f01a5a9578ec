import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { openInbox } from '../../dev/inbox';
import { newKeyPair } from './keyPair';

const SERVER_FOLDER = join(__dirname, '../../server');
const runNode = (args: string[], env = process.env) =>
  promisify(execFile)(process.execPath, args, { env });

export type ProductionServer = Awaited<ReturnType<typeof buildProductionServer>>;
export type ServerProcess = Awaited<ReturnType<ProductionServer['serve']>>;

/** The production build with keys of its own, run as an institution would run it. */
export async function buildProductionServer(databaseUrl: string) {
  // Under server/, where Node finds the server's own dependencies.
  await mkdir(join(SERVER_FOLDER, 'node_modules/.cache'), { recursive: true });
  const folder = await mkdtemp(join(SERVER_FOLDER, 'node_modules/.cache/build-'));
  await runNode([require.resolve('tsx/cli'), join(SERVER_FOLDER, 'build.ts'), folder]);
  const main = join(folder, 'main.js');

  const { publicKey, privateKey } = newKeyPair();
  await writeFile(join(folder, 'key.pem'), privateKey);
  const inbox = await openInbox();
  const settings = {
    DATABASE_URL: databaseUrl,
    KEYS_DIR: folder,
    ROOT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'exams@ridgeway.test',
    PORT: '0',
  };
  const children: ChildProcess[] = [];

  async function serve(overrides: Record<string, string> = {}) {
    const child = spawn(process.execPath, [main, 'serve'], {
      env: { ...settings, ...overrides },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    children.push(child);
    const exited = once(child, 'exit');
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on(
        'line',
        line => line.includes('"Listening"') && resolve(JSON.parse(line).url),
      );
      void exited.then(() => reject(new Error('The server exited before it listened')));
    });
    return { url, pid: child.pid!, stop: (signal: NodeJS.Signals) => child.kill(signal) && exited };
  }

  return {
    folder,
    settings,
    publicKey,
    privateKey,
    serve,
    command: (args: string[], overrides = {}) =>
      runNode([main, ...args], { ...settings, ...overrides }),
    async remove() {
      children.forEach(child => child.kill('SIGKILL'));
      await inbox.close();
      await rm(folder, { recursive: true });
    },
  };
}
