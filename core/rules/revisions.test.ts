import fc from 'fast-check';
import { newestByQuestion } from './revisions';
import type { ReceivedRevision } from './revisions';

test('the newest revision does not depend on the order of arrival, whatever the clocks did', () => {
  const histories = fc
    .array(
      fc.record({
        questionId: fc.constantFrom('one', 'two'),
        deviceId: fc.constantFrom('a', 'b', 'c'),
        updatedAt: fc.nat(5),
      }),
    )
    .map(revisions =>
      revisions.map((revision, counter) => ({ ...revision, counter }) as ReceivedRevision),
    );
  const reordered = histories.chain(history =>
    fc.tuple(fc.constant(history), fc.shuffledSubarray(history, { minLength: history.length })),
  );

  fc.assert(
    fc.property(reordered, ([history, shuffled]) => {
      expect(newestByQuestion([...shuffled, ...shuffled])).toEqual(newestByQuestion(history));
    }),
    { seed: 3 },
  );
});
