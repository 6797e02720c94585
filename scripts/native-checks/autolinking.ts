/** Checks what React Native's autolinking adds to the two projects. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { captureOutput, resolvePath } from './commands';
import { readElements } from './project-files';

const LOCAL_MODULES = ['@sayleaf/model-runtime', '@sayleaf/system'];
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

interface Dependency {
  name: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

function listPermissions(manifestPath: string): (string | undefined)[] {
  return readElements(manifestPath, 'uses-permission').map(
    permission => permission['android:name'],
  );
}

/** The app's manifest must either declare or remove each library permission. */
function checkLibraryPermissions({ name, platforms }: Dependency): void {
  const manifestPath = resolvePath(
    platforms.android?.sourceDir ?? '',
    'src/main/AndroidManifest.xml',
  );
  if (LOCAL_MODULES.includes(name) || !existsSync(manifestPath)) {
    return;
  }
  for (const permission of listPermissions(manifestPath)) {
    assert(
      listPermissions(APP_MANIFEST).includes(permission),
      `${name} adds ${permission}, which ${APP_MANIFEST} does not list`,
    );
  }
}

export function checkAutolinking(): void {
  const { dependencies }: { dependencies: Record<string, Dependency> } =
    JSON.parse(captureOutput('npx', ['react-native', 'config']));
  for (const name of LOCAL_MODULES) {
    for (const platform of ['android', 'ios'] as const) {
      assert(
        dependencies[name]?.platforms[platform],
        `Autolinking does not find ${name} for platform=${platform}`,
      );
    }
  }
  Object.values(dependencies).forEach(checkLibraryPermissions);
}
