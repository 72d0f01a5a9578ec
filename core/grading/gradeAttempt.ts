import type { KeyedPaper, KeyedQuestion, Result, Revision } from '../contract';
import { composeFeedback } from './feedback';
import { isGradedByStaff, markAnswer } from './markAnswer';
import { tally } from './tally';
import type { MarkedQuestion, MarkedSection, Tally } from './tally';

/** What a candidate handed in, and what staff made of it. */
export interface Script {
  /** The answer that counts, by question id. */
  answers: ReadonlyMap<string, Pick<Revision, 'id' | 'value' | 'timeSpentSec'>>;
  /** Each applies only to the revision that it names. */
  grades: { questionId: string; revisionId: string; marks: number }[];
  /** By question id. Covers reading time, which makes no revision. */
  timeSpentSec: Record<string, number>;
}

/** The part of a result that follows from one attempt alone. */
export type Summary = Tally &
  Pick<Result, 'sectionScores' | 'secondsPerQuestion' | 'feedback' | 'gradingPending'>;

export interface GradedAttempt {
  summary: Summary;
  /** The revision that staff grade, by question id, whether or not they have yet. */
  writtenAnswers: Record<string, string>;
}

export function gradeAttempt(paper: Pick<KeyedPaper, 'sections'>, script: Script): GradedAttempt {
  const sections = paper.sections.map(section => ({
    ...section,
    questions: section.questions.map(question => markQuestion(question, script)),
  }));
  const questions = sections.flatMap(section => section.questions);
  const overall = tally(questions);
  return {
    summary: {
      ...overall,
      gradingPending: overall.pendingMarks > 0,
      sectionScores: sections.map(scoreSection),
      secondsPerQuestion: questions.map(({ seconds }) => seconds),
      feedback: composeFeedback(sections),
    },
    writtenAnswers: Object.fromEntries(
      questions.flatMap(({ question, verdict }) => {
        const answer = script.answers.get(question.id);
        return answer && isGradedByStaff(question) && verdict !== 'unanswered'
          ? [[question.id, answer.id]]
          : [];
      }),
    ),
  };
}

function markQuestion(question: KeyedQuestion, script: Script): MarkedQuestion {
  const answer = script.answers.get(question.id);
  const grade = script.grades.find(
    ({ questionId, revisionId }) => questionId === question.id && revisionId === answer?.id,
  );
  return {
    ...markAnswer(question, answer?.value ?? null, grade?.marks),
    question,
    seconds: Math.max(script.timeSpentSec[question.id] ?? 0, answer?.timeSpentSec ?? 0),
  };
}

function scoreSection({ id, name, questions }: MarkedSection): Summary['sectionScores'][number] {
  const { score, totalMarks, attempted, accuracyPct, pendingMarks } = tally(questions);
  return {
    sectionId: id,
    name,
    questionCount: questions.length,
    score,
    total: totalMarks,
    attempted,
    accuracyPct,
    pendingMarks,
  };
}
