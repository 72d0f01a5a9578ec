import { routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { openHall, parseMarks } from '../../../test/support/hall';
import type { Hall } from '../../../test/support/hall';
import { worldForFile } from '../../../test/support/worldForFile';

const world = worldForFile();
const exportOf = ({ admin, testId }: Hall) => admin.call(routes.exportMarks, { testId });

it('agrees with each candidate’s own result, and includes absentees', async () => {
  const hall = await openHall(world);
  const sitters = [
    await hall.finish('Asha', { short: 'Hz', fill: ['mass'] }),
    await hall.finish('Ben', { short: 'Hz', long: 'Drop a ball.' }),
    await hall.finish('Cleo', { short: 'Hz' }),
    await hall.finish('Dev', { mcq: hall.questions.mcq.options[0].id }),
  ];
  await hall.seat('Elif');

  async function compare() {
    const rows = parseMarks((await exportOf(hall)).csv);
    for (const [index, sitter] of sitters.entries()) {
      const result = await sitter.result();
      expect(rows[index]).toMatchObject({
        'E-mail': sitter.user.email,
        Score: result.score,
        'Total marks': result.totalMarks,
        'Marks awaiting grading': result.pendingMarks,
        Correct: result.correct,
        Attempted: result.attempted,
        'Accuracy %': result.accuracyPct,
        Percentile: result.percentile ?? '',
        Rank: result.rank ?? '',
        'Rank status': result.rank ? (result.provisional ? 'Provisional' : 'Final') : '',
        'Section 1: Physics': result.sectionScores[0].score,
      });
    }
    return rows.map(row => [row.Status, row.Score, row.Rank]);
  }

  expect((await compare()).at(-1)).toEqual(['Not started', '', '']);
  world.clock.advance(121 * MINUTE_MS);
  expect(await compare()).toEqual([
    ['Submitted', 6, 1],
    ['Submitted', 4, 2],
    ['Submitted', 4, 2],
    ['Submitted', -1, 4],
    ['Absent', '', ''],
  ]);
  await hall.grade(sitters[1], 'long', 2.25);
  expect((await compare())[1]).toEqual(['Submitted', 6.25, 1]);
});

it('keeps names as text and negative scores as numbers, in a file that Excel reads', async () => {
  const hall = await openHall(world, { title: '../भौतिकी: "Mid/term"' });
  const formulas = ['=1+1', '+Ben', '-2', '@SUM(A1)'];
  const plain = ['प्रिया शर्मा', 'ليلى حسن', 'Reyes, "Tom"', 'Two\nlines'];
  for (const name of [...formulas, ...plain]) {
    await hall.finish(name, { mcq: hall.questions.mcq.options[0].id });
  }
  const { csv, fileName } = await exportOf(hall);
  expect(fileName).toBe('भौतिकी-Mid-term-marks.csv');
  expect(csv).toMatch(/^\uFEFF"Name",.*\r\n/);
  expect(csv).toContain('"Submitted",-1,28,');
  expect(new Set(parseMarks(csv).map(row => row.Name))).toEqual(
    new Set([...formulas.map(name => `'${name}`), ...plain]),
  );
});
