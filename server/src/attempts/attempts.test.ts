import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { routes } from '../../../core/contract';
import type { AnswerValue, Revision } from '../../../core/contract';
import { GRACE_MS, MINUTE_MS } from '../../../core/rules/limits';
import { drag, section } from '../../../dev/seed/questions';
import type { NewTest } from '../../../dev/seed/records';
import { exam, room } from '../../../test/engine/fixture';
import { revisionOf } from '../../../test/support/sampleExam';

const { mcq, msq, short, fill, paragraph } = exam.questions;

async function candidateFor(test: Partial<NewTest> = {}) {
  const { user, attemptId } = await room.assign({ sections: exam.sections, ...test });
  const { call, channel, sessions, deviceId } = await room.world.clientFor(user);
  return {
    call,
    user,
    attemptId,
    record: () => room.recordOf(attemptId),
    start: (device = deviceId) => call(routes.start, { attemptId, body: { deviceId: device } }),
    /** The reply as it left the server, before the app's own schema has dropped anything. */
    startUnparsed: (): Promise<any> =>
      channel.send({
        route: routes.start,
        path: `/attempts/${attemptId}/start`,
        body: { deviceId },
        opId: randomUUID(),
        credentials: sessions.current!,
      }),
    save: (responses: { id: string }[], device = deviceId) =>
      call(routes.saveResponses, { attemptId, body: { deviceId: device, responses } }),
    submit: (body = {}) =>
      call(routes.submit, {
        attemptId,
        body: { deviceId, auto: false, submittedAt: room.time.now(), ...body },
      }),
  };
}

const answer = (question: { id: string }, value: AnswerValue, more: Partial<Revision> = {}) =>
  revisionOf(question, value, { updatedAt: room.time.now(), ...more });

describe('Start', () => {
  test('works only inside the window, whose end caps the deadline', async () => {
    const windowStart = room.time.now() + MINUTE_MS;
    const window = { windowStart, windowEnd: windowStart + 10 * MINUTE_MS };
    const [punctual, tardy] = [await candidateFor(window), await candidateFor(window)];

    await expect(punctual.start()).rejects.toMatchObject({ code: 'window_not_open' });
    await room.time.pass(MINUTE_MS);
    await expect(punctual.start()).resolves.toMatchObject({ deadline: window.windowEnd });
    await room.time.pass(10 * MINUTE_MS);
    await expect(tardy.start()).rejects.toMatchObject({ code: 'window_closed' });
    expect((await tardy.call(routes.assignedTests, {})).tests).toMatchObject([
      { state: 'closed', result: null },
    ]);
  });

  test('hides a draft, and any test from an unconfirmed address', async () => {
    const [early, unconfirmed] = [await candidateFor({ published: false }), await candidateFor()];
    await room.world.db
      .updateTable('users')
      .set({ emailConfirmedAt: null })
      .where('id', '=', unconfirmed.user.id)
      .execute();

    for (const candidate of [early, unconfirmed]) {
      expect(await candidate.call(routes.assignedTests, {})).toEqual({ tests: [] });
      await expect(candidate.start()).rejects.toMatchObject({ code: 'not_found' });
    }
  });

  test('sends no key, and no tokens in the order of their slots', async () => {
    const matching = drag(
      'Match.',
      Object.fromEntries([...'abcdefghijklmno'].map(letter => [letter, letter])),
    );
    const { paper } = await (
      await candidateFor({ sections: [section('Letters', [matching]), ...exam.sections] })
    ).startUnparsed();

    expect(JSON.stringify(paper)).not.toMatch(/answerKey|Hz|acceleration/);
    const { tokens } = paper.sections[0].questions[0];
    expect(tokens).not.toEqual(matching.tokens);
    expect(tokens).toEqual(expect.arrayContaining(matching.tokens));
  });
});

