import { createStore } from 'zustand/vanilla';
import { Emitter } from '../../src/common/emitter';
import type {
  RecordingAction,
  RecordingNotificationContent,
  RecordingNotifications,
} from '../../src/device/microphone';
import type { Unsubscribe } from '../../src/device/subscription';

export class SimulatedRecordingNotifications implements RecordingNotifications {
  readonly state = createStore<
    Record<'status' | 'alert', RecordingNotificationContent | null>
  >(() => ({ status: null, alert: null }));
  private readonly actions = new Emitter<RecordingAction>();

  async showStatus(status: RecordingNotificationContent): Promise<void> {
    this.state.setState({ status });
  }

  async hideStatus(): Promise<void> {
    this.state.setState({ status: null });
  }

  async showAlert(alert: RecordingNotificationContent): Promise<void> {
    this.state.setState({ alert });
  }

  async hideAlert(): Promise<void> {
    this.state.setState({ alert: null });
  }

  addActionListener(listener: (action: RecordingAction) => void): Unsubscribe {
    return this.actions.addListener(listener);
  }

  pressAction(action: RecordingAction): void {
    this.actions.emitEvent(action);
  }
}
