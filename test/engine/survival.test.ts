import { routes } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { closeAbandonedAttempts } from '../../server/src/attempts/abandoned';
import { endSessionsOf } from '../../server/src/sessions/sessions';
import { REFRESH_LIFETIME_MS } from '../../server/src/sessions/tokens';
import { stageOf, unsentRevisions } from '../../src/services/attempt/selectors';
import { rightAnswer } from '../support/sampleExam';
import { beginExam, exam, room } from './fixture';

const { mcq, short } = exam.questions;

test('submitting offline in the last minute and reconnecting ten minutes later gives the full score, flagged late', async () => {
  const { phone, sitting, attemptId } = await beginExam();
  phone.setConnected(false);
  await room.time.pass(29.5 * MINUTE_MS);
  Object.values(exam.questions).forEach(question =>
    sitting().answer(question.id, rightAnswer(question)),
  );
  sitting().submit();
  await room.time.pass(10 * MINUTE_MS);
  await closeAbandonedAttempts(room.world.context());
  expect(await room.recordOf(attemptId)).toMatchObject({ state: 'auto_submitted', score: 0 });

  phone.setConnected(true);
  await room.time.pass(0);

  expect(sitting().state.getState().result).toMatchObject({ score: 20, state: 'submitted' });
  expect(await room.recordOf(attemptId)).toMatchObject({
    score: 20,
    flags: ['late_answers'],
    events: ['submit', 'reconnect'],
  });
});

test('answers made offline survive a kill and an offline restart', async () => {
  const { phone, sitting, attemptId, timeLeft } = await beginExam();
  phone.setConnected(false);
  sitting().answer(mcq.id, mcq.answerKey);
  sitting().goTo(short.id);
  sitting().answer(short.id, 'Hz');
  await room.time.settle();
  phone.kill();
  await room.time.pass(5 * MINUTE_MS);

  await phone.launch();
  await room.time.pass(0);
  expect(sitting().state.getState()).toMatchObject({ currentQuestionId: short.id, offline: true });
  expect(timeLeft()).toBe(25 * MINUTE_MS);

  phone.setConnected(true);
  await room.time.pass(0);
  expect((await room.recordOf(attemptId)).answers).toEqual({
    [mcq.id]: mcq.answerKey,
    [short.id]: 'Hz',
  });
  expect(unsentRevisions(sitting().state.getState())).toEqual([]);
});

test('Start again after a lost reply gives the first deadline', async () => {
  const { user, attemptId } = await room.assign({ sections: exam.sections });
  const phone = await room.phoneOf(user);
  const firstTry = room.time.now();
  phone.http = {
    send: request => room.http.send(request).then(() => Promise.reject(new Error('Lost'))),
  };
  await expect(phone.desk.start(attemptId)).rejects.toMatchObject({ kind: 'offline' });

  await room.time.pass(MINUTE_MS);
  phone.http = room.http;

  expect((await phone.desk.start(attemptId)).schedule.endsAt).toBe(firstTry + 30 * MINUTE_MS);
});

test('racing Starts on servers whose clocks differ agree on one deadline', async () => {
  const { user, attemptId } = await room.assign({ sections: exam.sections });
  const other = await room.world.addServer({ clock: { now: () => room.time.now() + 700 } });
  const clients = await Promise.all(
    [room.world, other, room.world, other].map(({ http }) => room.world.clientFor(user, { http })),
  );

  const replies = await Promise.all(
    clients.map(({ call }) =>
      call(routes.start, { attemptId, body: { deviceId: clients[0].deviceId } }),
    ),
  );

  const { deadline, flags } = await room.recordOf(attemptId);
  expect(replies.map(reply => reply.deadline)).toEqual(Array(4).fill(deadline!.getTime()));
  expect(flags).toEqual([]);
});

test('five submits racing the auto-submit and the server’s job give one result', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  sitting().answer(mcq.id, mcq.answerKey);
  await room.time.pass(1000);
  phone.setConnected(false);
  await room.time.pass(33 * MINUTE_MS);
  const clients = await Promise.all([1, 2, 3, 4, 5].map(() => room.world.clientFor(user)));

  phone.setConnected(true);
  const [replies] = await Promise.all([
    Promise.all(
      clients.map(({ call, deviceId }) =>
        call(routes.submit, {
          attemptId,
          body: { deviceId, auto: false, submittedAt: room.time.now() },
        }),
      ),
    ),
    closeAbandonedAttempts(room.world.context()),
    room.time.pass(0),
  ]);

  const { result } = sitting().state.getState();
  expect(result).toMatchObject({ score: 4, rankOf: 1 });
  expect(replies.map(reply => reply.result)).toEqual(Array(5).fill(result));
});

test('answers outlast the end of a session, and another user of the phone sees none', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  await endSessionsOf(room.world.context(), user.id);
  sitting().answer(short.id, 'Hz');
  await room.time.pass(16 * MINUTE_MS);
  expect(phone.services.sessions.state.getState()).toEqual({ session: null, expired: true });

  await room.signIn(phone, await room.world.addUser());
  await room.time.pass(MINUTE_MS);
  expect(phone.desk.state.getState().stages).toEqual({});
  await expect(phone.desk.start(attemptId)).rejects.toMatchObject({ code: 'not_found' });
  expect((await room.recordOf(attemptId)).answers).toEqual({});

  await room.signIn(phone, user);
  await room.time.pass(0);
  expect(stageOf(sitting().state.getState())).toBe('answering');
  expect((await room.recordOf(attemptId)).answers).toEqual({ [short.id]: 'Hz' });
});

