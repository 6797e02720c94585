/** Checks the local modules against what their code generators produce now. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  captureOutput,
  readText,
  resetBuildDirectory,
  resolvePath,
  runCommand,
} from './commands';

const SYSTEM_MODULE = 'modules/system';
const KOTLIN_MODULE = `${SYSTEM_MODULE}/android/src/main/java/app/sayleaf/system/SayleafSystemModule.kt`;
const OBJC_MODULE = `${SYSTEM_MODULE}/ios/SayleafSystemModule.mm`;
const SWIFT_SERVICES = `${SYSTEM_MODULE}/ios/SystemServices.swift`;

function findCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map(match => match[1] ?? '');
  assert(
    captures.length > 0,
    `The generated code has no match for pattern=${pattern}`,
  );
  return captures;
}

/** Ignores whitespace and trailing commas. */
function assertContains(path: string, snippets: string[]): void {
  const normalizeCode = (code: string): string =>
    code.replace(/\s/g, '').replaceAll(',)', ')');
  const source = normalizeCode(readText(path));
  for (const snippet of snippets) {
    assert(
      source.includes(normalizeCode(snippet)),
      `${path} lacks: ${snippet}`,
    );
  }
}

/** Converts `name(double value)` to `override fun name(value: Double)`. */
function convertToKotlin(javaSignature: string): string {
  const signature = javaSignature.replace(
    /(\w)(\w*) (\w+)/g,
    (_parameter, initial: string, rest: string, name: string) =>
      `${name}: ${initial.toUpperCase()}${rest}`,
  );
  return `override fun ${signature}`;
}

/** Runs the codegen steps of the phone builds and returns their output directory. */
function generateSystemSpecs(): string {
  const { codegenConfig } = JSON.parse(readText(SYSTEM_MODULE, 'package.json'));
  const directory = resetBuildDirectory('system-codegen');
  const schemaPath = `${directory}/schema.json`;
  captureOutput('node', [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    `${SYSTEM_MODULE}/${codegenConfig.jsSrcsDir}`,
  ]);
  for (const platform of ['android', 'ios']) {
    captureOutput('node', [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${directory}/${platform}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
  }
  return directory;
}

export function checkSystemModuleSpec(): void {
  const directory = generateSystemSpecs();
  const javaSpec = readText(
    directory,
    'android/java/app/sayleaf/system/NativeSayleafSystemSpec.java',
  );
  const objcSpec = readText(
    directory,
    'ios/SayleafSystemSpec/SayleafSystemSpec.h',
  );
  const emitMethods = findCaptures(javaSpec, /void (emit\w+\()/g);

  assertContains(
    KOTLIN_MODULE,
    findCaptures(javaSpec, /abstract void (.+);/g).map(convertToKotlin),
  );
  assertContains(KOTLIN_MODULE, emitMethods);
  assertContains(
    OBJC_MODULE,
    findCaptures(objcSpec, /(- \(void\)(?!emit|setEventEmitter)[^;]+);/g),
  );
  assertContains(
    SWIFT_SERVICES,
    emitMethods.map(method => `func ${method}`),
  );
}

export function checkNitrogenOutput(): void {
  const moduleDirectory = resolvePath('modules/model-runtime');
  const outputDirectory = resetBuildDirectory('nitrogen');
  execFileSync(
    resolvePath('node_modules/.bin/nitrogen'),
    ['src', '--out', outputDirectory],
    { cwd: moduleDirectory },
  );
  runCommand('git', [
    '--no-pager',
    'diff',
    '--no-index',
    `${moduleDirectory}/nitrogen/generated`,
    outputDirectory,
  ]);
}
