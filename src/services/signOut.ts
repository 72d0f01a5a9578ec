import { routes } from '../../core/contract';
import type { Connection } from './api/connect';
import type { TimePort } from './ports';

const REVOKE_WAIT_MS = 2000;

/** The device forgets the session even if the server can't be told, so that nobody is kept waiting. */
export async function signOut({ api, sessions }: Connection, time: TimePort): Promise<void> {
  await new Promise<unknown>(carryOn => {
    const cancelWait = time.after(REVOKE_WAIT_MS, () => carryOn(undefined));
    void api.call(routes.logout, {}).then(carryOn, carryOn).finally(cancelWait);
  });
  await sessions.end('signed_out');
}
