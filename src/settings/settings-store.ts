/** The user's settings. Only values the user chose are stored. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../common/app-error';
import { SerialQueue } from '../common/serial-queue';
import type { KeyValueStore } from '../device/key-value-store';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from './settings-schema';

const STORAGE_KEY = 'settings';
const partialSettingsSchema = settingsSchema.partial();

export class SettingsStore {
  readonly state: StoreApi<Settings>;
  private readonly writeQueue = new SerialQueue();

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private chosenSettings: Partial<Settings>,
  ) {
    this.state = createStore(() => ({
      ...DEFAULT_SETTINGS,
      ...chosenSettings,
    }));
  }

  static async loadSettings(
    keyValueStore: KeyValueStore,
  ): Promise<SettingsStore> {
    const json = (await keyValueStore.getItem(STORAGE_KEY)) ?? '{}';
    // Settings that fail validation must not keep the notebook from opening.
    const { data } = partialSettingsSchema.safeParse(JSON.parse(json));
    return new SettingsStore(keyValueStore, data ?? {});
  }

  getSettings(): Settings {
    return this.state.getState();
  }

  /** Omits every setting that the user has never changed. */
  getChosenSettings(): Partial<Settings> {
    return this.chosenSettings;
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const { data, error } = partialSettingsSchema.safeParse(changes);
    if (error) {
      const name = error.issues.map(issue => issue.path.join('.')).join(', ');
      throw new AppError('error.invalidSetting', { name });
    }
    await this.writeQueue.runTask(() =>
      this.saveSettings({ ...this.chosenSettings, ...data }),
    );
  }

  resetSettings(): Promise<void> {
    return this.writeQueue.runTask(() => this.saveSettings({}));
  }

  private async saveSettings(chosenSettings: Partial<Settings>): Promise<void> {
    await this.keyValueStore.setItem(
      STORAGE_KEY,
      JSON.stringify(chosenSettings),
    );
    this.chosenSettings = chosenSettings;
    this.state.setState({ ...DEFAULT_SETTINGS, ...chosenSettings });
  }
}
