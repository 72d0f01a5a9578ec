import { MINUTE_MS } from '../../core/rules/limits';
import { section } from '../../dev/seed/questions';
import { stageOf } from '../../src/services/attempt/selectors';
import { beginExam, exam, room } from './fixture';

const HOUR_MS = 60 * MINUTE_MS;
const { mcq, short, fill } = exam.questions;

test.each([HOUR_MS, -HOUR_MS])(
  'a clock moved by %d ms with the app in front changes nothing but is flagged',
  async error => {
    const { phone, attemptId, timeLeft } = await beginExam();
    phone.setConnected(false);
    phone.clockError = error;
    await room.time.pass(MINUTE_MS);
    expect(timeLeft()).toBe(29 * MINUTE_MS);

    phone.kill();
    await room.time.pass(MINUTE_MS);
    await phone.launch();
    expect(timeLeft()).toBe(28 * MINUTE_MS);

    await room.time.pass(0);
    phone.setConnected(true);
    await room.time.pass(0);
    expect((await room.recordOf(attemptId)).flags).toEqual(['clock_jump']);
  },
);

test('a clock set back while the app is closed never shows more time, and the server takes back the rest', async () => {
  const { phone, attemptId, timeLeft } = await beginExam();
  phone.setConnected(false);
  await room.time.pass(10 * MINUTE_MS + 999);
  const lastShown = timeLeft();
  phone.kill();
  phone.clockError = -HOUR_MS;
  await room.time.pass(5 * MINUTE_MS);

  await phone.launch();
  expect(timeLeft()).toBeLessThanOrEqual(lastShown);

  await room.time.pass(0);
  phone.setConnected(true);
  await room.time.pass(0);
  expect(timeLeft()).toBe(lastShown - 5 * MINUTE_MS);
  expect((await room.recordOf(attemptId)).flags).toEqual(['clock_jump']);
});

test('an exam cut short by a clock set forward resumes on reconnecting', async () => {
  const { phone, sitting, attemptId, timeLeft } = await beginExam();
  phone.setConnected(false);
  sitting().answer(short.id, 'Hz');
  await room.time.pass(10 * MINUTE_MS);
  phone.kill();
  phone.clockError = HOUR_MS;
  await phone.launch();
  await room.time.pass(0);
  expect(stageOf(sitting().state.getState())).toBe('handing_in');

  phone.setConnected(true);
  await room.time.pass(MINUTE_MS);
  sitting().answer(mcq.id, mcq.answerKey);
  await room.time.pass(1000);

  expect(timeLeft()).toBe(19 * MINUTE_MS - 1000);
  expect(phone.held).toEqual({ wakeLock: true, foregroundService: true });
  expect(await room.recordOf(attemptId)).toMatchObject({
    state: 'in_progress',
    score: undefined,
    flags: ['clock_jump'],
    events: ['reconnect'],
    answers: { [short.id]: 'Hz', [mcq.id]: mcq.answerKey },
  });
});

test('a phone that is two hours off gets its full time and no flag', async () => {
  const { user, attemptId } = await room.assign({ sections: exam.sections });
  const phone = await room.phoneOf(user);
  phone.clockError = 2 * HOUR_MS;
  await phone.launch();

  const sitting = await phone.desk.start(attemptId);
  await room.time.pass(30 * MINUTE_MS - 1);
  expect(stageOf(sitting.state.getState())).toBe('answering');
  await room.time.pass(1);

  expect(await room.recordOf(attemptId)).toMatchObject({ state: 'auto_submitted', flags: [] });
});

test('time asleep in the background counts on the timer, and not as time on the question', async () => {
  const { phone, sitting, attemptId, timeLeft } = await beginExam();
  phone.setConnected(false);
  await room.time.pass(20_000);
  await phone.sleepFor(5 * MINUTE_MS);
  sitting().goTo(short.id);
  await room.time.pass(40_000);
  expect(timeLeft()).toBe(24 * MINUTE_MS);

  phone.setConnected(true);
  sitting().submit();
  await room.time.pass(0);

  expect(sitting().state.getState().result?.secondsPerQuestion).toEqual([20, 0, 40, 0, 0, 0, 0]);
  expect(await room.recordOf(attemptId)).toMatchObject({
    flags: [],
    events: ['app_background', 'reconnect', 'submit'],
  });
});

