import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import { writeWhisperCheckpoint } from '../../dev/synthetic-models/whisper-model';
import type { CheckpointOptions } from '../../dev/synthetic-models/whisper-model';
import {
  getTimestampToken,
  tokenizeWhisperText,
} from '../../dev/synthetic-models/whisper-script';
import type {
  AudioSource,
  Transcriber,
  WindowRequest,
  WindowTranscript,
} from '../../src/device/transcriber';
import { waitUntil } from '../support/wait-until';
import {
  ENGINE_OPTIONS,
  assertClose,
  createCallOptions,
  createWindowRequest,
  synthesizeAudio,
} from './support/fixtures';

let transcriber: Transcriber;
let source: AudioSource;

/** A number is a timestamp in milliseconds. An array holds raw bytes. */
function createScript(...parts: (number | string | number[])[]): number[] {
  return parts.flatMap(part =>
    typeof part === 'number'
      ? getTimestampToken(part)
      : tokenizeWhisperText(part),
  );
}

const SCRIPT = createScript(
  0,
  ' Hello there',
  2000,
  2500,
  ' good morning',
  4000,
);
const EXPECTED_SEGMENTS = [
  [0, 2000, ' Hello there'],
  [2500, 4000, ' good morning'],
];

async function loadModel(
  options: Partial<CheckpointOptions> = {},
  threadCount = 1,
) {
  const path = await writeWhisperCheckpoint({
    shape: 'minimal',
    script: SCRIPT,
    ...options,
  });
  await transcriber.loadModel(path, { ...ENGINE_OPTIONS, threadCount });
}

function transcribeWindow(
  overrides: Partial<WindowRequest> = {},
  options = createCallOptions(),
) {
  return source.transcribeWindow(createWindowRequest(overrides), options);
}

function listSegments({ segments }: WindowTranscript) {
  return segments.map(({ startMs, endMs, text }) => [startMs, endMs, text]);
}

