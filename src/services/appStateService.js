import { AppState } from 'react-native';

/** iOS reports `inactive` while a system dialog covers the app, which is still visible. */
const isForegroundState = state => state !== 'background';

/** @returns {import('./deviceServices').AppStateService} */
export function createAppStateService() {
  return {
    subscribe(listener) {
      let isForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        if (isForegroundState(state) !== isForeground) {
          isForeground = !isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
