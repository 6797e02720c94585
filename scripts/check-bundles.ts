/** Builds both release bundles to Hermes bytecode and checks what they contain. */
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { sep } from 'node:path';
import {
  readText,
  resetBuildDirectory,
  resolvePath,
  runCommand,
} from './native-checks/commands';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function isDevelopmentFile(path: string): boolean {
  return (
    /\.test\.tsx?$/.test(path) ||
    DEVELOPMENT_DIRECTORIES.some(name =>
      path.startsWith(resolvePath(name) + sep),
    )
  );
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readText(sourceMapPath),
  );
  const paths = sources.map(source => resolvePath(source));
  assert(
    paths.includes(resolvePath('App.tsx')),
    `${sourceMapPath} does not list App.tsx`,
  );
  const developmentPaths = paths.filter(isDevelopmentFile);
  assert(
    developmentPaths.length === 0,
    `${sourceMapPath} lists development files: ${developmentPaths.join(', ')}`,
  );
}

function checkBundle(platform: 'android' | 'ios'): void {
  const directory = resetBuildDirectory(`bundles/${platform}`);
  const bundlePath = `${directory}/index.bundle`;
  const bytecodePath = `${directory}/index.hbc`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // The phone builds also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  ]);
  checkSources(`${bundlePath}.map`);
  runCommand(
    resolvePath(
      `node_modules/hermes-compiler/hermesc/${HERMESC_BINARIES[process.platform]}`,
    ),
    ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath],
  );
  console.log(
    `PASS ${platform} (${statSync(bytecodePath).size} bytes of bytecode)`,
  );
}

checkBundle('android');
checkBundle('ios');
