import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { describeFailure, isOffline } from '../../services/api/failures';
import { Notice } from '../molecules/Notice';

export function FailureNotice({ error }: { error: Error | null }): ReactElement | null {
  const offline = isOffline(error);
  return (
    error && (
      <Notice
        message={describeFailure(error)}
        tone={offline ? 'warning' : 'danger'}
        icon={offline ? WifiOff : CircleAlert}
      />
    )
  );
}