describe('saving', () => {
  test('answers each item on its own', async () => {
    const candidate = await candidateFor();
    const { deadline } = await candidate.start();
    const { slots, tokens } = exam.questions.drag;

    const { receipts } = await candidate.save([
      answer(short, 'x'.repeat(201)),
      answer(mcq, randomUUID()),
      answer(msq, [msq.options[0].id, msq.options[0].id]),
      answer(fill, ['one', 'two', 'three']),
      answer(exam.questions.drag, { [slots[0].id]: tokens[0].id, [slots[1].id]: tokens[0].id }),
      answer({ id: randomUUID() }, 'to no question'),
      { id: 'not a revision' },
      answer(mcq, mcq.answerKey, { updatedAt: deadline + GRACE_MS + 1 }),
      answer(paragraph, 'Pasted \0 and half an emoji \ud83c'),
    ]);

    expect(receipts.map(({ status }) => status)).toEqual([
      ...Array(7).fill('invalid'),
      'too_late',
      'stored',
    ]);
    expect((await candidate.record()).answers).toEqual({
      [paragraph.id]: 'Pasted \0 and half an emoji \ud83c',
    });
  });

  test('orders by counter on one device, and by time across devices', async () => {
    const candidate = await candidateFor();
    const secondPhone = randomUUID();
    await candidate.start();
    await room.time.pass(MINUTE_MS);
    const [older, newer] = [
      answer(short, 'older'),
      answer(short, 'newer', { updatedAt: room.time.now() - 5000 }),
    ];
    await candidate.save([newer]);
    await candidate.save([older]);
    expect((await candidate.record()).answers).toEqual({ [short.id]: 'newer' });

    const fromSecond = answer(short, 'second phone', { counter: 0 });
    await expect(candidate.save([fromSecond], secondPhone)).rejects.toMatchObject({
      code: 'checks_required',
    });
    await candidate.start(secondPhone);
    await candidate.save([fromSecond], secondPhone);
    await candidate.save([newer, older]);
    expect((await candidate.record()).answers).toEqual({ [short.id]: 'second phone' });
  });

  test('keeps a late answer beside the punctual one, and flags no repeat', async () => {
    const candidate = await candidateFor();
    const { deadline } = await candidate.start();
    const [superseded, punctual] = [answer(short, 'H'), answer(short, 'kHz')];
    await room.time.pass(30 * MINUTE_MS + GRACE_MS);
    await candidate.save([punctual]);
    await room.time.pass(1);
    await candidate.save([punctual]);
    await candidate.save([superseded]);
    expect((await candidate.record()).flags).toEqual([]);

    await candidate.save([answer(short, 'Hz', { updatedAt: deadline + GRACE_MS })]);
    expect(await candidate.record()).toMatchObject({
      flags: ['late_answers'],
      answers: { [short.id]: 'Hz' },
    });

    await room.world.db
      .updateTable('attempts')
      .set({ countLate: false })
      .where('id', '=', candidate.attemptId)
      .execute();
    expect((await candidate.record()).answers).toEqual({ [short.id]: 'kHz' });
  });

  test('holds each section to its own close', async () => {
    const candidate = await candidateFor({
      kind: 'sectional',
      sections: [section('Timed', [short, mcq], 1), section('Open', [fill])],
    });
    await candidate.start();
    const madeInTime = answer(short, 'Hz');
    await room.time.pass(4 * MINUTE_MS);

    const { receipts } = await candidate.save([
      madeInTime,
      answer(mcq, mcq.answerKey),
      answer(fill, ['mass']),
    ]);

    expect(receipts.map(({ status }) => status)).toEqual(['stored', 'too_late', 'stored']);
    expect((await candidate.record()).flags).toEqual(['late_answers']);
  });
});

describe('handing in', () => {
  test('an automatic submit resumes with over 30 seconds left, and closes with 30', async () => {
    const candidate = await candidateFor({ durationMin: 1 });
    await candidate.start();
    await room.time.pass(29_999);
    expect(
      (await candidate.submit({ auto: true, responses: [answer(short, 'Hz')] })).result,
    ).toBeNull();
    await room.time.pass(1);
    expect((await candidate.submit({ auto: true })).result).toMatchObject({
      score: 4,
      state: 'auto_submitted',
    });
  });

  test('a second try with better answers gets the first score', async () => {
    const candidate = await candidateFor();
    await candidate.start();
    const first = await candidate.submit({ responses: [answer(mcq, mcq.options[0].id)] });
    const second = await candidate.submit({ responses: [answer(mcq, mcq.answerKey)] });

    expect(first.result).toMatchObject({ score: -1 });
    expect(second.result).toEqual(first.result);
    await expect(candidate.start()).rejects.toMatchObject({ code: 'already_submitted' });
  });

  test('a server that was down at the deadline closes the attempt, and any phone can then hand in', async () => {
    const candidate = await candidateFor();
    const { deadline } = await candidate.start();
    await candidate.save([answer(short, 'Hz')]);
    const borrowedPhone = { deviceId: randomUUID(), auto: true };
    await expect(candidate.submit(borrowedPhone)).rejects.toMatchObject({
      code: 'checks_required',
    });
    await room.time.pass(60 * MINUTE_MS);

    await room.world.runJobs();
    while ((await candidate.record()).state === 'in_progress') {
      await pause(25);
    }

    expect(await candidate.record()).toMatchObject({
      state: 'auto_submitted',
      score: 4,
      handedInAt: null,
    });
    await expect(candidate.call(routes.result, candidate)).rejects.toMatchObject({
      code: 'not_handed_in',
    });
    expect((await candidate.call(routes.assignedTests, {})).tests).toMatchObject([
      { result: null },
    ]);
    await expect(
      candidate.submit({
        ...borrowedPhone,
        responses: [answer(mcq, mcq.answerKey, { updatedAt: deadline })],
      }),
    ).rejects.toMatchObject({ code: 'checks_required' });
    expect((await candidate.submit(borrowedPhone)).result).toMatchObject({
      score: 4,
      submittedAt: deadline,
    });
  });
});
