import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '../core/contract';
import { createScratchDatabase } from '../dev/databases';
import type { ScratchDatabase } from '../dev/databases';
import { DEV_PASSWORD, logins } from '../dev/logins';
import { DEV_ROOT_SECRET } from '../dev/devKeys';
import { createDatabase, createPool } from '../server/src/database/database';
import { createLogger } from '../server/src/logger';
import { createAxiosHttp } from '../src/platform/axiosHttp';
import { createClient } from './support/client';
import { cuttableLink } from './support/cuttableLink';
import { buildProductionServer } from './support/productionServer';
import type { ProductionServer, ServerProcess } from './support/productionServer';

let database: ScratchDatabase;
let build: ProductionServer;
let link: Awaited<ReturnType<typeof cuttableLink>>;
let servers: ServerProcess[];

const statusOf = async (path: string) => (await fetch(servers[0].url + path)).status;
const connectTo = ({ url }: ServerProcess) =>
  createClient({ http: createAxiosHttp(url), serverPublicKey: build.publicKey });

beforeAll(async () => {
  database = await createScratchDatabase();
  link = await cuttableLink(database.url);
  build = await buildProductionServer(link.url);
  // Together, on an empty database, so that their migrations race.
  servers = await Promise.all([build.serve(), build.serve()]);
}, 120_000);

afterAll(async () => {
  await build.remove();
  await database.drop();
});

test('the build needs nothing of the app or of development', () => {
  const read = (name: string) => JSON.parse(readFileSync(join(build.folder, name), 'utf8'));
  const packages = Object.keys(read('package-lock.json').packages);

  expect(packages).toContain('node_modules/fastify');
  expect(packages.filter(name => /react|vladmandic|jest|vite/.test(name))).toEqual([]);
  expect(
    read('main.js.map').sources.filter((path: string) =>
      /\/(dev|test|bench|services)\//.test(path),
    ),
  ).toEqual([]);
});

test('each wrong setting is named, and the development key and secret are refused', async () => {
  const wrong = {
    KEYS_DIR: join(__dirname, '../dev/keys'),
    ROOT_SECRET: DEV_ROOT_SECRET,
    SMTP_URL: ' ',
    PORT: 'http',
    TRUSTED_PROXIES: '10.0.0.0/8, true',
  };

  const { code, stderr } = await build.command(['serve'], wrong).catch(error => error);

  expect(code).toBe(1);
  expect(stderr.match(/^\w+(?=:)/gm)).toEqual(Object.keys(wrong));
  expect(stderr).toContain('private.pem is the development key');
});

test('the first admin is made once, and a role goes only to a confirmed address', async () => {
  const init = [
    'init',
    '--institution',
    'Ridgeway',
    '--email',
    ' Dean@Ridgeway.test',
    '--name',
    'The Dean',
  ];
  const password = (await build.command(init)).stdout.trim().split('\n').at(-1)!;
  await expect(build.command(init)).rejects.toThrow('already has its institution');
  const { call, sessions } = await connectTo(servers[0]);
  expect(
    await call(routes.login, { body: { email: 'dean@ridgeway.test', password } }),
  ).toMatchObject({ user: { role: 'admin' } });

  const body = { email: logins[0].email, password: DEV_PASSWORD };
  await sessions.begin(await call(routes.register, { body }));
  const grant = ['grant', '--email', body.email, '--role', 'Proctor'];
  await expect(build.command(grant)).rejects.toThrow('is not confirmed');
  const db = createDatabase(createPool(database.url, createLogger('error')));
  await db
    .updateTable('users')
    .set({ emailConfirmedAt: new Date() })
    .execute()
    .finally(() => db.destroy());
  await build.command(grant);

  await expect(call(routes.me, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await (await connectTo(servers[1])).call(routes.login, { body })).toMatchObject({
    user: { role: 'proctor' },
  });
});

test('without its database a server is alive but not ready, and recovers unaided', async () => {
  link.setCut(true);
  expect([await statusOf('/healthz'), await statusOf('/readyz')]).toEqual([200, 503]);
  link.setCut(false);
  expect(await statusOf('/readyz')).toBe(200);
});

test('SIGTERM ends a server cleanly', async () => {
  expect(await servers[1].stop('SIGTERM')).toEqual([0, null]);
});
