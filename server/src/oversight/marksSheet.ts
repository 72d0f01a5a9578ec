import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Candidate, ReplyOf, routes } from '../../../core/contract';
import type { Standing, Summary } from '../../../core/grading';
import { FLAG_WORDS, STATUS_WORDS } from '../../../core/text/oversightWords';
import { readStandings } from '../results/ranks';
import type { Context } from '../services';
import type { Call } from '../transport/handler';
import { CANDIDATE_COLUMNS, statusOf } from './candidates';
import { byName, findOverseenTest } from './queries';
import type { OverseenTest } from './queries';

type Marks = Omit<Summary, 'feedback' | 'secondsPerQuestion'>;

interface Row extends Pick<Candidate, 'displayName' | 'email' | 'status' | 'flags'> {
  startedAt: Date | null;
  submittedAt: Date | null;
  marks: Marks | null;
  standing: Standing | undefined;
}

type Column = [heading: string, cellOf: (row: Row) => string | number | undefined];

const MAX_NAME_CHARACTERS = 60;

export async function exportMarks(
  call: Call<typeof routes.exportMarks>,
): Promise<ReplyOf<typeof routes.exportMarks>> {
  const test = await findOverseenTest(call, call.params.testId);
  // One snapshot, so that scores and ranks agree even while someone is grading.
  const rows = await call.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(db => readRows({ ...call, db }, test));
  const columns = columnsFor(test, rows.some(isOutstanding));
  const csv = stringify(
    [
      columns.map(([heading]) => heading),
      ...rows.map(row => columns.map(([, cellOf]) => cellOf(row))),
    ],
    {
      // Excel reads UTF-8 only after a byte order mark.
      bom: true,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
    },
  );
  return { fileName: fileNameFor(test.title), csv };
}

async function readRows(context: Context, test: OverseenTest): Promise<Row[]> {
  const rows = await context.db
    .selectFrom('attempts')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .leftJoin('results', 'results.attemptId', 'attempts.id')
    .select(CANDIDATE_COLUMNS)
    .select(sql<Marks | null>`summary - 'feedback' - 'secondsPerQuestion'`.as('marks'))
    .where('attempts.testId', '=', test.id)
    .orderBy(byName)
    .execute();
  const standings = test.closed ? await readStandings(context, test.id) : undefined;
  return rows.map(row => ({
    ...row,
    status: statusOf(row, test),
    standing: row.marks ? standings?.get(row.marks.score) : undefined,
  }));
}

function isOutstanding({ status, marks }: Row): boolean {
  return status === 'in_progress' || status === 'abandoned' || Boolean(marks?.gradingPending);
}

function columnsFor(test: OverseenTest, provisional: boolean): Column[] {
  return [
    ['Name', row => row.displayName],
    ['E-mail', row => row.email],
    ['Status', row => STATUS_WORDS[row.status]],
    ['Score', row => row.marks?.score],
    ['Total marks', () => test.totalMarks],
    ['Marks awaiting grading', row => row.marks?.pendingMarks],
    ['Correct', row => row.marks?.correct],
    ['Attempted', row => row.marks?.attempted],
    ['Accuracy %', row => row.marks?.accuracyPct],
    ['Percentile', row => row.standing?.percentile],
    ['Rank', row => row.standing?.rank],
    ['Rank out of', row => row.standing?.rankOf],
    ['Rank status', row => row.standing && (provisional ? 'Provisional' : 'Final')],
    ...test.outline.map(({ name }, index): Column => [
      `Section ${index + 1}: ${name}`,
      row => row.marks?.sectionScores[index]?.score,
    ]),
    ['Started (UTC)', row => spreadsheetTime(row.startedAt)],
    ['Submitted (UTC)', row => spreadsheetTime(row.submittedAt)],
    ['Flags', row => row.flags.map(flag => FLAG_WORDS[flag]).join('. ')],
  ];
}

function spreadsheetTime(date: Date | null): string | undefined {
  return date?.toISOString().slice(0, 19).replace('T', ' ');
}

/** Letters and digits of any script, and short enough for every file system. */
function fileNameFor(title: string): string {
  const start = [...title].slice(0, MAX_NAME_CHARACTERS).join('');
  return [...(start.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), 'marks.csv'].join('-');
}
