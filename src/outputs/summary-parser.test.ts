import fc from 'fast-check';
import { isCompleteSentence } from '../text/sentences';
import { countWords } from '../text/word-count';
import { parseSummary } from './summary-parser';

const SOURCE = {
  sourceText:
    'The budget is ready. The venue is booked. We approved 12 laptops. 预算会议。',
  language: 'en',
  maxWordCount: 80,
};

test.each([
  [
    'a preamble',
    'Sure! Here is a summary of the budget note:\n\nThe budget is ready.',
  ],
  ['a label', '**Summary:** The budget is ready.'],
  ['a heading', '## Budget\nThe budget is ready'],
  [
    'a closing remark',
    'The budget is ready. Let me know if you need more detail!',
  ],
  ['a loop', 'The budget is ready. '.repeat(30)],
  ['an invented name', 'The budget is ready. The venue is booked by Sarah.'],
  ['an invented number', 'The budget is ready. We approved 20 laptops.'],
])('removes %s', (_, text) => {
  expect(parseSummary({ text, finishReason: 'stop' }, SOURCE)).toBe(
    'The budget is ready.',
  );
});

test('drops a sentence that the token limit cut short', () => {
  const response = {
    text: 'The budget is ready. The venue is',
    finishReason: 'length',
  };
  expect(parseSummary(response, SOURCE)).toBe('The budget is ready.');
});

test('keeps the first and last sentence of an overlong summary', () => {
  const response = {
    text: 'The budget is ready. The venue is booked. We approved 12 laptops.',
    finishReason: 'stop',
  };
  expect(parseSummary(response, { ...SOURCE, maxWordCount: 9 })).toBe(
    'The budget is ready. We approved 12 laptops.',
  );
});

test('rejects a summary in another language', () => {
  expect(
    parseSummary(
      { text: 'Der Raum wurde reserviert.', finishReason: 'stop' },
      SOURCE,
    ),
  ).toBeNull();
});

test('always ends on a whole sentence within the limit, in any script', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(
      'budget',
      'venue ',
      ' ',
      '预算',
      '会议',
      '。',
      '. ',
      ',',
      '\n',
      '"',
      '- ',
    ),
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(
      textArbitrary,
      fc.constantFrom('stop', 'length'),
      fc.integer({ min: 1, max: 80 }),
      (text, finishReason, maxWordCount) => {
        const summary = parseSummary(
          { text, finishReason },
          { ...SOURCE, maxWordCount },
        );
        fc.pre(summary !== null);
        expect(countWords(summary)).toBeLessThanOrEqual(maxWordCount);
        expect(isCompleteSentence(summary)).toBe(true);
      },
    ),
  );
});
