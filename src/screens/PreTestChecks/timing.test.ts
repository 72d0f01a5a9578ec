import { entryPhase, timingNote } from './timing';

const at = (time: string) => new Date(`2027-01-12T${time}`).getTime();

const unstarted = {
  windowStart: at('10:00'),
  windowEnd: at('12:00'),
  durationMin: 45,
  kind: 'sectional',
  outline: [{ timeLimitMin: 20 }, { timeLimitMin: null }],
  attempt: { id: 'attempt', state: 'not_started', deadline: null },
  result: null,
} as const;
const allTimed = { ...unstarted, outline: [{ timeLimitMin: 20 }, { timeLimitMin: 10 }] };
const running = { ...unstarted, attempt: { ...unstarted.attempt, deadline: at('10:50') } };
const submitted = {
  ...running,
  result: { score: 1, totalMarks: 4, rank: null, rankOf: 1, gradingPending: false },
};

it.each([
  ['09:55', 'upcoming', unstarted, /opens in 05:00/],
  ['10:00', 'open', unstarted, /^$/],
  ['11:15', 'open', unstarted, /^$/],
  ['11:40', 'open', unstarted, /closes at 12:00, so you have 20 min instead of the full 45 min/],
  ['11:30', 'open', allTimed, /^$/],
  ['11:40', 'open', allTimed, /20 min instead of the full 30 min/],
  ['11:59:30', 'open', unstarted, /you have under a minute/],
  ['12:00', 'closed', unstarted, /has closed/],
  ['10:38', 'open', running, /already running, with 12 min left/],
  ['10:50', 'closed', running, /time for this test is over/],
  ['10:38', 'closed', submitted, /already submitted/],
])('at %s entry is %s, and the note says why', (time, phase, test, note) => {
  expect(entryPhase(test, at(time))).toBe(phase);
  expect(timingNote(test, at(time))).toMatch(note);
});
