import { routes } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { section } from '../../dev/seed/questions';
import { beginExam, exam, room } from './fixture';

const { mcq, msq, short, long } = exam.questions;

test('after a hand-in on one phone, a second phone’s queue is kept but leaves the result alone', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  sitting().answer(mcq.id, mcq.answerKey);
  await room.time.pass(1000);
  phone.setConnected(false);
  sitting().answer(msq.id, msq.answerKey);

  const second = await (await room.phoneOf(user)).desk.start(attemptId);
  expect(second.state.getState().answers[mcq.id].revision.value).toBe(mcq.answerKey);
  second.submit();
  await room.time.pass(1000);
  phone.setConnected(true);
  await room.time.pass(1000);

  expect(second.state.getState().result).toMatchObject({ score: 4 });
  expect(sitting().state.getState().result).toEqual(second.state.getState().result);
  expect(await room.recordOf(attemptId)).toMatchObject({
    score: 4,
    flags: ['answers_after_hand_in', 'second_device'],
  });
});

test('marking a question on a second phone does not erase the first phone’s unsent answer', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  phone.setConnected(false);
  await room.time.pass(MINUTE_MS);
  sitting().answer(short.id, 'Hz');
  await room.time.pass(MINUTE_MS);
  (await (await room.phoneOf(user)).desk.start(attemptId)).setMarkedForReview(short.id, true);

  phone.setConnected(true);
  await room.time.pass(1000);

  expect((await room.recordOf(attemptId)).answers).toEqual({ [short.id]: 'Hz' });
});

test('back on the first phone, the candidate finds what they wrote on the second', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  sitting().answer(long.id, 'Intro.');
  await room.time.pass(5000);
  phone.kill();
  (await (await room.phoneOf(user)).desk.start(attemptId)).answer(long.id, 'Intro. The rest.');
  await room.time.pass(MINUTE_MS);

  await phone.launch();
  await room.time.pass(0);

  expect(sitting().state.getState().answers[long.id].revision.value).toBe('Intro. The rest.');
});

test('a first phone that stayed in front catches up when its network returns', async () => {
  const { phone, sitting, user, attemptId } = await beginExam();
  phone.setConnected(false);
  sitting().answer(long.id, 'Intro.');
  await room.time.pass(5000);
  (await (await room.phoneOf(user)).desk.start(attemptId)).answer(long.id, 'Intro. The rest.');
  await room.time.pass(MINUTE_MS);

  phone.setConnected(true);
  await room.time.pass(0);

  expect(sitting().state.getState().answers[long.id].revision.value).toBe('Intro. The rest.');
});

test('Start again after a lost reply brings what was answered elsewhere meanwhile', async () => {
  const { user, attemptId } = await room.assign({ sections: exam.sections });
  const phone = await room.phoneOf(user);
  phone.http = { send: request => room.http.send(request).then(() => Promise.reject(new Error())) };
  await expect(phone.desk.start(attemptId)).rejects.toMatchObject({ kind: 'offline' });
  (await (await room.phoneOf(user)).desk.start(attemptId)).answer(long.id, 'An essay.');
  await room.time.pass(MINUTE_MS);
  phone.http = room.http;

  const { state } = await phone.desk.start(attemptId);

  expect(state.getState().answers[long.id]?.revision.value).toBe('An essay.');
});

describe('long after time is up, with the phone in use still offline', () => {
  async function leaveFirstPhoneRunning() {
    const { phone, sitting, user, attemptId } = await beginExam({ durationMin: 1 });
    sitting().answer(mcq.id, mcq.answerKey);
    phone.setConnected(false);
    phone.setInFront(false);
    await room.time.pass(1000);
    const inUse = await room.phoneOf(user);
    const second = await inUse.desk.start(attemptId);
    inUse.setConnected(false);
    second.answer(short.id, 'Hz');
    await room.time.pass(2 * MINUTE_MS);
    phone.setInFront(true);
    phone.setConnected(true);
    await room.time.pass(3 * MINUTE_MS);
    return { phone, first: sitting(), inUse, second };
  }

  test('a phone left running waits for it, and then shows the whole score', async () => {
    const { first, inUse, second } = await leaveFirstPhoneRunning();
    expect(first.state.getState()).toMatchObject({
      result: null,
      awaitsOtherDevice: true,
      offline: false,
      refusal: null,
    });

    inUse.setConnected(true);
    await room.time.pass(20_000);

    expect([second, first].map(({ state }) => state.getState().result?.score)).toEqual([8, 8]);
  });

  test('the waiting phone’s own answers and logs are delivered', async () => {
    const { phone, first } = await leaveFirstPhoneRunning();

    expect(phone.desk.unsent().answers).toBe(0);
    expect((await room.recordOf(first.attemptId)).events).toEqual(['app_background', 'reconnect']);
  });

  test('slow or failed calls neither end the wait nor hurry it', async () => {
    const { phone, first } = await leaveFirstPhoneRunning();
    const send = jest.fn(request => room.time.sleep(5000).then(() => room.http.send(request)));
    phone.http = { send };
    await room.time.pass(MINUTE_MS);
    expect(send.mock.calls.length).toBeLessThanOrEqual(5);

    phone.setConnected(false);
    await room.time.pass(MINUTE_MS);
    expect(first.state.getState()).toMatchObject({ awaitsOtherDevice: true, offline: true });
  });

  test('the candidate can give it up and hand in from the phone left running', async () => {
    const { first } = await leaveFirstPhoneRunning();

    first.handInWithoutOtherDevice();
    await room.time.pass(0);

    expect(first.state.getState().result).toMatchObject({ score: 4 });
    expect(await room.recordOf(first.attemptId)).toMatchObject({
      state: 'auto_submitted',
      events: ['app_background', 'reconnect', 'submit'],
    });
  });

  test('or from that phone once it has lost its copy', async () => {
    const { phone, first } = await leaveFirstPhoneRunning();

    expect(await phone.desk.handInWithoutCopy(first.attemptId)).toMatchObject({ score: 4 });
  });
});

test('after a return to the first phone, it is the second that waits', async () => {
  const { phone, sitting, user, attemptId } = await beginExam({ durationMin: 1 });
  await room.time.pass(1000);
  const second = await (await room.phoneOf(user)).desk.start(attemptId);
  await room.time.pass(1000);
  sitting().answer(mcq.id, mcq.answerKey);
  await room.time.pass(1000);
  phone.setConnected(false);
  sitting().answer(short.id, 'Hz');
  await room.time.pass(2 * MINUTE_MS);

  phone.setConnected(true);
  await room.time.pass(20_000);

  expect([second, sitting()].map(({ state }) => state.getState().result?.score)).toEqual([8, 8]);
});

test('once every section has closed, a second phone cannot start and so hand in unasked', async () => {
  const { phone, user, attemptId } = await beginExam({
    kind: 'sectional',
    sections: [section('Units', [short], 1)],
  });
  phone.setConnected(false);
  await room.time.pass(MINUTE_MS);
  const second = await room.phoneOf(user);

  const { tests } = await second.services.api.call(routes.assignedTests, {});

  expect(tests[0].attempt.deadline).toBe(room.time.now());
  await expect(second.desk.start(attemptId)).rejects.toMatchObject({ code: 'time_over' });
});
