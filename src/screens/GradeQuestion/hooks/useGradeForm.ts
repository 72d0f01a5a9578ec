import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { gradeSchema, routes } from '../../../../core/contract';
import type { AnswerToGrade, GradingProgress } from '../../../../core/contract';
import { readTypedNumber } from '../../../../core/text/typedNumber';
import { useNotify } from '../../../context/ToastContext';
import { useApiMutation } from '../../../hooks/useApi';
import { describeFailure } from '../../../services/api/failures';

interface GradeForm {
  form: UseFormReturn<{ marks: string }, unknown, { marks: number }>;
  saving: boolean;
  save(): void;
}

export function useGradeForm(
  { questionId, marks: most }: GradingProgress,
  { attemptId, revisionId, grade }: AnswerToGrade,
  onSaved: () => void,
): GradeForm {
  const notify = useNotify();
  const form = useForm({
    resolver: zodResolver(
      z.object({ marks: z.string().transform(readTypedNumber).pipe(gradeSchema(most)) }),
    ),
    defaultValues: { marks: String(grade?.marks ?? '') },
  });
  const { mutate, isPending } = useApiMutation(routes.gradeAnswer, {
    onSuccess(_reply, { body }) {
      form.reset({ marks: String(body.marks) });
      onSaved();
    },
    onError: error => notify(`Not saved. ${describeFailure(error)}`, 'danger'),
  });
  return {
    form,
    saving: isPending,
    save: form.handleSubmit(({ marks }) =>
      mutate({ attemptId, questionId, body: { revisionId, marks } }),
    ),
  };
}
