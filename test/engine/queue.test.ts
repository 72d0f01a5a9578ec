import { SIZE_LIMITS } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { long, section } from '../../dev/seed/questions';
import type { HttpRequest } from '../../src/services/ports';
import type { Phone } from '../support/phone';
import { beginExam, exam, room } from './fixture';

const { mcq, paragraph } = exam.questions;

function recordCalls(phone: Phone, send = room.http.send) {
  const calls: (HttpRequest & { at: number })[] = [];
  phone.http = {
    send(request) {
      calls.push({ ...request, at: room.time.now() });
      return send(request);
    },
  };
  return calls;
}

test('typing is stored at once, and sent in a few calls', async () => {
  const { phone, sitting, attemptId } = await beginExam();
  const calls = recordCalls(phone);
  const sentence = 'Short waves scatter far more than long ones do.';

  for (let length = 1; length <= sentence.length; length++) {
    sitting().answer(paragraph.id, sentence.slice(0, length));
    await room.time.settle();
    expect([...phone.disk.values()].join()).toContain(`"${sentence.slice(0, length)}"`);
    await room.time.pass(150);
  }
  await room.time.pass(3000);

  expect(calls).toHaveLength(3);
  expect((await room.recordOf(attemptId)).answers).toEqual({ [paragraph.id]: sentence });
});

test('an answer writes one value, not the paper', async () => {
  const { phone, sitting } = await beginExam();
  const writes = jest.spyOn(phone.disk, 'set');

  sitting().answer(mcq.id, mcq.answerKey);
  await room.time.settle();

  expect(writes.mock.calls.map(([key]) => key)).toEqual([
    expect.stringContaining(`answer/${mcq.id}`),
  ]);
});

test('retries back off to a ceiling, however much is tapped meanwhile', async () => {
  const { phone, sitting } = await beginExam();
  const calls = recordCalls(phone, async () => ({ status: 502, body: 'Bad gateway' }));

  for (let second = 0; second < 25; second++) {
    sitting().answer(mcq.id, mcq.options[second % 3].id);
    await room.time.pass(1000);
  }

  const waits = calls.slice(1).map((call, index) => call.at - calls[index].at);
  expect(waits).toEqual([750, 1500, 3000, 6000, 6000, 6000]);
  expect(sitting().state.getState().offline).toBe(true);
});

test('a backlog larger than any one call may be goes up in batches', async () => {
  const essays = Array.from({ length: 80 }, () => long('Discuss.'));
  const { phone, sitting, attemptId } = await beginExam({ sections: [section('Essays', essays)] });
  const calls = recordCalls(phone);

  essays.forEach(({ id }) => sitting().answer(id, 'क'.repeat(5000)));
  sitting().submit();
  await room.time.pass(0);

  const sizes = calls.map(call => call.body!.length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(SIZE_LIMITS.usual);
  expect(Math.max(...sizes)).toBeLessThan(SIZE_LIMITS.usual);
  expect(Object.keys((await room.recordOf(attemptId)).answers)).toHaveLength(80);
});

test('the device is held awake exactly while answering, and keeps nothing after the hand-in', async () => {
  const { phone, sitting, attemptId } = await beginExam();
  sitting().reportCamera(true);
  await room.time.pass(MINUTE_MS);
  expect(phone.held).toEqual({ wakeLock: true, foregroundService: true });

  phone.setConnected(false);
  sitting().submit();
  await room.time.pass(MINUTE_MS);
  expect(phone.held).toEqual({ wakeLock: false, foregroundService: false });
  expect(phone.desk.unsent()).toEqual({ answers: 0, handIns: 1 });

  phone.setConnected(true);
  await room.time.pass(MINUTE_MS);
  expect([...phone.disk].join()).not.toContain(attemptId);
  expect((await room.recordOf(attemptId)).events).toEqual([
    'camera_on',
    'camera_off',
    'submit',
    'reconnect',
  ]);
});

test('a slow link does not keep reporting its own reconnection', async () => {
  const { phone, sitting } = await beginExam();
  const calls = recordCalls(phone, request =>
    room.time.sleep(4500).then(() => room.http.send(request)),
  );

  sitting().answer(mcq.id, mcq.answerKey);
  await room.time.pass(5 * MINUTE_MS);

  expect(calls.map(({ path }) => path.split('/').pop())).toEqual(['responses', 'logs']);
});
