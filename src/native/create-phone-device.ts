/** The phone's Device, and the only run-time importer of its libraries. */
import * as fs from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import * as picker from '@react-native-documents/picker';
import { createModelRuntime } from '@sayleaf/model-runtime';
import { startSystemModule } from '@sayleaf/system';
import { AppState, Platform } from 'react-native';
import * as audioApi from 'react-native-audio-api';
import * as sqlite from 'react-native-nitro-sqlite';
import * as permissions from 'react-native-permissions';
import Share from 'react-native-share';
import Tts from 'react-native-tts';
import * as zip from 'react-native-zip-archive';
import type { Device } from '../device/device';
import { MODEL_CATALOG } from '../models/model-catalog';
import { createPhoneAdapters } from './phone-adapters';
import { createRuntimeAdapters } from './runtime/runtime-adapters';
import { createZipArchiver } from './ZipArchiver';

export function createPhoneDevice(): Device {
  return {
    modelCatalog: MODEL_CATALOG,
    archiver: createZipArchiver(zip),
    ...createRuntimeAdapters(createModelRuntime()),
    ...createPhoneAdapters({
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      appState: AppState,
      asyncStorage: AsyncStorage,
      audioApi,
      clipboard: Clipboard,
      fs,
      permissions,
      picker,
      share: Share,
      sqlite,
      system: startSystemModule(),
      tts: Tts,
    }),
  };
}
