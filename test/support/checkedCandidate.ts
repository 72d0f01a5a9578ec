import { routes } from '../../core/contract';
import type { NewTest } from '../../dev/seed/records';
import type { Client } from './client';
import { sampleExam } from './sampleExam';
import type { World } from './world';

export const PROCTOR_CODE = 'K7M2QX';

/** A candidate on a test with pre-test checks, and what the server has recorded of them. */
export async function checkedCandidate(world: World, test: Partial<NewTest>) {
  const testId = await world.addTest({ sections: sampleExam().sections, ...test });
  const { user, attemptId, ...client } = await world.enrol(testId);
  const recorded = <Table extends 'sessionLogs' | 'attemptFlags' | 'faceCaptures'>(table: Table) =>
    world.db.selectFrom(table).selectAll().where('attemptId', '=', attemptId);

  const phoneOf = ({ call, deviceId }: Client) => ({
    call,
    checks: () => call(routes.checks, { attemptId, body: { deviceId } }),
    confirmCamera: () => call(routes.confirmCamera, { attemptId, body: { deviceId } }),
    enterCode: (code: string) =>
      call(routes.verifyProctor, { attemptId, body: { deviceId, code } }),
    register: (photo: Buffer) =>
      call(routes.saveProfilePhoto, { body: { photo: photo.toString('base64') } }),
    capture: (photo: Buffer) =>
      call(routes.verifyFace, { attemptId, body: { deviceId, photo: photo.toString('base64') } }),
    start: () => call(routes.start, { attemptId, body: { deviceId } }),
  });
  const anotherPhone = async (http = world.http) => phoneOf(await world.clientFor(user, { http }));

  return {
    ...phoneOf(client),
    user,
    testId,
    attemptId,
    anotherPhone,
    phoneThatLosesItsFirstReply() {
      let replies = 0;
      return anotherPhone({
        async send(request) {
          const reply = await world.http.send(request);
          return replies++ === 0 ? Promise.reject(new Error('Lost on the way back')) : reply;
        },
      });
    },
    attempt: () =>
      world.db
        .selectFrom('attempts')
        .selectAll()
        .where('id', '=', attemptId)
        .executeTakeFirstOrThrow(),
    events: async () =>
      (await recorded('sessionLogs').orderBy('at').execute()).map(log => log.event),
    flags: async () =>
      (await recorded('attemptFlags').orderBy('kind').execute()).map(flag => flag.kind),
    captures: () => recorded('faceCaptures').execute(),
  };
}
