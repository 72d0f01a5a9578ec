import { isLockedAt, publishingProblems } from '../../../core/authoring/problems';
import { ApiError } from '../../../core/contract';
import type { ReplyOf, TestContent, routes } from '../../../core/contract';
import type { SignedInContext, Call } from '../transport/handler';
import { lockRoster, unassign } from './assignments';
import { setProctorCode } from './issueCode';
import { lockTest, readTest } from './reading';
import type { TestHead } from './reading';
import { toTestColumns } from './testColumns';

type Saved = ReplyOf<typeof routes.updateTest>;

const editedElsewhere = (): ApiError =>
  new ApiError('edited_elsewhere', 'Someone else has changed this test since you opened it.');

export async function createTest(call: Call<typeof routes.createTest>): Promise<Saved> {
  const { id, content, proctorCode } = call.body;
  const { version } = await call.db
    .insertInto('tests')
    .values({
      ...toTestColumns(content, content.sections),
      id,
      institutionId: call.caller.institutionId,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('version')
    .executeTakeFirstOrThrow(editedElsewhere);
  return {
    version,
    proctorsMailed: proctorCode ? await setProctorCode(call, id, content, proctorCode) : 0,
  };
}

export async function updateTest(call: Call<typeof routes.updateTest>): Promise<Saved> {
  const { content, proctorCode } = call.body;
  const test = await lockTest(call, call.params.testId);
  // Another server's clock may be ahead, and have let someone start already.
  if (
    isLockedAt(test.published, test, call.now) ||
    (test.published && (await hasStarted(call, test.id)))
  ) {
    throw new ApiError('test_locked', 'This test has opened, so it can no longer be edited.');
  }
  const version = nextVersion(test, call.body.version);
  if (test.published) {
    requireComplete(content, test.hasProctorCode || proctorCode !== undefined, call.now);
  }
  await call.db
    .updateTable('tests')
    .set({ ...toTestColumns(content, content.sections), version })
    .where('id', '=', test.id)
    .execute();
  return {
    version,
    proctorsMailed: proctorCode ? await setProctorCode(call, test.id, content, proctorCode) : 0,
  };
}

export async function publishTest(
  call: Call<typeof routes.publishTest>,
): Promise<{ version: number }> {
  const test = await lockTest(call, call.params.testId);
  const version = nextVersion(test, call.body.version);
  if (test.published) {
    return { version: test.version };
  }
  const { content } = await readTest(call, test.id);
  requireComplete(content, test.hasProctorCode, call.now);
  await call.db
    .updateTable('tests')
    .set({ published: true, version })
    .where('id', '=', test.id)
    .execute();
  return { version };
}

export async function deleteTest(
  call: Call<typeof routes.deleteTest>,
): Promise<ReplyOf<typeof routes.deleteTest>> {
  const { id } = await lockRoster(call, call.params.testId);
  if (await hasStarted(call, id)) {
    throw new ApiError('conflict', 'Candidates have started this test, so it can’t be deleted.');
  }
  await unassign(call, { testId: id });
  await call.db.deleteFrom('tests').where('id', '=', id).execute();
  return {};
}

function nextVersion(test: TestHead, seenVersion: number): number {
  if (test.version !== seenVersion) {
    throw editedElsewhere();
  }
  return test.version + 1;
}

function requireComplete(content: TestContent, hasProctorCode: boolean, now: number): void {
  const problems = publishingProblems(content, hasProctorCode, now);
  const [first] = problems;
  if (first) {
    const message = `A published test has to be complete. ${first.message}.`;
    throw new ApiError('test_incomplete', message, { problems });
  }
}

/** Waits for any Start under way, and holds off the rest until the transaction ends. */
async function hasStarted({ db }: SignedInContext, testId: string): Promise<boolean> {
  const attempts = await db
    .selectFrom('attempts')
    .select('startedAt')
    .where('testId', '=', testId)
    .forNoKeyUpdate()
    .execute();
  return attempts.some(attempt => attempt.startedAt !== null);
}
