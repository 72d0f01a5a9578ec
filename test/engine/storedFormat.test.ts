import { readSittings } from '../../src/services/attempt/storedSitting';
import { memoryStorage } from '../support/memoryPorts';

// As version 1.0 wrote them. A phone may hold these through an update, so they must never be edited.
const VERSION_1 = {
  header:
    '{"attemptId":"A","startedAt":1000,"deadline":61000,"paper":{"title":"Units","kind":"full","cameraRequired":false},"sections":[{"id":"S","name":"SI","timeLimitMin":null,"questionIds":["Q"]}]}',
  'question/Q':
    '{"id":"Q","prompt":"Frequency?","marks":4,"negativeMarks":0,"type":"short","maxChars":200}',
  'answer/Q':
    '{"revision":{"value":"Hz","markedForReview":true,"updatedAt":9000,"id":"R","questionId":"Q","counter":8000,"timeSpentSec":8},"delivery":"unsent"}',
  'time/Q': '8200',
  currentQuestionId: '"Q"',
  logs: '[{"id":"L","at":9500,"event":"submit"}]',
  handIn: '{"auto":false,"submittedAt":9500}',
};

test('an attempt stored by version 1.0 opens whole', async () => {
  const disk = new Map(
    Object.entries(VERSION_1).map(([key, json]) => [`v1/sittings/U/A/${key}`, json]),
  );
  const question = {
    id: 'Q',
    type: 'short',
    prompt: 'Frequency?',
    marks: 4,
    negativeMarks: 0,
    maxChars: 200,
  };
  const revision = {
    id: 'R',
    questionId: 'Q',
    counter: 8000,
    value: 'Hz',
    markedForReview: true,
    timeSpentSec: 8,
    updatedAt: 9000,
  };

  expect(await readSittings(memoryStorage(disk), 'U')).toEqual([
    {
      attempt: {
        attemptId: 'A',
        startedAt: 1000,
        deadline: 61_000,
        paper: {
          title: 'Units',
          kind: 'full',
          cameraRequired: false,
          sections: [{ id: 'S', name: 'SI', timeLimitMin: null, questions: [question] }],
        },
      },
      answers: { Q: { revision, delivery: 'unsent' } },
      timeSpentMs: { Q: 8200 },
      currentQuestionId: 'Q',
      logs: [{ id: 'L', at: 9500, event: 'submit' }],
      handIn: { auto: false, submittedAt: 9500 },
    },
  ]);
});
