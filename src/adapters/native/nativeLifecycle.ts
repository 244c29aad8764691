import { AppState } from 'react-native';
import type { Lifecycle } from '../Lifecycle';

export const nativeLifecycle: Lifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
