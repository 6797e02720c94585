import fc from 'fast-check';
import { chunkPassages, joinPassages, sampleEvenly } from './passage-chunks';

function chunkTexts(texts, maxTokenCount) {
  const passages = texts.map((text, segmentIndex) => ({
    text,
    segmentIndex,
    startMs: 0,
  }));
  return chunkPassages(passages, maxTokenCount, async batch =>
    batch.map(text => [...text].length),
  );
}

const textsArbitrary = fc.array(
  fc
    .string({
      unit: fc.constantFrom('word', ' ', '. ', '预', '。', '😀'),
      maxLength: 60,
      size: 'max',
    })
    .map(text => text.trim())
    .filter(text => text !== ''),
);
const budgetArbitrary = fc.integer({ min: 4, max: 80 });

test('every chunk fits the budget', async () => {
  await fc.assert(
    fc.asyncProperty(textsArbitrary, budgetArbitrary, async (texts, budget) => {
      for (const chunk of await chunkTexts(texts, budget)) {
        expect([...joinPassages(chunk)].length).toBeLessThanOrEqual(budget);
      }
    }),
  );
});

test('the chunks hold all of the text in order', async () => {
  await fc.assert(
    fc.asyncProperty(textsArbitrary, budgetArbitrary, async (texts, budget) => {
      const text = joinPassages((await chunkTexts(texts, budget)).flat());
      expect(text.replaceAll(' ', '')).toBe(texts.join('').replaceAll(' ', ''));
    }),
  );
});

test('a chunk ends on a sentence where it can', async () => {
  const chunks = await chunkTexts(
    ['The plan is ready.', 'It goes', 'out today.'],
    30,
  );
  expect(chunks.map(joinPassages)).toEqual([
    'The plan is ready.',
    'It goes out today.',
  ]);
});

test.each([
  [3, [1, 3, 5]],
  [1, [1]],
  [9, [1, 2, 3, 4, 5]],
])('samples at most %i items evenly', (maxCount, expected) => {
  expect(sampleEvenly([1, 2, 3, 4, 5], maxCount)).toEqual(expected);
});
