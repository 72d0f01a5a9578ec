import { mailProctorCode } from '../../server/src/authoring/issueCode';
import type { Context } from '../../server/src/services';
import { logins } from '../logins';
import { seedFinishedClass } from './finishedClass';
import { ensureInstitution, insertAssignment, insertTest, insertUser } from './records';
import { aptitudeSprint, calculusQuiz, organicChemistry, physicsMidterm } from './sampleTests';
import type { SampleTest } from './sampleTests';

/** Leaves tests open, upcoming and finished on every run, and keeps whatever was sat or edited. */
export async function seed(context: Context): Promise<void> {
  const { db, now } = context;
  const candidateIds = await seedLogins(context);
  for (const sample of [physicsMidterm, aptitudeSprint, organicChemistry]) {
    await renew(context, sample(now), candidateIds);
  }

  const finished = calculusQuiz(now);
  if (
    !(await db
      .selectFrom('tests')
      .select('id')
      .where('title', '=', finished.title)
      .executeTakeFirst())
  ) {
    await seedFinishedClass(context, await insertTest(context, finished), candidateIds);
  }
}

async function seedLogins(context: Context): Promise<string[]> {
  const candidateIds = [];
  for (const { role, email, displayName } of logins) {
    const existing = await context.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    const { id } = existing ?? (await insertUser(context, { role, email, displayName }));
    if (role === 'candidate') {
      candidateIds.push(id);
    }
  }
  return candidateIds;
}

async function renew(context: Context, sample: SampleTest, candidateIds: string[]): Promise<void> {
  const { db, now } = context;
  const started = db
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .select('testId')
    .where('title', '=', sample.title)
    .where('startedAt', 'is not', null);
  if (
    await started
      .where('state', '=', 'in_progress')
      .where('endsAt', '>', new Date(now))
      .executeTakeFirst()
  ) {
    return;
  }
  await db
    .deleteFrom('tests')
    .where('title', '=', sample.title)
    .where('published', '=', true)
    .where('version', '=', 1)
    .where('id', 'not in', started)
    .execute();
  const testId = await insertTest(context, sample);
  if (sample.proctorCode) {
    await mailProctorCode(
      context,
      await ensureInstitution(context),
      sample.title,
      sample.proctorCode,
    );
  }
  for (const userId of candidateIds) {
    await insertAssignment(context, testId, userId);
  }
}
