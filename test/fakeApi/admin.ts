import { randomUUID } from 'node:crypto';
import { outlineOf, totalsOf } from '../../core/rules/outline';
import { testStateAt, windowPhase } from '../../core/rules/schedule';
import { refuse } from './accounts';
import type { FakeHandlers, FakeTest, Records } from './records';

const findTest = ({ records, testId }: { records: Records; testId: string }) =>
  records.tests.find(({ id }) => id === testId) ?? refuse('not_found');

function standingOf(records: Records, test: FakeTest, now: number) {
  const attempts = records.attempts.filter(attempt => attempt.test === test);
  return {
    id: test.id,
    state: testStateAt(test.published, test.content.windowEnd, now),
    candidateCount: attempts.length,
    startedCount: attempts.filter(({ times }) => times).length,
  };
}

export const adminHandlers: FakeHandlers = {
  listTests: ({ records, now }) => ({
    tests: records.tests.map(test => ({
      ...test.content,
      ...totalsOf(outlineOf(test.content)),
      ...standingOf(records, test, now),
    })),
  }),

  createTest({ records, body }) {
    records.tests.push({ ...body, version: 1, published: false });
    return { version: 1, proctorsMailed: 0 };
  },

  readTest(call) {
    const test = findTest(call);
    return {
      ...test,
      ...standingOf(call.records, test, call.now),
      hasProctorCode: Boolean(test.proctorCode),
    };
  },

  updateTest(call) {
    const test = findTest(call);
    if (test.published && windowPhase(test.content, call.now) !== 'upcoming') {
      refuse('test_locked');
    }
    if (test.version !== call.body.version) {
      refuse('edited_elsewhere');
    }
    return { ...Object.assign(test, call.body, { version: test.version + 1 }), proctorsMailed: 0 };
  },

  publishTest: call =>
    Object.assign(findTest(call), { published: true, version: call.body.version + 1 }),

  deleteTest(call) {
    const { records, now } = call;
    const test = findTest(call);
    if (standingOf(records, test, now).startedCount > 0) {
      refuse('test_locked');
    }
    records.tests = records.tests.filter(other => other !== test);
    records.attempts = records.attempts.filter(attempt => attempt.test !== test);
    return {};
  },

  /** One new address a line. */
  assignCandidates(call) {
    const emails = call.body.list.split('\n');
    for (const email of emails) {
      call.records.attempts.push({
        id: randomUUID(),
        test: findTest(call),
        email,
        state: 'not_started',
        failures: { proctor: 0, face: 0 },
        passedAt: { camera: null, proctor: null, face: null },
        revisions: [],
      });
    }
    return {
      added: emails.length,
      alreadyAssigned: 0,
      repeats: 0,
      staff: [],
      unreadableCount: 0,
      unreadable: [],
    };
  },
};
