import { useRef, useState } from 'react';
import { blankQuestion, withPrompt, withType } from '../../../../core/authoring/blankForms';
import { questionNumber, withQuestionIn, withoutQuestion } from '../../../../core/authoring/edits';
import { errorsIn } from '../../../../core/authoring/questionGaps';
import type { KeyedQuestion, KeyedSection, QuestionType } from '../../../../core/contract';
import { MAX_QUESTIONS } from '../../../../core/rules/limits';
import { useServices } from '../../../context/AppContext';
import { useNotify } from '../../../context/ToastContext';
import { useRefetchAfter, useTestDraft } from '../../../hooks/useTestDraft';
import { useStack, type ScreenParams } from '../../../navigation/stack';
import { locksWhenSaved } from '../../../services/drafts/draftState';

export interface FieldsProps<Question extends KeyedQuestion = KeyedQuestion> {
  question: Question;
  errors: ReturnType<typeof errorsIn>;
  onChange(question: KeyedQuestion): void;
}

interface QuestionForm extends Omit<FieldsProps, 'onChange'> {
  number: number;
  sections: KeyedSection[];
  sectionId: string;
  /** It was begun with "Save and add another". */
  isFollowOn: boolean;
  change(question: KeyedQuestion): void;
  changeType(type: QuestionType): void;
  moveTo(sectionId: string): void;
  undo: (() => void) | undefined;
  remove(): void;
  /** Shows what is missing, or goes on while the test is sent in the background. */
  save(goOn: () => void): void;
  beginNext(): void;
}

/** Every keystroke goes straight into the draft. A new question joins it with the first one. */
export function useQuestionForm(params: ScreenParams['QuestionEditor']): QuestionForm {
  const { newId, clock } = useServices();
  const navigation = useStack();
  const notify = useNotify();
  const refetchAfter = useRefetchAfter();
  const { draft, state } = useTestDraft(params.testId);
  const { sections } = state.content;
  const paper = sections.flatMap(section => section.questions);

  const [original, setOriginal] = useState(
    () => paper.find(({ id }) => id === params.questionId) ?? blankQuestion(paper.at(-1), newId),
  );
  const [isFollowOn, setIsFollowOn] = useState(false);
  const [showErrors, setShowErrors] = useState(params.questionId !== undefined);
  const earlierForms = useRef<Partial<Record<QuestionType, KeyedQuestion>>>({});

  const question = paper.find(({ id }) => id === original.id) ?? original;
  // Another admin's edit can move the question, or remove the section that it was meant for.
  const home =
    sections.find(section => section.questions.includes(question)) ??
    sections.find(({ id }) => id === params.sectionId) ??
    sections[0];
  const sectionId = home?.id ?? params.sectionId;
  const number = questionNumber(sections, sectionId, question.id);
  const errors = errorsIn(question);

  const change = (changed: KeyedQuestion): void =>
    draft.editSections(all => withQuestionIn(all, sectionId, changed));

  async function send(): Promise<void> {
    if (!locksWhenSaved(draft.current, clock.now()) && (await refetchAfter(draft.save()))) {
      return notify(`Question ${number} saved`);
    }
    notify(`Question ${number} is only on this device until the test is saved`, 'warning');
  }

  return {
    question,
    number,
    sections,
    sectionId,
    isFollowOn,
    change,
    errors: showErrors ? errors : {},
    undo:
      original.id === params.questionId && question !== original
        ? () => change(original)
        : undefined,
    moveTo: target => draft.editSections(all => withQuestionIn(all, target, question)),
    remove: () => draft.editSections(all => withoutQuestion(all, question.id)),

    changeType(type) {
      // Trying another type and coming back restores what was typed.
      earlierForms.current[question.type] = question;
      const converted = withType(question, type, newId);
      const keepsOptions =
        type !== question.type && 'options' in question && 'options' in converted;
      const earlier = keepsOptions ? undefined : earlierForms.current[type];
      change(
        earlier ? { ...withPrompt(earlier, question.prompt), marks: question.marks } : converted,
      );
    },

    save(goOn) {
      const isFinished = Object.keys(errors).length === 0;
      setShowErrors(!isFinished);
      if (isFinished) {
        void send();
        goOn();
      }
    },

    beginNext() {
      if (paper.length >= MAX_QUESTIONS) {
        return navigation.goBack();
      }
      earlierForms.current = {};
      navigation.setParams({ sectionId });
      setOriginal(blankQuestion(question, newId));
      setIsFollowOn(true);
    },
  };
}
