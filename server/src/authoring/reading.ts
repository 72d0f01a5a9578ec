import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import { ApiError } from '../../../core/contract';
import type { AuthoredTest, ListedTest, TestSettings } from '../../../core/contract';
import { totalsOf } from '../../../core/rules/outline';
import { testStateAt } from '../../../core/rules/schedule';
import type { Tables } from '../database/database';
import type { SignedInContext } from '../transport/handler';
import { SETTINGS_COLUMNS, settingsOf } from './testColumns';

/** A test without its paper. */
export interface TestHead extends TestSettings {
  id: string;
  version: number;
  published: boolean;
  hasProctorCode: boolean;
}

type TestQuery = SelectQueryBuilder<Tables, 'tests', object>;

const HEAD_COLUMNS = [
  ...SETTINGS_COLUMNS,
  'id',
  'version',
  'published',
  sql<boolean>`proctor_code_hash is not null`.as('hasProctorCode'),
] as const;

const COUNT_COLUMNS = [
  sql<number>`(select count(*) from attempts where test_id = tests.id)`.as('candidateCount'),
  sql<number>`(select count(started_at) from attempts where test_id = tests.id)`.as('startedCount'),
] as const;

export const noSuchTest = (): ApiError => new ApiError('not_found', 'This test has been deleted.');

export async function listTests(context: SignedInContext): Promise<ListedTest[]> {
  const rows = await ownTests(context)
    .select([...HEAD_COLUMNS, ...COUNT_COLUMNS, 'outline'])
    .orderBy('windowStart')
    .orderBy('title')
    .execute();
  return rows.map(row => ({
    ...row,
    ...settingsOf(row),
    ...totalsOf(row.outline),
    state: testStateAt(row.published, row.windowEnd.getTime(), context.now),
  }));
}

export async function readTest(context: SignedInContext, testId: string): Promise<AuthoredTest> {
  const row = await ownTests(context)
    .where('id', '=', testId)
    .select([...HEAD_COLUMNS, ...COUNT_COLUMNS, 'sections'])
    .executeTakeFirstOrThrow(noSuchTest);
  return {
    ...row,
    state: testStateAt(row.published, row.windowEnd.getTime(), context.now),
    content: { ...settingsOf(row), sections: row.sections },
  };
}

export function findTest(context: SignedInContext, testId: string): Promise<TestHead> {
  return fetchHead(ownTests(context), testId);
}

/** Whatever changes a test holds this lock, so changes happen one at a time. */
export function lockTest(context: SignedInContext, testId: string): Promise<TestHead> {
  return fetchHead(ownTests(context).forNoKeyUpdate(), testId);
}

function ownTests({ db, caller }: SignedInContext): TestQuery {
  return db.selectFrom('tests').where('institutionId', '=', caller.institutionId);
}

async function fetchHead(tests: TestQuery, testId: string): Promise<TestHead> {
  const row = await tests
    .where('id', '=', testId)
    .select(HEAD_COLUMNS)
    .executeTakeFirstOrThrow(noSuchTest);
  return { ...row, ...settingsOf(row) };
}
