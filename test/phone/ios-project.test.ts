import { displayName } from '../../app.json';
import { version } from '../../package.json';
import { readText } from '../../scripts/native-checks/commands';
import { readPlist } from '../../scripts/native-checks/project-files';

const info = readPlist('ios/Sayleaf/Info.plist');
const privacyManifest = readPlist('ios/Sayleaf/PrivacyInfo.xcprivacy');
const purposeKeys = Object.keys(info).filter(key =>
  key.endsWith('UsageDescription'),
);

test('has the display name of app.json', () => {
  expect(info).toMatchObject({ CFBundleDisplayName: displayName });
});

test('declares only the documented purpose strings', () => {
  expect(purposeKeys).toEqual([
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['en', 'de'])('translates every purpose string into %s', language => {
  const strings = readText(`ios/Sayleaf/${language}.lproj/InfoPlist.strings`);
  const translatedKeys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(
    match => match[1],
  );
  expect(translatedKeys).toEqual(purposeKeys);
});

test('declares only the documented background modes', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'processing']);
});

test('hides the Documents directory from Files and Finder', () => {
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('accepts shared audio', () => {
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(
    'public.audio',
  );
});

test('declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('gives a reason for every restricted API', () => {
  const reasons = privacyManifest.NSPrivacyAccessedAPITypes.flatMap(
    type => type.NSPrivacyAccessedAPITypeReasons,
  );
  expect(reasons).toEqual(
    expect.arrayContaining(['C617.1', 'CA92.1', '35F9.1', 'E174.1', '85F4.1']),
  );
});

test('compiles SQLite with FTS5', () => {
  const podfile = readText('ios/Podfile');
  expect(podfile).toContain("'SQLITE_ENABLE_FTS5=1'");
  expect(podfile).toMatch(/post_install do.*enable_fts5\(installer\)/s);
});

test('has the version of package.json in both configurations', () => {
  const project = readText('ios/Sayleaf.xcodeproj/project.pbxproj');
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});
