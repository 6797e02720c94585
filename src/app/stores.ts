/** Opens everything that holds data. */
import { AudioStorage } from '../audio/audio-storage';
import { WaveformStore } from '../audio/waveform-store';
import { ConversationStore } from '../chat/conversation-store';
import type { Device } from '../device/device';
import { DictionaryStore } from '../dictionary/dictionary-store';
import { ModelStore } from '../models/model-store';
import { MarkStore } from '../notes/mark-store';
import { NoteStore } from '../notes/note-store';
import { TranscriptStore } from '../notes/transcript-store';
import { CustomPromptStore } from '../outputs/custom-prompt-store';
import { OutputStore } from '../outputs/output-store';
import { SettingsStore } from '../settings/settings-store';
import { Database } from '../storage/database';

export interface Stores {
  database: Database;
  settings: SettingsStore;
  notes: NoteStore;
  transcripts: TranscriptStore;
  marks: MarkStore;
  outputs: OutputStore;
  customPrompts: CustomPromptStore;
  conversations: ConversationStore;
  dictionary: DictionaryStore;
  models: ModelStore;
  audioStorage: AudioStorage;
  waveforms: WaveformStore;
}

export async function openStores(device: Device): Promise<Stores> {
  await device.fileSystem.prepareDirectories();
  const settings = await SettingsStore.loadSettings(device.keyValueStore);
  const database = await Database.openDatabase(device);
  return {
    database,
    settings,
    notes: new NoteStore(database),
    transcripts: new TranscriptStore(database),
    marks: new MarkStore(database),
    outputs: new OutputStore(database),
    customPrompts: new CustomPromptStore(database),
    conversations: new ConversationStore(database),
    dictionary: new DictionaryStore(database),
    models: new ModelStore({ device, database }),
    audioStorage: new AudioStorage({ device, database }),
    waveforms: new WaveformStore({ device, database }),
  };
}
