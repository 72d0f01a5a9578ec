import fc from 'fast-check';
import { cutToLimit } from './cutToLimit';

const essay = { type: 'long', maxChars: 12 };

test.each([
  ['', 'a whole pasted page', 'a whole past'],
  ['Start. End.', 'Start. End. More.', 'Start. End. '],
  ['One. Ten.', 'One. 23456789Ten.', 'One. 234Ten.'],
  ['One X Ten.', 'One 23456789 Ten.', 'One 234 Ten.'],
])('“%s” edited to “%s” becomes “%s”', (before, typed, kept) => {
  expect(cutToLimit(essay, typed, before)).toBe(kept);
});

test('wherever text is put in, every earlier character stays', () => {
  const text = (maxLength: number) => fc.string({ unit: fc.constantFrom('a', 'b'), maxLength });
  fc.assert(
    fc.property(text(6), text(20), text(6), (opening, inserted, ending) => {
      const typed = opening + inserted + ending;
      const kept = cutToLimit(essay, typed, opening + ending);
      expect(kept).toHaveLength(Math.min(typed.length, 12));
      expect(kept).toMatch(new RegExp([...(opening + ending)].join('.*')));
    }),
    { seed: 5, numRuns: 500 },
  );
});
