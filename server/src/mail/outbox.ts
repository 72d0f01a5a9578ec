import { sql } from 'kysely';
import type { Context, Services } from '../services';
import type { Mail } from './mailer';

export const MAIL_TASK = 'send_mail';

/** Names the user and not the address, so that an erased account leaves none in the queue. */
interface QueuedMail extends Omit<Mail, 'to'> {
  userId: string;
  /** The mail is dropped if it could not be sent by then. */
  expiresAt?: number;
}

/** Joins the caller's transaction: the mail goes out only if that commits. */
export async function queueMail({ db, secrets }: Context, mail: QueuedMail): Promise<void> {
  const payload = JSON.stringify({ sealed: (await secrets.seal('mail', mail)).toString('base64') });
  // Behind other jobs, so that a backlog of mail never delays the closing of attempts.
  await sql`
    select graphile_worker.add_job(${MAIL_TASK}, ${payload}::json, max_attempts => 12, priority => 1)
  `.execute(db);
}

export async function deliverMail(
  { db, secrets, mailer, clock }: Services,
  payload: unknown,
): Promise<void> {
  const { sealed } = payload as { sealed: string };
  const {
    userId,
    expiresAt = Infinity,
    ...mail
  } = await secrets.open<QueuedMail>('mail', Buffer.from(sealed, 'base64'));
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user && clock.now() < expiresAt) {
    await mailer.send({ ...mail, to: user.email }).catch(withoutAddress);
  }
}

/** The queue keeps a failure's message, and a mail server's refusal quotes the address. */
function withoutAddress({ code }: NodeJS.ErrnoException): never {
  throw Object.assign(new Error(`The mail was not accepted (${code})`), { code });
}
