import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { writeQwenModel } from '../../dev/synthetic-models/qwen-model';
import { runProgram } from '../../modules/model-runtime/scripts/source-packages';

test('a process finishes its pending calls and exits without engine logs', async () => {
  const modelPath = await writeQwenModel({
    shape: 'minimal',
    script: ['Done'],
  });
  const scriptPath = path.join(__dirname, 'support/generate-and-exit.ts');

  const output = await runProgram(process.execPath, [
    '--import',
    'tsx',
    scriptPath,
    modelPath,
  ]);

  assert.deepEqual(output, { stdout: 'Done', stderr: '' });
});

test('process.exit during a call keeps its exit code', async () => {
  const modelPath = await writeQwenModel({ shape: 'minimal' });
  const scriptPath = path.join(__dirname, 'support/exit-during-call.ts');

  await assert.rejects(
    runProgram(process.execPath, ['--import', 'tsx', scriptPath, modelPath]),
    { code: 7 },
  );
});
