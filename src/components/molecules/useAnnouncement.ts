import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say it: iOS ignores `aria-live`, and so does Android on most views. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
