/**
 * Cross-builds the core for aarch64 and compares it, under qemu, with this host.
 * For trained weights: MODELS_DIR=<with base.pt> npm run check:arm -- speech.wav
 */
import assert from 'node:assert/strict';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  ROOT_DIRECTORY,
  buildCmakeProject,
} from '../dev/runtime/cmake';
import { loadNodeRuntime } from '../dev/runtime/load-runtime';
import { writeQwenModel } from '../dev/synthetic-models/qwen-model';
import { writeWhisperCheckpoint } from '../dev/synthetic-models/whisper-model';
import { runProgram } from '../modules/model-runtime/scripts/source-packages';
import {
  ENGINE_OPTIONS,
  assertClose,
  createCallOptions,
  createWindowRequest,
  synthesizeAudio,
} from '../test/runtime/support/fixtures';

const ARM_DIRECTORY = path.join(BUILD_DIRECTORY, 'arm');
const EXPECTED_VARIANTS = {
  'cortex-a53': 'baseline',
  'cortex-a76': 'dotprod',
  max: 'i8mm',
};
const RESPONSE_SCRIPT = ['Runs', ' on', ' ARM', '.'];

interface Results {
  speechProbabilitySum: number;
  logProbability: number;
  text: string;
}

async function runOnHost(
  audioPath: string,
  modelPath: string,
): Promise<Results> {
  const { transcriber } = await loadNodeRuntime();
  await transcriber.loadModel(modelPath, ENGINE_OPTIONS);
  const source = await transcriber.openAudio(audioPath);
  const range = { startMs: 0, endMs: 30_000 };
  const probabilities = await source.detectSpeech(range);
  const { segments } = await source.transcribeWindow(
    createWindowRequest({ ranges: [range], audioContextSize: 1500 }),
    createCallOptions(),
  );
  await source.closeAudio();
  assert.ok(segments[0], 'The host produced no segment');
  return {
    speechProbabilitySum: probabilities.reduce((sum, value) => sum + value),
    logProbability: segments[0].averageLogProbability,
    text: segments.map(segment => segment.text).join(''),
  };
}

async function checkArm(): Promise<void> {
  const modelsDirectory = process.env.MODELS_DIR;
  const clipPath = process.argv[2];
  assert.ok(
    !modelsDirectory || clipPath,
    'MODELS_DIR requires the path of a speech clip as an argument',
  );
  const audioPath =
    clipPath ??
    (await synthesizeAudio('sweep.flac', 'aevalsrc=0.3*sin(600*t*t):d=10'));
  const speechModelPath = modelsDirectory
    ? path.join(modelsDirectory, 'base.pt')
    : await writeWhisperCheckpoint({ shape: 'minimal', scriptLogit: 12 });
  const languageModelPath = await writeQwenModel({
    shape: 'minimal',
    script: RESPONSE_SCRIPT,
  });

  await buildCmakeProject({
    sourceDirectory: path.join(ROOT_DIRECTORY, 'dev/runtime/arm'),
    buildDirectory: ARM_DIRECTORY,
    targets: ['run-models'],
    variables: {
      CMAKE_SYSTEM_NAME: 'Linux',
      CMAKE_SYSTEM_PROCESSOR: 'aarch64',
      CMAKE_C_COMPILER: 'aarch64-linux-gnu-gcc',
      CMAKE_CXX_COMPILER: 'aarch64-linux-gnu-g++',
    },
  });
  const expected = await runOnHost(audioPath, speechModelPath);

  for (const [cpu, expectedVariant] of Object.entries(EXPECTED_VARIANTS)) {
    const { stdout } = await runProgram('qemu-aarch64', [
      ...['-cpu', cpu, '-L', '/usr/aarch64-linux-gnu'],
      ...['-E', `LD_LIBRARY_PATH=${path.join(ARM_DIRECTORY, 'bin')}`],
      path.join(ARM_DIRECTORY, 'run-models'),
      ...[audioPath, speechModelPath, languageModelPath],
    ]);
    const [variant, probabilitySum, logProbability, response, text] =
      stdout.split('\n');
    assert.equal(variant, expectedVariant);
    assert.equal(text, expected.text);
    assert.equal(response, RESPONSE_SCRIPT.join(''));
    assertClose(Number(probabilitySum), expected.speechProbabilitySum, 0.01);
    assertClose(Number(logProbability), expected.logProbability, 0.02);
    console.log(
      `${cpu}: variant ${variant}, log probability ${logProbability} (host ${expected.logProbability})`,
    );
  }
}

checkArm().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
