import { MAILED_CODE_LIFETIME_MIN, routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { openInbox } from '../../../dev/inbox';
import { DEV_PASSWORD as password } from '../../../dev/logins';
import { mailedCode, sendQueuedMail } from '../../../test/support/mailedCodes';
import { worldForFile } from '../../../test/support/worldForFile';
import { createSmtpMailer } from './mailer';

const world = worldForFile();

const query = async text => (await world.services.pool.query(text)).rows;
const queuedJobs = () => query('select * from graphile_worker._private_jobs');
const skipBackoff = () =>
  query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
const register = async email =>
  (await world.clientFor()).call(routes.register, { body: { email, password } });

beforeAll(() => world.addUser());

test('a mail server that is down fails no request, and gets the mail once when it is back', async () => {
  const { smtpUrl, close } = await openInbox();
  await close();
  const { services, http } = await world.addServer({
    mailer: createSmtpMailer(smtpUrl, 'exams@ridgeway.test'),
  });
  const { call } = await world.clientFor(undefined, { http });

  await call(routes.register, { body: { email: 'patient@ridgeway.test', password } });
  await sendQueuedMail(services);
  expect(await queuedJobs()).toMatchObject([{ attempts: 1 }]);

  const inbox = await openInbox(Number(new URL(smtpUrl).port));
  await skipBackoff();
  await sendQueuedMail(services);
  await inbox.close();

  expect(inbox.received).toMatchObject([
    { to: 'patient@ridgeway.test', subject: 'Confirm your Quillseal address' },
  ]);
  expect(await queuedJobs()).toEqual([]);
});

test('no code or address is stored or logged in the clear, even when a refusal quotes it', async () => {
  const email = 'discreet@ridgeway.test';
  await register(email);
  const mailer = { send: ({ to }) => Promise.reject(new Error(`450 <${to}>: mailbox busy`)) };
  await sendQueuedMail({ ...world.services, mailer });

  const jobs = await queuedJobs();
  const codes = await query("select encode(code_hash, 'escape') from mailed_codes");
  await skipBackoff();
  const code = await mailedCode(world, email);

  expect(jobs).toMatchObject([{ last_error: expect.stringContaining('not accepted') }]);
  expect(JSON.stringify([jobs, codes, world.logLines])).not.toMatch(new RegExp(`${code}|discreet`));
});

test('mail is dropped once its account is erased or its code has expired', async () => {
  const delivered = world.inbox.received.length;
  await register('late@ridgeway.test');
  world.clock.advance(MAILED_CODE_LIFETIME_MIN * MINUTE_MS);
  const { user } = await register('erased@ridgeway.test');
  await world.db.deleteFrom('users').where('id', '=', user.id).execute();

  await sendQueuedMail(world.services);

  expect(world.inbox.received).toHaveLength(delivered);
  expect(await queuedJobs()).toEqual([]);
});
