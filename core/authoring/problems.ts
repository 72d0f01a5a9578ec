import { testContentSchema } from '../contract';
import type { TestContent, TestSettings } from '../contract';
import { counted } from '../text/words';
import { gapsIn, isBlank } from './questionGaps';

/** Something to put right, and where. With no section, it is in the test's details. */
export interface Problem {
  message: string;
  field: string;
  sectionId?: string;
  questionId?: string;
}

/** From this moment someone may be sitting the test, so its content and schedule stay as they are. */
export function isLockedAt(
  published: boolean,
  { windowStart }: Pick<TestSettings, 'windowStart'>,
  now: number,
): boolean {
  return published && now >= windowStart;
}

/** Values that not even a draft can be saved with. */
export function invalidValuesIn(content: TestContent): Problem[] {
  const issues = testContentSchema.safeParse(content).error?.issues ?? [];
  return issues.map(({ message, path }) => {
    const [testField, sectionIndex, sectionField, questionIndex, questionField] = path;
    const section = content.sections[Number(sectionIndex)];
    return {
      message,
      field: String(questionField ?? sectionField ?? testField),
      sectionId: section?.id,
      questionId: section?.questions[Number(questionIndex)]?.id,
    };
  });
}

/** What a test lacks before candidates can sit it, in the order of the editor. */
export function publishingProblems(
  content: TestContent,
  hasProctorCode: boolean,
  now: number,
): Problem[] {
  return [...detailProblems(content, hasProctorCode, now), ...paperProblems(content)];
}

export function detailProblems(
  { title, kind, windowStart, windowEnd, durationMin, proctorRequired, sections }: TestContent,
  hasProctorCode: boolean,
  now: number,
): Problem[] {
  const problems: Problem[] = [];
  if (isBlank(title)) {
    problems.push({ field: 'title', message: 'Give the test a title' });
  }
  if (windowEnd <= windowStart) {
    problems.push({ field: 'windowEnd', message: 'The window must close after it opens' });
  } else if (windowEnd <= now) {
    problems.push({ field: 'windowEnd', message: 'The closing time has already passed' });
  }
  const timedMin = sections.reduce((sum, section) => sum + (section.timeLimitMin ?? 0), 0);
  if (kind === 'sectional' && timedMin > durationMin) {
    problems.push({
      field: 'durationMin',
      message: `The section timers add up to ${counted(timedMin, 'minute')}, more than the duration`,
    });
  }
  if (proctorRequired && !hasProctorCode) {
    problems.push({ field: 'proctorCode', message: 'Set a proctor code' });
  }
  return problems;
}

function paperProblems({ sections }: TestContent): Problem[] {
  if (sections.length === 0) {
    return [{ field: 'sections', message: 'Add a section with at least one question' }];
  }
  const problems: Problem[] = [];
  for (const { id: sectionId, name, questions } of sections) {
    if (isBlank(name)) {
      problems.push({ sectionId, field: 'name', message: 'Give the section a name' });
    }
    if (questions.length === 0) {
      problems.push({ sectionId, field: 'questions', message: 'Add at least one question' });
    }
    for (const question of questions) {
      for (const [field, message] of Object.entries(gapsIn(question))) {
        problems.push({ sectionId, questionId: question.id, field, message });
      }
    }
  }
  return problems;
}
