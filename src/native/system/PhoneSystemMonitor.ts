/** SystemMonitor over the system module and React Native's AppState. */
import type { SystemModule } from '@sayleaf/system';
import type { AppStateStatic } from 'react-native';
import type { SystemMonitor } from '../../device/system';

export function createPhoneSystemMonitor(
  system: SystemModule,
  appState: AppStateStatic,
): SystemMonitor {
  return {
    getSystemInfo: () => system.getSystemInfo(),
    getResourceStatus: () => system.getResourceStatus(),
    isForeground: () => appState.currentState === 'active',
    addForegroundListener(listener) {
      let wasForeground = appState.currentState === 'active';
      const subscription = appState.addEventListener('change', state => {
        // iOS passes through 'inactive' on the way to 'background'.
        const isForeground = state === 'active';
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
    addMemoryWarningListener(listener) {
      const subscription = system.onMemoryWarning(() => listener());
      return () => subscription.remove();
    },
  };
}
