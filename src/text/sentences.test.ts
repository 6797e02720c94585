import fc from 'fast-check';
import { isCompleteSentence, joinSentences, splitSentences } from './sentences';

test.each([
  [['It works.', 'Does it?', 'Almost']],
  [['Dr. Osei met J. Smith.', 'They run 20.04.']],
  [['Wir treffen uns am 3. Mai.', 'Gut.']],
  [['She said "Go."', 'We left.']],
  [['明天开会。', '好！']],
])('splits the joined sentences %j', sentences => {
  expect(splitSentences(joinSentences(sentences))).toEqual(sentences);
});

test('splits at a line break', () => {
  expect(splitSentences('One\n\nTwo')).toEqual(['One', 'Two']);
});

test('splitting loses only whitespace', () => {
  const unit = fc.constantFrom(...'ab.?"。 \n', 'Dr');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, ''),
      );
    }),
  );
});

test.each([
  ['Done.', true],
  ['"Done?" ', true],
  ['好。', true],
  ['Done. And', false],
])('isCompleteSentence(%j) is %s', (text, expected) => {
  expect(isCompleteSentence(text)).toBe(expected);
});
