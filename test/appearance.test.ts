import { routes } from '../core/contract';
import { openSession } from '../server/src/sessions/sessions';
import { Appearance } from '../src/services/appearance';
import { memoryStorage } from './support/memoryPorts';
import { worldForFile } from './support/worldForFile';

const world = worldForFile();

async function startPhone(user, storage = memoryStorage(), http = world.http) {
  const client = await world.clientFor(user, { http });
  const appearance = new Appearance(storage);
  await appearance.restore();
  appearance.followAccount(client, { subscribe: () => () => {} });
  const saved = () =>
    new Promise(resolve => appearance.state.subscribe(({ unsent }) => unsent || resolve(null)));
  return { ...client, appearance, saved };
}

test('the last of several quick choices is saved, and another phone adopts it at sign-in', async () => {
  const user = await world.addUser();
  const { appearance, saved, call } = await startPhone(user);

  await appearance.choose('light');
  await appearance.choose('dark');
  await saved();

  const { themePref } = await call(routes.me, {});
  const other = await startPhone(undefined);
  await other.sessions.begin(await openSession(world.context(), { ...user, themePref }));
  expect(other.appearance.state.getState()).toEqual({ themePref: 'dark', unsent: false });
});

test('a choice made offline is saved after a restart, but never to someone else’s account', async () => {
  const [user, storage] = [await world.addUser(), memoryStorage()];
  const offline = await startPhone(user, storage, {
    send: () => Promise.reject(new Error('offline')),
  });
  await offline.appearance.choose('dark');

  const restarted = await startPhone(user, storage);
  await restarted.saved();
  expect((await restarted.call(routes.me, {})).themePref).toBe('dark');

  await offline.sessions.end('signed_out');
  await offline.sessions.begin(await openSession(world.context(), await world.addUser()));
  expect(offline.appearance.state.getState()).toEqual({ themePref: 'system', unsent: false });
});
