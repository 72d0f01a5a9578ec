import { useDeferredValue, type ReactElement } from 'react';
import { Text } from '../atoms/Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  // A counter can trail its keystroke by a frame.
  const shownHint = useDeferredValue(hint);
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="captionStrong" color="danger">
        {error}
      </Text>
    );
  }
  return shownHint ? (
    <Text variant="caption" color="muted">
      {shownHint}
    </Text>
  ) : null;
}
