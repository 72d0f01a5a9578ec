import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../atoms/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry(): void;
  retrying?: boolean;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
  retrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} tone="warning" title={title} message={message}>
      <Button label="Try again" icon={RotateCw} onPress={onRetry} busy={retrying} />
    </EmptyState>
  );
}