test('timed sections take turns, keep the last character, and end the test when none is left', async () => {
  const { sitting, attemptId } = await beginExam({
    kind: 'sectional',
    sections: [section('Units', [short], 1), section('Laws', [fill], 2)],
  });
  sitting().goTo(fill.id);
  sitting().answer(fill.id, ['too', 'early']);
  expect(sitting().state.getState().currentQuestionId).toBe(short.id);
  expect(sitting().state.getState().answers).toEqual({});

  await room.time.pass(MINUTE_MS - 1);
  sitting().answer(short.id, 'Hz');
  await room.time.pass(1);
  sitting().answer(short.id, 'Hz, too late');
  expect(sitting().state.getState().currentQuestionId).toBe(fill.id);

  await room.time.pass(2 * MINUTE_MS - 1);
  sitting().answer(fill.id, fill.answerKey);
  await room.time.pass(1);

  expect(await room.recordOf(attemptId)).toMatchObject({
    state: 'auto_submitted',
    score: 8,
    flags: [],
  });
});

test('a reply opened after a sleep does not turn the clock back', async () => {
  const { phone, attemptId, timeLeft } = await beginExam();
  phone.clockError = 40;
  phone.http = {
    send: request => room.http.send(request).finally(() => room.time.sleep(3 * MINUTE_MS + 1)),
  };
  await phone.sleepFor(3 * MINUTE_MS);
  phone.http = room.http;

  await room.time.pass(2 * MINUTE_MS);

  expect(timeLeft()).toBe(25 * MINUTE_MS);
  expect((await room.recordOf(attemptId)).flags).toEqual([]);
});

test('a section closed by a clock that jumped in the background reopens by itself', async () => {
  const { phone, sitting } = await beginExam({
    kind: 'sectional',
    sections: [section('Units', [short], 10), section('Laws', [fill], 10)],
  });
  phone.setInFront(false);
  await room.time.pass(5000);
  phone.clockError = 12 * MINUTE_MS;

  phone.setInFront(true);
  await room.time.pass(0);

  expect(Object.values(sitting().state.getState().sectionPhases)).toEqual(['open', 'upcoming']);
});

test.each([
  ['back by under two minutes', 1, 110_000, -110_000],
  ['back by ten minutes', 10, 10 * MINUTE_MS, -10 * MINUTE_MS],
  ['forward by ten minutes', 30, 0, 10 * MINUTE_MS],
])('a clock set %s just before handing in is flagged', async (_, durationMin, awayMs, error) => {
  const { phone, sitting, attemptId } = await beginExam({ durationMin });
  phone.setConnected(false);
  phone.kill();
  await room.time.pass(awayMs);
  phone.clockError = error;
  await phone.launch();
  sitting().submit();
  await room.time.pass(0);

  phone.setConnected(true);
  await room.time.pass(0);

  expect(stageOf(sitting().state.getState())).toBe('done');
  expect((await room.recordOf(attemptId)).flags).toEqual(['clock_jump']);
});

test('the server flags a slow clock by itself, when the phone never opens the reply', async () => {
  const { phone, sitting, attemptId } = await beginExam({ durationMin: 1 });
  phone.setConnected(false);
  phone.kill();
  await room.time.pass(110_000);
  phone.clockError = -110_000;
  await phone.launch();
  sitting().submit();
  await room.time.pass(0);
  phone.http = { send: request => room.http.send(request).finally(() => phone.kill()) };

  phone.setConnected(true);
  await room.time.pass(0);

  expect(await room.recordOf(attemptId)).toMatchObject({
    state: 'submitted',
    flags: ['clock_jump'],
  });
});

test('a mark for review that arrives late changes no answer, and raises no flag', async () => {
  const { phone, sitting, attemptId } = await beginExam({ durationMin: 1 });
  sitting().answer(short.id, 'Hz');
  await room.time.pass(5000);
  phone.setConnected(false);
  sitting().setMarkedForReview(short.id, true);
  sitting().setMarkedForReview(mcq.id, true);
  await room.time.pass(5 * MINUTE_MS);

  phone.setConnected(true);
  await room.time.pass(0);

  expect(await room.recordOf(attemptId)).toMatchObject({ score: 4, flags: [] });
});
