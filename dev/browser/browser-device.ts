import type { Device } from '../../src/device/device';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../stand-ins/simulated-phone';
import { BrowserMicrophone } from './browser-microphone';
import { createBrowserPlayer } from './browser-player';
import { browserFilePicker, browserShareSheet } from './browser-sharing';
import { createBrowserSpeechSynthesizer } from './browser-speech-synthesizer';
import { connectRemoteParts } from './remote-parts';
import { simulationStore, type Simulation } from './simulation-store';

export type BrowserDevice = Device &
  Pick<SimulatedPhone, 'recordingNotifications' | 'shareInbox'> & {
    microphone: BrowserMicrophone;
  };

export async function createBrowserDevice(): Promise<BrowserDevice> {
  const { engineKind, hasSilentVoices } = simulationStore.getState();
  const { parts, coreCount } = await connectRemoteParts(engineKind);
  const phone = createSimulatedPhone({
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    performanceCoreCount: coreCount,
  });
  const microphone = new BrowserMicrophone();

  function applySimulation(
    simulation: Simulation,
    previous?: Simulation,
  ): void {
    microphone.isPermissionGranted = simulation.isMicrophoneAllowed;
    phone.networkGate.setStatus({
      type: simulation.networkType,
      isMetered: simulation.isMetered,
    });
    if (simulation.isInCall) {
      microphone.startCall();
    } else {
      microphone.endCall();
    }
    if (
      previous &&
      simulation.isMicrophoneAllowed !== previous.isMicrophoneAllowed
    ) {
      // On a phone, the user returns from the system's settings.
      phone.systemMonitor.setForeground(true);
    }
  }
  applySimulation(simulationStore.getState());
  simulationStore.subscribe(applySimulation);
  document.addEventListener('visibilitychange', () =>
    phone.systemMonitor.setForeground(!document.hidden),
  );

  return {
    ...phone,
    ...parts,
    microphone,
    player: createBrowserPlayer(),
    speechSynthesizer: hasSilentVoices
      ? phone.speechSynthesizer
      : createBrowserSpeechSynthesizer(),
    filePicker: browserFilePicker,
    shareSheet: browserShareSheet,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  };
}
