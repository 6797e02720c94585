/** Parses the sources whose compilers need a phone SDK. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import type { SgNode } from '@ast-grep/napi';
import {
  captureOutput,
  listSourceFiles,
  readText,
  resolvePath,
  runCommand,
} from './commands';
import { readPlist, readXml } from './project-files';

const KTLINT_ARTIFACT = 'com.pinterest.ktlint:ktlint-cli:1.8.0:jar:all';
const GROOVY_ARTIFACT = 'org.apache.groovy:groovy:4.0.28:jar';

// The CONVERSION phase builds the syntax tree without resolving Gradle's classes.
const PARSE_GROOVY_SCRIPT = `
  import org.codehaus.groovy.control.*
  args.each { path ->
    def unit = new CompilationUnit()
    unit.addSource(new File(path))
    unit.compile(Phases.CONVERSION)
  }`;

/** Returns the path of a jar, which Maven copies into build/ on first use. */
function resolveJar(artifact: string): string {
  const [, name, version, , classifier] = artifact.split(':');
  const directory = resolvePath('build/jars');
  const path = resolvePath(
    directory,
    `${[name, version, classifier].filter(Boolean).join('-')}.jar`,
  );
  if (!existsSync(path)) {
    runCommand('mvn', [
      '--batch-mode',
      '--quiet',
      'dependency:copy',
      `-Dartifact=${artifact}`,
      `-DoutputDirectory=${directory}`,
    ]);
  }
  return path;
}

export function checkKotlinStyle(): void {
  const paths = listSourceFiles('*.kt', ':!*/nitrogen/generated/*');
  runCommand('java', [
    '-jar',
    resolveJar(KTLINT_ARTIFACT),
    '--relative',
    ...paths,
  ]);
}

export function checkGradleSyntax(): void {
  runCommand('java', [
    '-jar',
    resolveJar(GROOVY_ARTIFACT),
    '-e',
    PARSE_GROOVY_SCRIPT,
    ...listSourceFiles('*.gradle'),
  ]);
}

/** tree-sitter recovers with an ERROR node, or by inserting an empty token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const locations = listSourceFiles('*.swift').flatMap(path =>
    findSyntaxErrors(parse('swift', readText(path)).root()).map(
      node => `${path}:${node.range().start.line + 1}`,
    ),
  );
  assert(
    locations.length === 0,
    `Swift syntax errors at ${locations.join(', ')}`,
  );
}

export function checkRubySyntax(): void {
  for (const path of listSourceFiles(
    'Gemfile',
    'ios/Podfile',
    '*.podspec',
    '*.rb',
  )) {
    captureOutput('ruby', ['-c', path]);
  }
}

export function checkXmlSyntax(): void {
  const plistPaths = listSourceFiles(
    '*.plist',
    '*.entitlements',
    '*.xcprivacy',
  );
  const otherPaths = listSourceFiles('*.xml', '*.storyboard', '*.xcscheme');
  [...plistPaths, ...otherPaths].forEach(readXml);
  plistPaths.forEach(readPlist);
}
