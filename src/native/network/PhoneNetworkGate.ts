/** NetworkGate over the system module. */
import type { SystemModule } from '@sayleaf/system';
import type { NetworkGate, NetworkStatus } from '../../device/network';

export function createPhoneNetworkGate(system: SystemModule): NetworkGate {
  return {
    getStatus: () => system.getNetworkStatus(),
    addChangeListener(listener) {
      let previous: NetworkStatus | null = null;
      const subscription = system.onNetworkChange(status => {
        // The system also reports changes such as signal strength.
        if (
          status.type !== previous?.type ||
          status.isMetered !== previous.isMetered
        ) {
          previous = status;
          listener(status);
        }
      });
      return () => subscription.remove();
    },
  };
}
