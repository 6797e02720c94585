/** What a locked phone would show. */
import { useStore } from 'zustand';
import type { SimulatedRecordingNotifications } from '../../stand-ins/simulated-recording-notifications';

interface NotificationPanelProps {
  notifications: SimulatedRecordingNotifications;
}

export function NotificationPanel({
  notifications,
}: NotificationPanelProps): React.JSX.Element | null {
  const { status, alert } = useStore(notifications.state);
  const content = alert ?? status;
  return (
    content && (
      <fieldset>
        <legend>Notification</legend>
        <p>{content.text}</p>
        {content.actions.map(({ id, label }) => (
          <button key={id} onClick={() => notifications.pressAction(id)}>
            {label}
          </button>
        ))}
      </fieldset>
    )
  );
}
