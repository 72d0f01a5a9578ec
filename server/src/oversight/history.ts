import { sql } from 'kysely';
import { ADMIN_PAGE_SIZE } from '../../../core/contract';
import type { HistoryEntry, ReplyOf, routes } from '../../../core/contract';
import { findAttempt } from '../attempts/attempts';
import type { Call } from '../transport/handler';
import { userName } from './queries';

/** The session log, the flags and what admins did, as one list with the newest first. */
export async function readHistory(
  call: Call<typeof routes.candidateHistory>,
): Promise<ReplyOf<typeof routes.candidateHistory>> {
  const { id } = await findAttempt(call, call.params.attemptId);
  const { rows } = await sql<HistoryEntry & { total: number }>`
    select source, what, admin_name, round(extract(epoch from at) * 1000) as at,
      count(*) over () as total
    from (
      select 'log' as source, event as what, at, null as admin_name
      from session_logs where attempt_id = ${id}
      union all
      select 'flag', kind, raised_at, null from attempt_flags where attempt_id = ${id}
      union all
      select 'admin', action, at, ${userName}
      from admin_actions left join users on users.id = admin_id where attempt_id = ${id}
    ) as entries
    order by at desc, what
    offset ${call.body.page * ADMIN_PAGE_SIZE} limit ${ADMIN_PAGE_SIZE}
  `.execute(call.db);
  return { total: rows[0]?.total ?? 0, entries: rows };
}
