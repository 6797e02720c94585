/** The controls beside the phone frame. */
import { useStore } from 'zustand';
import type { NetworkType } from '../../../src/device/network';
import type { BrowserDevice } from '../browser-device';
import { wrapBrowserFile } from '../browser-sharing';
import { simulationStore } from '../simulation-store';
import { EnginePanel } from './EnginePanel';
import { NotificationPanel } from './NotificationPanel';

const SWITCH_LABELS = {
  isMetered: 'Metered network',
  isMicrophoneAllowed: 'Microphone permission',
  isInCall: 'Phone call in progress',
};

interface DevPanelProps {
  device: BrowserDevice;
}

export function DevPanel({ device }: DevPanelProps): React.JSX.Element {
  const simulation = useStore(simulationStore);
  const switchNames = Object.keys(
    SWITCH_LABELS,
  ) as (keyof typeof SWITCH_LABELS)[];
  return (
    <>
      <EnginePanel />
      <fieldset>
        <legend>Phone</legend>
        <label>
          Network
          <select
            value={simulation.networkType}
            onChange={event =>
              simulationStore.setState({
                networkType: event.target.value as NetworkType,
              })
            }
          >
            <option value="wifi">Wi-Fi</option>
            <option value="cellular">Cellular</option>
            <option value="none">Airplane mode</option>
          </select>
        </label>
        {switchNames.map(name => (
          <label key={name}>
            {SWITCH_LABELS[name]}
            <input
              type="checkbox"
              checked={simulation[name]}
              onChange={event =>
                simulationStore.setState({ [name]: event.target.checked })
              }
            />
          </label>
        ))}
        <label>
          Free space
          <select
            value={simulation.freeMegabytes ?? ''}
            onChange={event =>
              simulationStore.setState({
                freeMegabytes: Number(event.target.value) || null,
              })
            }
          >
            <option value="">This computer's</option>
            <option value="150">150 MB</option>
            <option value="20">20 MB</option>
          </select>
        </label>
        <label>
          Play a file as the microphone
          <input
            type="file"
            accept="audio/*"
            onChange={event =>
              (device.microphone.inputFile = event.target.files?.[0] ?? null)
            }
          />
        </label>
        <label>
          Share files into Sayleaf
          <input
            type="file"
            multiple
            onChange={event =>
              device.shareInbox.receiveFiles(
                [...(event.target.files ?? [])].map(wrapBrowserFile),
              )
            }
          />
        </label>
      </fieldset>
      <NotificationPanel notifications={device.recordingNotifications} />
    </>
  );
}
