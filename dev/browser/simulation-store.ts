/** The simulated phone's conditions. They survive a reload, as a phone's would. */
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { NetworkType } from '../../src/device/network';
import type { EngineKind } from '../engines/types';
import { SIMULATION_STORAGE_KEY } from '../rpc/protocol';

export interface Simulation {
  engineKind: EngineKind;
  networkType: NetworkType;
  isMetered: boolean;
  isMicrophoneAllowed: boolean;
  isInCall: boolean;
  /** For browsers without an offline voice. Applies after a reload. */
  hasSilentVoices: boolean;
  /** Null reports the real disk. */
  freeMegabytes: number | null;
}

export const simulationStore = createStore<Simulation>()(
  persist(
    (): Simulation => ({
      engineKind: 'real',
      networkType: 'wifi',
      isMetered: false,
      isMicrophoneAllowed: true,
      isInCall: false,
      hasSilentVoices: false,
      freeMegabytes: null,
    }),
    { name: SIMULATION_STORAGE_KEY },
  ),
);
