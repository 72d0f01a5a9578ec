import { ApiError } from '../../../core/contract';
import type { TestSettings, routes } from '../../../core/contract';
import { testStateAt } from '../../../core/rules/schedule';
import { queueMail } from '../mail/outbox';
import { hashProctorCode } from '../proctoring/proctorCode';
import type { Context } from '../services';
import type { Call, SignedInContext } from '../transport/handler';
import { lockTest } from './reading';

export async function issueProctorCode(
  call: Call<typeof routes.issueProctorCode>,
): Promise<{ proctorsMailed: number }> {
  const test = await lockTest(call, call.params.testId);
  if (testStateAt(test.published, test.windowEnd, call.now) === 'closed') {
    throw new ApiError('window_closed', 'This test has closed, so it needs no proctor code.');
  }
  return { proctorsMailed: await setProctorCode(call, test.id, test, call.body.proctorCode) };
}

/** Stores the code's hash and mails the code. Returns how many proctors it goes to. */
export async function setProctorCode(
  context: SignedInContext,
  testId: string,
  { title }: TestSettings,
  code: string,
): Promise<number> {
  const { db, secrets, caller } = context;
  await db
    .updateTable('tests')
    .set({ proctorCodeHash: hashProctorCode(secrets, testId, code) })
    .where('id', '=', testId)
    .execute();
  return mailProctorCode(context, caller.institutionId, title, code);
}

export async function mailProctorCode(
  context: Context,
  institutionId: string,
  title: string,
  code: string,
): Promise<number> {
  const proctors = await context.db
    .selectFrom('users')
    .select('id')
    .where('institutionId', '=', institutionId)
    .where('role', '=', 'proctor')
    .execute();
  const name = title.trim().replace(/\s+/g, ' ') || 'an untitled test';
  const text = [
    `The proctor code for ${name} is ${code}`,
    'Enter it on each candidate’s device to let them start, and don’t let candidates see it.',
    'It replaces any earlier code for this test, and stops working when the test closes.',
  ].join('\n\n');
  for (const proctor of proctors) {
    await queueMail(context, { userId: proctor.id, subject: `Proctor code for ${name}`, text });
  }
  return proctors.length;
}
