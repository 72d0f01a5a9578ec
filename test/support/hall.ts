import { parse } from 'csv-parse/sync';
import { routes } from '../../core/contract';
import type { ActionRequest, AnswerValue } from '../../core/contract';
import { FACE_TRIES, PROCTOR_TRIES } from '../../core/rules/limits';
import type { NewTest, NewUser } from '../../dev/seed/records';
import { otherPersonPhoto, profilePhoto } from './faces';
import { revisionOf, sampleExam } from './sampleExam';
import type { World } from './world';

export type Hall = Awaited<ReturnType<typeof openHall>>;
type Answers = Partial<Record<keyof ReturnType<typeof sampleExam>['questions'], AnswerValue>>;

/** The sample exam with an admin watching over it, all driven through the API. */
export async function openHall(world: World, settings: Partial<NewTest> = {}) {
  const { questions, sections } = sampleExam();
  const testId = await world.addTest({ sections, ...settings });
  const adminUser = await world.addUser({ role: 'admin', displayName: 'Daniel Weiss' });
  const admin = await world.clientFor(adminUser);

  async function seat(displayName: string, details: NewUser = {}) {
    const candidate = await world.enrol(testId, { displayName, ...details });
    const { attemptId, deviceId, call } = candidate;
    let startedAt = 0;
    // Dated at the start, as on a phone that answered in time and sent them whenever it could.
    const batchOf = (answers: Answers) => ({
      deviceId,
      responses: Object.entries(answers).map(([type, value]) =>
        revisionOf(questions[type as keyof Answers], value, { updatedAt: startedAt }),
      ),
    });
    const save = (answers: Answers) =>
      call(routes.saveResponses, { attemptId, body: batchOf(answers) });

    return {
      ...candidate,
      save,
      async start(answers: Answers = {}) {
        ({ startedAt } = await call(routes.start, { attemptId, body: { deviceId } }));
        await save(answers);
      },
      submit: (answers: Answers = {}) =>
        call(routes.submit, {
          attemptId,
          body: { ...batchOf(answers), auto: false, submittedAt: world.clock.now() },
        }),
      async lockOut() {
        for (let tries = 0; tries < PROCTOR_TRIES; tries += 1) {
          const body = { deviceId, code: 'WRONG2' };
          await call(routes.verifyProctor, { attemptId, body }).catch(() => {});
        }
      },
      async failFaceCheck() {
        const photo = (await otherPersonPhoto()).toString('base64');
        await call(routes.saveProfilePhoto, {
          body: { photo: (await profilePhoto()).toString('base64') },
        });
        for (let tries = 0; tries < FACE_TRIES; tries += 1) {
          await call(routes.verifyFace, { attemptId, body: { deviceId, photo } });
        }
      },
      result: () => call(routes.result, { attemptId }),
      record: () => admin.call(routes.candidateRecord, { attemptId }),
      receive: (body: ActionRequest) => admin.call(routes.actOnAttempt, { attemptId, body }),
    };
  }

  return {
    testId,
    questions,
    admin,
    adminUser,
    seat,
    async finish(displayName: string, answers: Answers, details?: NewUser) {
      const candidate = await seat(displayName, details);
      await candidate.start();
      await candidate.submit(answers);
      return candidate;
    },
    roster: (body = {}) => admin.call(routes.testCandidates, { testId, body }),
    async grade({ attemptId }: { attemptId: string }, type: 'paragraph' | 'long', marks: number) {
      const questionId = questions[type].id;
      const { answer } = await admin.call(routes.answerToGrade, {
        testId,
        questionId,
        body: { attemptId },
      });
      const body = { revisionId: answer!.revisionId, marks };
      await admin.call(routes.gradeAnswer, { attemptId, questionId, body });
    },
  };
}

/** An exported file's rows, by heading. */
export function parseMarks(csv: string | Buffer) {
  return parse<Record<string, string | number>>(csv, { bom: true, columns: true, cast: true });
}
