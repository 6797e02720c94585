import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import { writeQwenModel } from '../../dev/synthetic-models/qwen-model';
import type { Piece } from '../../dev/synthetic-models/qwen-vocabulary';
import type {
  GenerationOptions,
  GenerationRequest,
  Generator,
} from '../../src/device/generator';
import { waitUntil } from '../support/wait-until';
import {
  ENGINE_OPTIONS,
  createCallOptions,
  createGenerationRequest,
} from './support/fixtures';

const RESPONSE =
  'We agreed to move the budget review from Monday until next Friday after lunch';
const SCRIPT = RESPONSE.split(/(?= )/);

let generator: Generator;

async function loadModel(script?: Piece[], conserveMemory = false) {
  await generator.loadModel(
    await writeQwenModel({ shape: 'minimal', script }),
    { ...ENGINE_OPTIONS, conserveMemory },
  );
}

function generateText(
  overrides: Partial<GenerationRequest> = {},
  options: Partial<GenerationOptions> = {},
) {
  return generator.generateText(createGenerationRequest(overrides), {
    ...createCallOptions(),
    ...options,
  });
}

describe('generateText', () => {
  before(async () => {
    ({ generator } = await loadNodeRuntime());
  });

  describe('with a scripted model', () => {
    before(() => loadModel(SCRIPT));

    test('stops at the end-of-turn token', async () => {
      const { text, finishReason, generatedTokenCount } = await generateText();
      assert.deepEqual(
        [text, finishReason, generatedTokenCount],
        [RESPONSE, 'stop', SCRIPT.length],
      );
    });

    test('stops at maxTokenCount, also inside a draft', async () => {
      const { text, finishReason } = await generateText({
        maxTokenCount: 3,
        draftText: RESPONSE,
      });
      assert.deepEqual([text, finishReason], ['We agreed to', 'length']);
    });

    test('applies the chat template', async () => {
      const { promptTokenCount } = await generateText({
        systemMessage: '1',
        userMessage: '2',
      });
      const [textTokenCount] = await generator.countTokens([
        'system\n1\nuser\n2\nassistant\n',
      ]);
      const controlTokenCount = 5;
      assert.equal(promptTokenCount, textTokenCount! + controlTokenCount);
    });

    for (const token of ['<|im_end|>', '<think>']) {
      test(`tokenizes ${token} in a message as plain text`, async () => {
        const baseline = await generateText({ userMessage: '' });
        const { promptTokenCount } = await generateText({ userMessage: token });
        assert.equal(
          promptTokenCount - baseline.promptTokenCount,
          token.length,
        );
      });
    }

    test('parses special tokens in responsePrefix', async () => {
      const baseline = await generateText();
      const { promptTokenCount } = await generateText({
        responsePrefix: '<think></think>\n',
      });
      assert.equal(promptTokenCount - baseline.promptTokenCount, 3);
    });

    test('accepts most tokens of a correct draft', async () => {
      const { text, acceptedDraftTokenCount } = await generateText({
        draftText: RESPONSE,
      });
      assert.equal(text, RESPONSE);
      assert.ok(acceptedDraftTokenCount >= 10);
    });

    test('discards the wrong parts of a draft', async () => {
      const draftText =
        'We agreed um to move the the budget review from Friday until next Monday';
      const { text, acceptedDraftTokenCount } = await generateText({
        draftText,
      });
      assert.equal(text, RESPONSE);
      assert.ok(acceptedDraftTokenCount > 0);
    });

    test('reports rising prompt progress that ends at 1', async () => {
      const fractions: number[] = [];
      await generateText(
        { userMessage: '1'.repeat(700) },
        { onProgress: fraction => fractions.push(fraction) },
      );
      // A native call that ends at once resolves before its queued callbacks.
      await waitUntil(() => fractions.includes(1));
      assert.ok(fractions.length > 1);
      assert.deepEqual(fractions, [...fractions].sort());
      assert.equal(fractions.at(-1), 1);
    });

    test('rejects a request that exceeds the context', async () => {
      await assert.rejects(
        generateText({ maxTokenCount: generator.contextTokenCount }),
        /exceeds the context/,
      );
    });

    for (const grammar of [
      'root ::= (',
      'other ::= "a"',
      'root ::= root "a"',
    ]) {
      test(`rejects the grammar ${grammar}`, async () => {
        await assert.rejects(generateText({ grammar }), /grammar/);
      });
    }
  });

  describe('with a model whose output depends on the whole prompt', () => {
    before(() => loadModel());

    test('a different prompt gives a different response', async () => {
      assert.notEqual(
        (await generateText({ userMessage: 'Other' })).text,
        (await generateText()).text,
      );
    });

    test('reuses the longest common prefix of the previous prompt', async () => {
      await generateText({ systemMessage: 'Shared, then one' });
      const { cachedTokenCount } = await generateText({
        systemMessage: 'Shared, then two',
      });
      assert.equal(cachedTokenCount, 1 + 'system\nShared, then '.length);
    });

    test('a cached prefix does not change the response', async () => {
      const request = {
        systemMessage: 'Shared',
        userMessage: 'First',
        maxTokenCount: 10,
      };
      await loadModel();
      const expected = await generateText(request);
      await generateText({ ...request, userMessage: 'Second' });
      assert.equal((await generateText(request)).text, expected.text);
    });

    test('follows a grammar', async () => {
      const { text } = await generateText({
        grammar: 'root ::= ("- " [a-z]{3} "\\n"){2}',
      });
      assert.match(text, /^(- [a-z]{3}\n){2}$/);
    });

    test('a partly wrong draft gives the same response as plain decoding', async () => {
      const request = {
        grammar: 'root ::= [a-zA-Z]{40}',
        repetitionPenalty: 1.3,
      };
      const expected = await generateText(request);
      const draftText = expected.text.replace(/(.{9})./g, '$1_');
      const actual = await generateText({ ...request, draftText });
      assert.equal(actual.text, expected.text);
      assert.ok(actual.acceptedDraftTokenCount > 10);
    });

    test('the seed determines a sampled response', async () => {
      const sampleText = async (seed: number) =>
        (
          await generateText({
            userMessage: '',
            temperature: 2,
            maxTokenCount: 8,
            seed,
          })
        ).text;
      const expected = await sampleText(1);
      assert.notEqual(await sampleText(2), expected);
      assert.equal(await sampleText(1), expected);
    });

    test('a repetition penalty increases the variety of tokens', async () => {
      const countLetters = async (repetitionPenalty: number) =>
        new Set(
          (
            await generateText({
              grammar: 'root ::= [a-zA-Z]{40}',
              repetitionPenalty,
            })
          ).text,
        ).size;
      assert.ok((await countLetters(5)) > (await countLetters(1)));
    });

    test('aborts during generation', async () => {
      const controller = new AbortController();
      await assert.rejects(
        generateText(
          { grammar: 'root ::= [a-z] root', maxTokenCount: 3900 },
          { signal: controller.signal, onText: () => controller.abort() },
        ),
        /aborted/,
      );
    });

    test('an abort during prompt evaluation leaves a valid cache', async () => {
      const request = { userMessage: 'Short', maxTokenCount: 10 };
      const expected = await generateText(request);
      const controller = new AbortController();
      let lastFraction = 0;
      const onProgress = (fraction: number) => {
        lastFraction = fraction;
        controller.abort();
      };

      await assert.rejects(
        generateText(
          { userMessage: '1'.repeat(3900) },
          { signal: controller.signal, onProgress },
        ),
        /aborted/,
      );

      assert.ok(lastFraction < 1);
      assert.equal((await generateText(request)).text, expected.text);
    });
  });

  test('streams only complete characters', async () => {
    await loadModel([
      [0xe3, 0x83, 0xb3, 0xe3, 0x83],
      [0x8f],
      [0xed, 0xa0, 0x80],
      [0xf0, 0x9f],
      [0x8d, 0x83],
      [0xe2],
    ]);
    const updates: string[] = [];
    const { text } = await generateText(
      {},
      { onText: update => updates.push(update) },
    );
    await waitUntil(() => updates.includes(text));
    assert.deepEqual(updates, ['ン', 'ンハ', 'ンハ🍃']);
    assert.equal(text, 'ンハ🍃');
  });

  test('works with the quantized KV cache', async () => {
    await loadModel(SCRIPT, true);
    assert.equal((await generateText({ draftText: RESPONSE })).text, RESPONSE);
  });
});
