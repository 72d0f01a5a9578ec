import type { ReactElement } from 'react';
import { Text } from '../atoms/Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="captionStrong" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  ) : null;
}
