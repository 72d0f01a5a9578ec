import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { NEEDS } from '../../../core/contract';
import type { FlagKind, Latecomers, Need } from '../../../core/contract';
import { FACE_TRIES, GRACE_MS, PROCTOR_TRIES } from '../../../core/rules/limits';
import type { OverseenTest } from './queries';

type Condition = RawBuilder<unknown>;

/** A decision covers only the answers that had arrived by then. */
function undecided(flag: FlagKind, arrival: Latecomers['arrival']): Condition {
  return sql`attempts.id in (
    select flags.attempt_id from attempt_flags as flags
    where flags.kind = ${flag} and (
      select max(received_at) from responses
      where attempt_id = flags.attempt_id and arrival = ${arrival}
    ) > (
      select coalesce(max(at), '-infinity') from admin_actions
      where attempt_id = flags.attempt_id
        and action in (${`count_${arrival}`}, ${`discount_${arrival}`})
    )
  )`;
}

function conditionsAt({ closed }: OverseenTest, now: number): Record<Need, Condition> {
  const couldEnter = sql`${!closed} and attempts.handed_in_at is null
    and (attempts.ends_at is null or attempts.ends_at > ${new Date(now)})`;
  return {
    proctor_locked: sql`attempts.proctor_fail_count >= ${PROCTOR_TRIES} and ${couldEnter}`,
    face_locked: sql`attempts.face_fail_count >= ${FACE_TRIES} and ${couldEnter}`,
    unconfirmed: sql`${couldEnter} and attempts.user_id in (
      select id from users where password_hash is not null and email_confirmed_at is null
    )`,
    late_answers: undecided('late_answers', 'late'),
    answers_after_hand_in: undecided('answers_after_hand_in', 'after_hand_in'),
    abandoned: sql`attempts.handed_in_at is null and attempts.ends_at < ${new Date(now - GRACE_MS)}`,
  };
}

/** The needs of the `attempts` row in scope, most urgent first. */
export function needsOfAttempt(test: OverseenTest, now: number): RawBuilder<Need[]> {
  const conditions = conditionsAt(test, now);
  const cases = NEEDS.map(need => sql`case when ${conditions[need]} then ${need} end`);
  return sql`array_remove(array[${sql.join(cases)}], null)`;
}

/** Rows of `id` and `urgency`. Each need is a query of its own, so that each uses its index. */
export function attemptsInNeed(test: OverseenTest, now: number): RawBuilder<unknown> {
  const conditions = conditionsAt(test, now);
  const queries = NEEDS.map(
    (need, urgency) => sql`
      select id, ${sql.lit(urgency)} as urgency from attempts
      where test_id = ${test.id} and ${conditions[need]}`,
  );
  return sql`
    select id, min(urgency) as urgency
    from (${sql.join(queries, sql` union all `)}) as needs group by id`;
}
