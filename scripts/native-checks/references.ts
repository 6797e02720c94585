/** Checks that everything the native projects refer to exists. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, extname } from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { listSourceFiles, readText, resolvePath } from './commands';
import { readElements, readXml } from './project-files';

const XCODE_PROJECT = 'ios/Sayleaf.xcodeproj/project.pbxproj';
const ANDROID_SOURCE_SETS = [
  'android/app/src/main',
  'modules/system/android/src/main',
];

interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
}

export function checkXcodeProject(): void {
  const text = readText(XCODE_PROJECT);
  const objects = parseXcodeProject(text).objects as Record<
    string,
    XcodeObject
  >;
  for (const [id] of text.matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(id in objects, `${XCODE_PROJECT} refers to the undefined id=${id}`);
  }

  // The other references are build products and files that CocoaPods creates.
  for (const { path } of Object.values(objects)) {
    if (path?.startsWith('Sayleaf/')) {
      assert(
        existsSync(resolvePath('ios', path)),
        `ios/${path} does not exist`,
      );
    }
  }

  const builtPaths = Object.values(objects)
    .flatMap(buildPhase => buildPhase.files ?? [])
    .map(buildFileId => objects[buildFileId]?.fileRef ?? '')
    .map(fileId => `ios/${objects[fileId]?.path}`);
  for (const path of listSourceFiles(
    'ios/*.swift',
    'ios/*.storyboard',
    'ios/*.xcprivacy',
  )) {
    assert(builtPaths.includes(path), `${path} is in no build phase`);
  }
}

export function checkAssetCatalog(): void {
  for (const path of listSourceFiles('ios/*/Contents.json')) {
    const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
      readText(path),
    );
    for (const { filename } of images) {
      assert(
        existsSync(resolvePath(dirname(path), filename)),
        `${path} names the missing filename=${filename}`,
      );
    }
  }
}

/** Returns the resources that the file `path` defines, as `type/name`. */
function listResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`${type}/${basename(path, extname(path))}`];
  }
  return [...readXml(path).getElementsByTagName('*')].map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

export function checkAndroidResources(): void {
  for (const sourceSet of ANDROID_SOURCE_SETS) {
    const resources = listSourceFiles(`${sourceSet}/res`).flatMap(
      listResources,
    );
    for (const path of listSourceFiles(sourceSet)) {
      for (const [, type, name = ''] of readText(path).matchAll(
        /(?:[">]@|\bR\.)(\w+)[/.](\w+)/g,
      )) {
        const isFromAppCompat = name.startsWith('abc_');
        assert(
          isFromAppCompat || resources.includes(`${type}/${name}`),
          `${path} refers to the undefined resource ${type}/${name}`,
        );
      }
    }
  }
}

export function checkAndroidComponents(): void {
  for (const sourceSet of ANDROID_SOURCE_SETS) {
    const manifestPath = `${sourceSet}/AndroidManifest.xml`;
    const kotlinSource = listSourceFiles(`${sourceSet}/*.kt`)
      .map(path => readText(path))
      .join('\n');
    const classNames = ['application', 'activity', 'service']
      .flatMap(tagName => readElements(manifestPath, tagName))
      .map(component => component['android:name'] ?? '')
      .filter(name => name.startsWith('.') || name.startsWith('app.sayleaf.'));
    for (const className of classNames) {
      assert(
        kotlinSource.includes(`class ${className.split('.').at(-1)} `),
        `${manifestPath} declares the undefined class ${className}`,
      );
    }
  }
}
