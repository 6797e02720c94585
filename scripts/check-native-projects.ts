/**
 * Checks the Android and iOS projects as far as possible without their SDKs.
 * Needs Java, Maven, Ruby and a C++ compiler. Arguments select checks by name.
 */
import assert from 'node:assert/strict';
import { checkAutolinking } from './native-checks/autolinking';
import {
  checkNitrogenOutput,
  checkSystemModuleSpec,
} from './native-checks/generated-code';
import { checkPhoneSqlite } from './native-checks/phone-sqlite';
import {
  checkAndroidComponents,
  checkAndroidResources,
  checkAssetCatalog,
  checkXcodeProject,
} from './native-checks/references';
import {
  checkGradleSyntax,
  checkKotlinStyle,
  checkRubySyntax,
  checkSwiftSyntax,
  checkXmlSyntax,
} from './native-checks/syntax';

const CHECKS: Record<string, () => void> = {
  kotlin: checkKotlinStyle,
  gradle: checkGradleSyntax,
  swift: checkSwiftSyntax,
  ruby: checkRubySyntax,
  xml: checkXmlSyntax,
  'android-resources': checkAndroidResources,
  'android-components': checkAndroidComponents,
  'xcode-project': checkXcodeProject,
  'asset-catalog': checkAssetCatalog,
  autolinking: checkAutolinking,
  'system-spec': checkSystemModuleSpec,
  nitrogen: checkNitrogenOutput,
  sqlite: checkPhoneSqlite,
};

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0
  ? requestedNames
  : Object.keys(CHECKS)) {
  const runCheck = CHECKS[name];
  assert(
    runCheck,
    `Unknown check name=${name}; expected one of ${Object.keys(CHECKS).join(', ')}`,
  );
  const startMs = Date.now();
  try {
    runCheck();
    console.log(`PASS ${name} (${Date.now() - startMs} ms)`);
  } catch (error) {
    console.error(`FAIL ${name}:`, error);
    process.exitCode = 1;
  }
}
