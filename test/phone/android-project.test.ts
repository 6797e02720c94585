import {
  listSourceFiles,
  readText,
} from '../../scripts/native-checks/commands';
import {
  readElements,
  readGradleProperty,
  readXml,
} from '../../scripts/native-checks/project-files';

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MANIFESTS = listSourceFiles('*/AndroidManifest.xml');

function listPermissions(mergeRule?: 'remove'): string[] {
  return MANIFESTS.flatMap(path => readElements(path, 'uses-permission'))
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission =>
      permission['android:name'].replace('android.permission.', ''),
    )
    .sort();
}

test('requests only the documented permissions', () => {
  expect(listPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MEDIA_PROCESSING',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ]);
});

test('removes the storage permissions that libraries add', () => {
  expect(listPermissions('remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('holds the permission of every foreground service type', () => {
  const requiredPermissions = MANIFESTS.flatMap(path =>
    readElements(path, 'service'),
  )
    .flatMap(service => service['android:foregroundServiceType'].split('|'))
    .map(
      type =>
        `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
    );
  const heldPermissions = listPermissions().filter(name =>
    name.startsWith('FOREGROUND_SERVICE_'),
  );
  expect(new Set(heldPermissions)).toEqual(new Set(requiredPermissions));
});

test('disables backup', () => {
  expect(readElements(APP_MANIFEST, 'application')).toMatchObject([
    {
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    },
  ]);
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes every domain from %s',
  tagName => {
    const [section] = readXml(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    ).getElementsByTagName(tagName);
    const domains = [...section.getElementsByTagName('exclude')].map(rule =>
      rule.getAttribute('domain'),
    );
    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
      'device_root',
      'device_file',
      'device_database',
      'device_sharedpref',
    ]);
  },
);

test.each(['TTS_SERVICE', 'SEND', 'SEND_MULTIPLE'])(
  'declares the %s action',
  name => {
    expect(readElements(APP_MANIFEST, 'action')).toContainEqual({
      'android:name': `android.intent.action.${name}`,
    });
  },
);

test('compiles SQLite with FTS5', () => {
  expect(readGradleProperty('nitroSqliteFlags')).toContain(
    '-DSQLITE_ENABLE_FTS5=1',
  );
});

test('registers the headless task that the Kotlin code starts', () => {
  const [, taskKey] = readText('modules/system/src/index.ts').match(
    /KEEP_ALIVE_TASK_KEY = '(\w+)'/,
  );
  expect(
    readText(
      'modules/system/android/src/main/java/app/sayleaf/system/KeepAlive.kt',
    ),
  ).toContain(`KEEP_ALIVE_TASK_KEY = "${taskKey}"`);
});
