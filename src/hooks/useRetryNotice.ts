import { useEffect } from 'react';
import { useServices } from '../context/AppContext';
import { useNotify } from '../context/ToastContext';

export function useRetryNotice(): void {
  const { channel } = useServices();
  const notify = useNotify();
  useEffect(
    () => channel.state.subscribe(() => notify('Secure connection failed, retrying', 'warning')),
    [channel, notify],
  );
}
