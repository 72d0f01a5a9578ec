import { sql } from 'kysely';
import type { SectionOutline, TestTotals } from '../../../core/contract';
import { totalsOf } from '../../../core/rules/outline';
import { testStateAt } from '../../../core/rules/schedule';
import { noSuchTest } from '../authoring/reading';
import type { SignedInContext } from '../transport/handler';

export interface OverseenTest extends TestTotals {
  id: string;
  closed: boolean;
  outline: SectionOutline[];
}

/** What to call a user: the address stands in until there is a name. */
export const userName = sql<string>`coalesce(nullif(users.display_name, ''), users.email)`;

/** An index holds the users in this order. */
export const byName = sql`lower(${userName}), users.id`;

export async function findOverseenTest(
  { db, caller, now }: SignedInContext,
  id: string,
): Promise<OverseenTest> {
  const { title, outline, published, windowEnd } = await db
    .selectFrom('tests')
    .select(['title', 'outline', 'published', 'windowEnd'])
    .where('id', '=', id)
    .where('institutionId', '=', caller.institutionId)
    .executeTakeFirstOrThrow(noSuchTest);
  const closed = testStateAt(published, windowEnd.getTime(), now) === 'closed';
  return { id, title, outline, closed, ...totalsOf(outline) };
}
