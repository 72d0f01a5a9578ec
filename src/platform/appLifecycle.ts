import { AppState } from 'react-native';
import type { LifecyclePort } from '../services/ports';

export const appLifecycle: LifecyclePort = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is "inactive" under a permission prompt or Control Centre, with the app still in view.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
