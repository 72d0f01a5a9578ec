import { useEffect, useEffectEvent, useReducer } from 'react';
import { useServices } from '../context/AppContext';

const LOOK_EVERY_MS = 250;

/**
 * Something derived from the server's time, such as a countdown's text or a test's phase.
 * The component renders again only when that value changes.
 */
export function useServerTime<Value extends string | number | boolean>(
  derive: (now: number) => Value,
): Value {
  const { clock } = useServices();
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
  const shown = derive(clock.now());

  const look = useEffectEvent(() => {
    if (derive(clock.now()) !== shown) {
      renderAgain();
    }
  });
  useEffect(() => {
    const timer = setInterval(() => look(), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return shown;
}
