import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import type { ControllerRenderProps } from 'react-hook-form';
import { ApiError, routes } from '../../../../core/contract';
import type { Checks } from '../../../../core/contract';
import { useServices } from '../../../context/AppContext';
import { useApiMutation } from '../../../hooks/useApi';
import { useShowChecks } from '../../../hooks/useChecks';
import { useStack } from '../../../navigation/stack';
import { describeFailure } from '../../../services/api/failures';

interface CodeForm {
  field: ControllerRenderProps<{ code: string }>;
  error: string | undefined;
  verify(): void;
  isVerifying: boolean;
}

const resolver = zodResolver(routes.verifyProctor.body.pick({ code: true }));

export function useCodeForm(attemptId: string, checks: Checks): CodeForm {
  const { deviceId } = useServices();
  const stack = useStack();
  const showChecks = useShowChecks(attemptId);
  const { mutate, isPending } = useApiMutation(routes.verifyProctor, { onSuccess: showChecks });
  // Checking each keystroke would scold a proctor for a code they are still typing.
  const form = useForm({ resolver, defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { onChange: () => form.clearErrors() },
  });

  function onError(failure: Error): void {
    const attemptsLeft = failure instanceof ApiError && failure.details.attemptsLeft;
    // Without a verdict the code stays, so that sending it again costs nothing extra.
    if (typeof attemptsLeft === 'number') {
      form.setValue('code', '');
      showChecks({ ...checks, proctor: { ...checks.proctor, attemptsLeft } });
    }
    form.setError('code', { message: describeFailure(failure) }, { shouldFocus: true });
  }

  const verify = form.handleSubmit(({ code }) => {
    if (!isPending) {
      mutate({ attemptId, body: { deviceId, code } }, { onSuccess: () => stack.goBack(), onError });
    }
  });
  return { field, error: fieldState.error?.message, verify, isVerifying: isPending };
}
