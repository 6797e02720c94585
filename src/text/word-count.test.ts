import fc from 'fast-check';
import { countWords, truncateWords } from './word-count';

test.each([
  ['', 0],
  [" Don't  stop now. ", 3],
  ['明天下午开会', 4],
  ['用iPhone开会', 3],
])('counts the words in %j', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});

test.each([
  ['One two, three', 'One two,'],
  ['One two.', 'One two.'],
  ['明天下午开会', '明天下'],
])('truncates %j to two words', (text, expected) => {
  expect(truncateWords(text, 2)).toBe(expected);
});

test('truncated text is within the limit', () => {
  const unit = fc.constantFrom(...'a1会の。- \n');
  fc.assert(
    fc.property(fc.string({ unit }), fc.nat(5), (text, limit) => {
      expect(countWords(truncateWords(text, limit))).toBeLessThanOrEqual(limit);
    }),
  );
});