describe('transcribeWindow', () => {
  before(async () => {
    ({ transcriber } = await loadNodeRuntime());
    source = await transcriber.openAudio(
      await synthesizeAudio(
        'sweep.wav',
        'aevalsrc=0.3*sin(500*t*t):d=40:s=16000',
      ),
    );
  });

  describe('with a confident model', () => {
    before(() => loadModel({ language: 'de' }));

    for (const [name, overrides] of Object.entries({
      'greedy decoding': {},
      'beam search': { beamSize: 5 },
      sampling: { temperature: 0.4 },
      'the full audio context': { audioContextSize: 1500 },
      'a prompt longer than the text context': {
        promptHint: 'Kwame Osei, '.repeat(300),
      },
    })) {
      test(`returns timed segments with ${name}`, async () => {
        const transcript = await transcribeWindow(overrides);
        assert.deepEqual(listSegments(transcript), EXPECTED_SEGMENTS);
        assert.equal(transcript.isTruncated, false);
      });
    }

    test('detects the language', async () => {
      const { language, languageProbability } = await transcribeWindow();
      assert.equal(language, 'de');
      assertClose(languageProbability, 1, 0.01);
    });

    test('uses a requested language', async () => {
      const { language, languageProbability } = await transcribeWindow({
        language: 'fr',
      });
      assert.deepEqual([language, languageProbability], ['fr', 1]);
    });

    test('transcribes a 50 ms window', async () => {
      const transcript = await transcribeWindow({
        ranges: [{ startMs: 1000, endMs: 1050 }],
      });
      assert.deepEqual(listSegments(transcript), [[0, 50, ' Hello there']]);
    });

    for (const maxTokenCount of [2, 4, 5]) {
      test(`reports truncation at ${maxTokenCount} tokens`, async () => {
        assert.equal(
          (await transcribeWindow({ maxTokenCount })).isTruncated,
          true,
        );
      });
    }

    test('reports progress that ends at 1', async () => {
      const fractions: number[] = [];
      await transcribeWindow(
        {},
        {
          ...createCallOptions(),
          onProgress: fraction => fractions.push(fraction),
        },
      );
      // A native call that ends at once resolves before its queued callbacks.
      await waitUntil(() => fractions.includes(1));
      assert.ok(fractions[0]! < 1);
      assert.equal(fractions.at(-1), 1);
    });

    test('keeps the model loaded after an abort', async () => {
      await assert.rejects(
        transcribeWindow({}, { signal: AbortSignal.abort() }),
        /aborted/,
      );
      assert.deepEqual(
        listSegments(await transcribeWindow()),
        EXPECTED_SEGMENTS,
      );
    });

    for (const [overrides, expectedError] of [
      [{ language: 'xx' }, /language=xx/],
      [{ language: 'yue' }, /language=yue/],
      [{ audioContextSize: 300 }, /multiple of 256/],
      [{ beamSize: 0 }, /beamSize/],
      [{ ranges: [{ startMs: 0, endMs: 6000 }] }, /does not cover/],
      [{ ranges: [{ startMs: 0, endMs: 31_000 }] }, /at most 30 s/],
      [{ ranges: [{ startMs: 2, endMs: 1 }] }, /endMs/],
    ] satisfies [Partial<WindowRequest>, RegExp][]) {
      test(`rejects ${JSON.stringify(overrides)}`, async () => {
        await assert.rejects(transcribeWindow(overrides), expectedError);
      });
    }
  });

  describe('with a model whose probabilities depend on its input', () => {
    const MODEL = { scriptLogit: 12 };

    test('different audio gives different probabilities', async () => {
      await loadModel(MODEL);
      assert.notDeepEqual(
        await transcribeWindow({
          ranges: [{ startMs: 20_000, endMs: 25_000 }],
        }),
        await transcribeWindow(),
      );
    });

    test('a prompt hint conditions the decoder', async () => {
      await loadModel(MODEL);
      assert.notDeepEqual(
        await transcribeWindow({ promptHint: 'Siobhán' }),
        await transcribeWindow(),
      );
    });

    test('adjacent ranges equal one range', async () => {
      await loadModel(MODEL);
      const ranges = [
        { startMs: 0, endMs: 1234 },
        { startMs: 1234, endMs: 5000 },
      ];
      assert.deepEqual(
        await transcribeWindow({ ranges }),
        await transcribeWindow(),
      );
    });

    test('an earlier window does not affect the result', async () => {
      await loadModel(MODEL);
      const request = {
        audioContextSize: 1500,
        temperature: 0.8,
        maxTokenCount: 10,
      };
      const expected = await transcribeWindow(request);
      await transcribeWindow({
        ranges: [{ startMs: 9000, endMs: 14_000 }],
        promptHint: 'Other',
        temperature: 0.2,
      });
      assert.deepEqual(await transcribeWindow(request), expected);
    });

    test('a retry on the cached encoder output gives the same result', async () => {
      await loadModel(MODEL);
      assert.deepEqual(await transcribeWindow(), await transcribeWindow());
    });

    test('the thread count does not affect the result', async () => {
      await loadModel(MODEL);
      const expected = await transcribeWindow();
      await loadModel(MODEL, 3);
      assert.deepEqual(await transcribeWindow(), expected);
    });

    for (const storage of [
      { useFloat32: true },
      { isTransposed: true },
      { storageOffset: 7 },
    ]) {
      test(`the storage layout ${JSON.stringify(storage)} does not affect the result`, async () => {
        await loadModel(MODEL);
        const expected = await transcribeWindow();
        await loadModel({ ...MODEL, ...storage });
        assert.deepEqual(await transcribeWindow(), expected);
      });
    }
  });

  test('keeps a last segment that has no closing timestamp', async () => {
    await loadModel({
      script: createScript(0, ' Hello', 2000, 2500, ' again'),
    });
    assert.deepEqual(listSegments(await transcribeWindow()), [
      [0, 2000, ' Hello'],
      [2500, 5000, ' again'],
    ]);
  });

  test('joins a character split across tokens and drops invalid bytes', async () => {
    await loadModel({
      script: createScript(
        0,
        [0xe3, 0x83, 0xb3, 0xe3, 0x83],
        [0x8f],
        [0xff],
        [0xe2],
        2000,
      ),
    });
    assert.deepEqual(listSegments(await transcribeWindow()), [
      [0, 2000, 'ンハ'],
    ]);
  });

  for (const predictsNoSpeech of [true, false]) {
    test(`reads a no-speech probability of ${Number(predictsNoSpeech)} at the SOT position after a prompt`, async () => {
      await loadModel({ predictsNoSpeech });
      const transcript = await transcribeWindow({
        language: 'en',
        promptHint: 'Kwame Osei',
      });
      assertClose(
        transcript.noSpeechProbability,
        Number(predictsNoSpeech),
        0.01,
      );
    });
  }

  test('finishes when the model is unloaded during the call', async () => {
    await loadModel();
    const [transcript] = await Promise.all([
      transcribeWindow(),
      transcriber.unloadModel(),
    ]);
    assert.deepEqual(listSegments(transcript), EXPECTED_SEGMENTS);
  });
});
