import { useEffect, useState } from 'react';
import { useServices } from '../context/AppContext';

/** False while the app is in the background. */
export function useInFront(): boolean {
  const { lifecycle } = useServices().ports;
  const [inFront, setInFront] = useState(true);
  useEffect(() => lifecycle.subscribe(setInFront), [lifecycle]);
  return inFront;
}
