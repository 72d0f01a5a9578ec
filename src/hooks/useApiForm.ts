import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../../core/contract';
import type { InputOf, ReplyOf, Route } from '../../core/contract';
import { useApiMutation } from './useApi';

type FormRoute = Route & { body: z.ZodType<FieldValues, FieldValues> };

interface ApiForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  failure: Error | null;
}

/** A form for a route's body. The contract checks it, and a refusal appears beside its field. */
export function useApiForm<R extends FormRoute, Values extends z.input<R['body']>>(
  route: R,
  initialValues: Values,
  onSuccess: (reply: ReplyOf<R>, input: InputOf<R>) => unknown,
): ApiForm<Values> {
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(route.body as z.ZodType<Values, Values>),
  });

  function fieldOf(error: Error | null): Path<Values> | undefined {
    const field = error instanceof ApiError ? String(error.details.field) : '';
    return field in initialValues ? (field as Path<Values>) : undefined;
  }

  const { mutate, isPending, error } = useApiMutation(route, {
    onSuccess,
    onError(refusal) {
      const field = fieldOf(refusal);
      if (field) {
        form.setError(field, { message: refusal.message }, { shouldFocus: true });
      }
    },
  });

  return {
    form,
    busy: isPending,
    failure: fieldOf(error) ? null : error,
    submit() {
      // The keyboard's Go key stays live while the button is busy.
      if (!isPending) {
        void form.handleSubmit(body => mutate({ body } as InputOf<R>))();
      }
    },
  };
}
