import { Emitter } from '../../src/common/emitter';
import type { NetworkGate, NetworkStatus } from '../../src/device/network';
import type { Unsubscribe } from '../../src/device/subscription';

export class SimulatedNetworkGate implements NetworkGate {
  private status: NetworkStatus = { type: 'wifi', isMetered: false };
  private readonly changes = new Emitter<NetworkStatus>();

  async getStatus(): Promise<NetworkStatus> {
    return this.status;
  }

  addChangeListener(listener: (status: NetworkStatus) => void): Unsubscribe {
    return this.changes.addListener(listener);
  }

  setStatus(status: NetworkStatus): void {
    this.status = status;
    this.changes.emitEvent(status);
  }
}
