import { createNodeKeyValueStore } from '../../dev/node/node-key-value-store';
import { createTemporaryDirectory } from '../../test/support/cleanup';
import { DEFAULT_SETTINGS } from './settings-schema';
import { SettingsStore } from './settings-store';

let keyValueStore;
let settings;

beforeEach(async () => {
  keyValueStore = createNodeKeyValueStore(createTemporaryDirectory());
  settings = await SettingsStore.loadSettings(keyValueStore);
});

test('concurrent changes are all there after a restart', async () => {
  await Promise.all([
    settings.updateSettings({ language: 'de' }),
    settings.updateSettings({ autoTitle: false }),
  ]);

  const reloadedSettings = await SettingsStore.loadSettings(keyValueStore);

  expect(reloadedSettings.getSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    language: 'de',
    autoTitle: false,
  });
});

test.each([
  ['speechRate', 2.5],
  ['language', 'klingon'],
])('%s=%s is refused by name', async (name, value) => {
  await expect(
    settings.updateSettings({ [name]: value }),
  ).rejects.toMatchObject({ textParams: { name } });

  expect(settings.getSettings()).toEqual(DEFAULT_SETTINGS);
});
