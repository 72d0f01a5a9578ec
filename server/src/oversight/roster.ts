import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { ADMIN_PAGE_SIZE, NEEDS } from '../../../core/contract';
import type { AttemptState, ReplyOf, routes } from '../../../core/contract';
import type { Call } from '../transport/handler';
import { readCandidates } from './candidates';
import { attemptsInNeed } from './needs';
import { byName, findOverseenTest, userName } from './queries';
import type { OverseenTest } from './queries';

type RosterCall = Call<typeof routes.testCandidates>;
type Roster = ReplyOf<typeof routes.testCandidates>;

const WRITING: AttemptState[] = ['in_progress'];
const SUBMITTED: AttemptState[] = ['submitted', 'auto_submitted'];
const WAITING: AttemptState[] = ['checks_passed', 'not_started'];
const GROUPS_IN_ORDER = [WRITING, SUBMITTED, WAITING];
/** Apostrophes are among these because phones type curly ones. */
const WORD_BREAK = /[\s,;<>'‘’]+/;

export async function readRoster(call: RosterCall): Promise<Roster> {
  const test = await findOverseenTest(call, call.params.testId);
  const words = call.body.search.normalize().split(WORD_BREAK).filter(Boolean);
  const matches = sql`
    attempts join users on users.id = attempts.user_id
      and ${sql.join([sql`attempts.test_id = ${test.id}`, ...words.map(holdsWord)], sql` and `)}`;

  const [{ attemptIds, inNeed }, counts, searchCount] = await Promise.all([
    findPage(call, test, matches),
    countByGroup(call),
    words.length > 0 ? countRows(call, matches) : undefined,
  ]);
  return {
    test,
    counts: { ...counts, inNeed },
    matchCount: searchCount ?? counts.assigned,
    candidates: await readCandidates(call, test, attemptIds),
  };
}

/** Unlike `like`, `strpos` gives no character a meaning. */
function holdsWord(word: string): RawBuilder<unknown> {
  return sql`strpos(lower(users.display_name) || ' ' || users.email, lower(${word})) > 0`;
}

/** Each group is cut short before they are joined, so an early page never sorts the whole test. */
async function findPage(
  { db, body, now }: RosterCall,
  test: OverseenTest,
  matches: RawBuilder<unknown>,
): Promise<{ attemptIds: string[]; inNeed: number }> {
  const offset = body.page * ADMIN_PAGE_SIZE;
  const columns = sql`attempts.id, lower(${userName}) as name, attempts.user_id`;
  const groups = GROUPS_IN_ORDER.map(
    (states, index) => sql`(
      select ${columns}, ${sql.lit(NEEDS.length + index)} from ${matches}
      where attempts.state = any(${states}) and attempts.id not in (select id from in_need)
      order by ${byName} limit ${offset + ADMIN_PAGE_SIZE}
    )`,
  );
  return db
    .with('inNeed', () => sql`(${attemptsInNeed(test, now)})`)
    .selectNoFrom([
      sql<number>`(select count(*) from in_need)`.as('inNeed'),
      sql<string[]>`array(
        select id from (
          select ${columns}, urgency from ${matches} join in_need on in_need.id = attempts.id
          union all ${sql.join(groups, sql` union all `)}
        ) as grouped
        order by urgency, name, user_id offset ${offset} limit ${ADMIN_PAGE_SIZE}
      )`.as('attemptIds'),
    ])
    .executeTakeFirstOrThrow();
}

async function countByGroup({ db, params }: RosterCall): Promise<Omit<Roster['counts'], 'inNeed'>> {
  const rows = await db
    .selectFrom('attempts')
    .select(['state', db.fn.countAll<number>().as('count')])
    .where('testId', '=', params.testId)
    .groupBy('state')
    .execute();
  const countIn = (states: AttemptState[]): number =>
    rows.reduce((sum, { state, count }) => (states.includes(state) ? sum + count : sum), 0);
  return {
    assigned: countIn(GROUPS_IN_ORDER.flat()),
    writing: countIn(WRITING),
    submitted: countIn(SUBMITTED),
  };
}

async function countRows({ db }: RosterCall, rows: RawBuilder<unknown>): Promise<number> {
  const { count } = await db
    .selectNoFrom(sql<number>`(select count(*) from ${rows})`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