test('answers outlast both tokens’ expiry and a restart', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  sitting().answer(short.id, 'Hz');
  await room.time.settle();
  phone.kill();
  await room.time.pass(REFRESH_LIFETIME_MS + MINUTE_MS);
  await phone.launch();
  await room.time.pass(0);
  expect(phone.services.sessions.current).toBeNull();

  await room.signIn(phone, user);
  await room.time.pass(0);

  expect(await room.recordOf(attemptId)).toMatchObject({ score: 4, flags: ['late_answers'] });
});

test('a slow acknowledgement of an old revision does not stand for a newer one', async () => {
  const { phone, sitting, attemptId } = await beginExam();
  phone.http = { send: request => room.http.send(request).finally(() => room.time.sleep(6000)) };
  sitting().answer(mcq.id, mcq.options[0].id);
  await room.time.pass(5000);
  expect(sitting().state.getState().offline).toBe(true);

  sitting().answer(mcq.id, mcq.answerKey);
  await room.time.pass(2000);
  expect(sitting().state.getState().answers[mcq.id].delivery).toBe('unsent');

  await room.time.pass(6000);
  expect(sitting().state.getState().answers[mcq.id].delivery).toBe('synced');
  expect((await room.recordOf(attemptId)).answers).toEqual({ [mcq.id]: mcq.answerKey });
});

test('a failed local write is shown, and made good once the disk has room', async () => {
  const { phone, sitting } = await beginExam();
  phone.setConnected(false);
  phone.diskFull = true;
  sitting().answer(short.id, 'Hz');
  await room.time.pass(0);
  expect(sitting().state.getState().storageFailed).toBe(true);

  phone.diskFull = false;
  await room.time.pass(1000);
  expect(sitting().state.getState().storageFailed).toBe(false);
  await phone.launch();
  expect(sitting().state.getState().answers[short.id].revision.value).toBe('Hz');
});

test('an answer after a restart outranks ones that reached the server but never the disk', async () => {
  const { phone, sitting, attemptId } = await beginExam();
  phone.diskFull = true;
  ['k', 'kH', 'kHz'].forEach(text => sitting().answer(short.id, text));
  await room.time.pass(5000);
  phone.diskFull = false;
  await phone.launch();

  sitting().answer(short.id, 'Hz');
  await room.time.pass(5000);

  expect((await room.recordOf(attemptId)).answers).toEqual({ [short.id]: 'Hz' });
});

test('a restart brings back an answer that reached the server but never the disk', async () => {
  const { phone, sitting } = await beginExam();
  sitting().answer(short.id, 'H');
  await room.time.pass(5000);
  phone.diskFull = true;
  sitting().answer(short.id, 'Hertz');
  await room.time.pass(5000);
  phone.kill();
  phone.diskFull = false;

  await phone.launch();
  await room.time.pass(0);

  expect(sitting().state.getState().answers[short.id].revision.value).toBe('Hertz');
});

test('an edit outranks such an answer, even one made while the clock ran ahead', async () => {
  const { phone, sitting, attemptId } = await beginExam();
  phone.diskFull = true;
  phone.setInFront(false);
  phone.clockError = 2 * MINUTE_MS;
  phone.setInFront(true);
  sitting().answer(short.id, 'kHz');
  await room.time.pass(5000);
  phone.clockError = 0;
  await phone.launch();
  await room.time.pass(0);

  sitting().answer(short.id, 'Hz');
  await room.time.pass(5000);

  expect((await room.recordOf(attemptId)).answers).toEqual({ [short.id]: 'Hz' });
});

test('text that a keyboard pushes past the limit is cut to it, and not refused whole', async () => {
  const { long, fill } = exam.questions;
  const { phone, sitting, attemptId } = await beginExam();
  phone.setConnected(false);
  sitting().answer(long.id, 'e'.repeat(5001));
  sitting().answer(fill.id, ['mass', 'a'.repeat(201)]);
  sitting().submit();

  phone.setConnected(true);
  await room.time.pass(5000);

  expect((await room.recordOf(attemptId)).answers).toEqual({
    [long.id]: 'e'.repeat(5000),
    [fill.id]: ['mass', 'a'.repeat(200)],
  });
});

test('a keystore that cannot be read asks for a sign-in, and the answers are still there', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  sitting().answer(short.id, 'Hz');
  await room.time.pass(0);
  phone.keystore.read = () => Promise.reject(new Error('Could not decrypt'));

  await phone.launch();
  expect(phone.services.sessions.current).toBeNull();
  await room.signIn(phone, user);
  await room.time.pass(0);

  expect((await room.recordOf(attemptId)).answers).toEqual({ [short.id]: 'Hz' });
});

test('with a full disk, answers keep reaching the server through token refreshes', async () => {
  const { phone, sitting, attemptId } = await beginExam({ durationMin: 60 });
  phone.diskFull = true;
  for (const text of ['H', 'Hertz', 'Hz']) {
    await room.time.pass(16 * MINUTE_MS);
    sitting().answer(short.id, text);
  }
  await room.time.pass(5000);
  expect((await room.recordOf(attemptId)).answers).toEqual({ [short.id]: 'Hz' });

  phone.diskFull = false;
  await phone.launch();
  await expect(phone.services.api.call(routes.me, {})).resolves.toMatchObject({
    role: 'candidate',
  });
});

test('an app killed while storing a paper opens with all of it or none', async () => {
  for (let awaits = 1; awaits <= 24; awaits++) {
    const { user, attemptId } = await room.assign({ sections: exam.sections });
    const phone = await room.phoneOf(user);
    let left = awaits;
    phone.shouldDie = () => --left === 0;
    void phone.desk.start(attemptId);
    await room.time.pass(0);
    phone.shouldDie = () => false;

    await phone.launch();

    expect((await phone.desk.start(attemptId)).questions).toHaveLength(7);
  }
});
