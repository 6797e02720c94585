import { buildRuntime } from '../../../dev/runtime/build-runtime';
import { buildPage } from '../../../dev/server/built-page';

export default async function buildTestTargets() {
  await Promise.all([buildPage(), buildRuntime()]);
}
