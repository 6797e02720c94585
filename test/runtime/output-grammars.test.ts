import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadNodeRuntime } from '../../dev/runtime/load-runtime';
import { writeQwenModel } from '../../dev/synthetic-models/qwen-model';
import { RESPONSE_PREFIX } from '../../src/engines/response-text';
import {
  MAX_ITEM_COUNT,
  NO_ACTIONS_RESPONSE,
} from '../../src/outputs/grammars';
import {
  buildMergePrompt,
  buildUserMessage,
  MARK_PROMPT,
  PROMPTS,
} from '../../src/outputs/prompts';
import {
  parseGeneratedTitle,
  parseItems,
} from '../../src/outputs/response-parser';
import { countWords } from '../../src/text/word-count';

const SEEDS = [1, 2, 3, 4, 5, 6];
const ENGINE_OPTIONS = { threadCount: 1, useGpu: false, conserveMemory: false };
const POINT_PATTERN = /^- [^|]+$/;
const ACTION_PATTERN = /^- [^|]+\| Owner: [^|]+\| Due: [^|]+$/;

let generator;

before(async () => {
  ({ generator } = await loadNodeRuntime());
});
after(() => generator.unloadModel());

async function loadModel(script) {
  await generator.loadModel(
    await writeQwenModel({ shape: 'minimal', script }),
    ENGINE_OPTIONS,
  );
}

function generateResponse({ instruction, grammar }, seed) {
  return generator.generateText(
    {
      systemMessage: '',
      userMessage: buildUserMessage('A note.', instruction, 'en'),
      responsePrefix: RESPONSE_PREFIX,
      // High enough that the grammar, and not this limit, ends the response.
      maxTokenCount: 3500,
      temperature: 1,
      seed,
      repetitionPenalty: 1,
      grammar,
    },
    { signal: new AbortController().signal },
  );
}

for (const [name, prompt, linePattern, maxItemCount] of [
  ['key points', PROMPTS.keyPoints, POINT_PATTERN, MAX_ITEM_COUNT],
  ['merged points', buildMergePrompt(3), POINT_PATTERN, 3],
  ['marked point', MARK_PROMPT, POINT_PATTERN, 1],
  ['action items', PROMPTS.actionItems, ACTION_PATTERN, MAX_ITEM_COUNT],
]) {
  test(`random weights write a parsable list under the ${name} grammar`, async () => {
    await loadModel();
    for (const seed of SEEDS) {
      const response = await generateResponse(prompt, seed);
      const lines = response.text
        .split('\n')
        .filter(line => line !== '' && line !== NO_ACTIONS_RESPONSE);
      assert.equal(response.finishReason, 'stop');
      assert.ok(lines.length <= maxItemCount);
      lines.forEach(line => assert.match(line, linePattern));
      assert.equal(parseItems(response).length, lines.length);
    }
  });
}

test('random weights write a title of 1 to 8 words', async () => {
  await loadModel();
  for (const seed of SEEDS) {
    const { text } = await generateResponse(PROMPTS.title, seed);
    const wordCount = countWords(parseGeneratedTitle(text));
    assert.ok(wordCount >= 1 && wordCount <= 8, `wordCount=${wordCount}`);
  }
});

for (const [prompt, script] of [
  [PROMPTS.title, ['Réunion', ' 预算']],
  [PROMPTS.keyPoints, ['- It', ' is set', '.\n', '-', ' We agreed.']],
  [PROMPTS.actionItems, ['- Send it', ' | Owner: Zoë', ' | Due: ?']],
  [PROMPTS.actionItems, [NO_ACTIONS_RESPONSE]],
]) {
  test(`the grammar allows ${JSON.stringify(script.join(''))}`, async () => {
    await loadModel(script);
    assert.equal((await generateResponse(prompt, 1)).text, script.join(''));
  });
}
