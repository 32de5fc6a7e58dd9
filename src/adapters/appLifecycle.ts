import { AppState } from 'react-native';

import type { AppLifecycle } from '../platform/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports 'inactive' under a permission prompt or Control Center, and on the way
      // between the other two states.
      if (state !== 'active' && state !== 'background') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
