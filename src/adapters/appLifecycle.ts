import { AppState } from 'react-native';

export interface AppLifecycle {
  isActive: () => boolean;
  /** iOS's `inactive`, which a Face ID prompt causes, is not reported. Returns the unsubscribe function. */
  onChange: (listener: (state: 'active' | 'background') => void) => () => void;
}

export const deviceAppLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};
