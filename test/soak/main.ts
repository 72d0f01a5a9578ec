import { parseArgs } from 'node:util';
import { z } from 'zod';
import { soak } from './soak';

const { values } = parseArgs({
  options: { exams: { type: 'string', default: '200' }, seed: { type: 'string', default: '1' } },
});
const exams = z.coerce.number().int().min(1).max(100_000).safeParse(values.exams).data;
if (!exams) {
  console.error('--exams takes a whole number from 1 to 100000.');
  process.exit(2);
}

void soak(exams, values.seed).then(({ totals, outcomes, failedExams }) => {
  console.table(
    Object.entries(outcomes).map(([outcome, count]) => ({
      'state or flag': outcome,
      exams: count,
    })),
  );
  if (failedExams.length > 0) {
    console.log(`Failed exams: ${failedExams.join(', ')}`);
    process.exitCode = 1;
  }
  console.log(JSON.stringify(totals));
});
