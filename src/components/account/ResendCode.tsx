import { useState } from 'react';
import type { ReactElement } from 'react';
import type { InputOf, Route } from '../../../core/contract';
import { useServices } from '../../context/AppContext';
import { useNotify } from '../../context/ToastContext';
import { useApiMutation } from '../../hooks/useApi';
import { useServerTime } from '../../hooks/useServerTime';
import { FailureNotice } from './FailureNotice';
import { FooterLink } from './FooterLink';

/** A new code cancels the last, so each is given time to arrive. */
const PAUSE_MS = 30_000;

interface ResendCodeProps<R extends Route> {
  route: R;
  input: InputOf<R>;
  onSent(): void;
}

export function ResendCode<R extends Route>({
  route,
  input,
  onSent,
}: ResendCodeProps<R>): ReactElement {
  const { clock } = useServices();
  const notify = useNotify();
  const [pausedUntil, setPausedUntil] = useState(0);
  const secondsLeft = useServerTime(now => Math.max(Math.ceil((pausedUntil - now) / 1000), 0));
  const resend = useApiMutation(route, {
    onSuccess() {
      setPausedUntil(clock.now() + PAUSE_MS);
      notify('A new code is on its way');
      onSent();
    },
  });

  return (
    <>
      <FooterLink
        question="No e-mail?"
        label={secondsLeft ? `Send again in ${secondsLeft} s` : 'Send a new code'}
        disabled={secondsLeft > 0}
        busy={resend.isPending}
        onPress={() => resend.mutate(input)}
      />
      <FailureNotice error={resend.error} />
    </>
  );
}
