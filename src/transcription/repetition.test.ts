import fc from 'fast-check';
import { hasLoop, removeLoops } from './repetition';

function buildSegments(texts) {
  return texts.map(text => ({ text }));
}

test.each([
  ['a sentence said twice', ['Call me back.', 'Call me back.']],
  ['an emphatic word', ['No, no, no, no, no, not that one.']],
  ['a phone number', ['It is 0 0 0 0 5 5 5 5.']],
])('%s is not a loop', (_, texts) => {
  expect(hasLoop(buildSegments(texts))).toBe(false);
});

test.each([
  [
    'across segments',
    ['Hello.', ...Array(10).fill('Thank you all.'), 'Goodbye.'],
    ['Hello.', 'Thank you all.', 'Goodbye.'],
  ],
  [
    'within a segment',
    [`We met ${'and then '.repeat(12)}left.`],
    ['We met and then left.'],
  ],
  ['without spaces', ['好的'.repeat(20)], ['好的']],
])('a loop %s keeps one occurrence', (_, texts, expectedTexts) => {
  expect(removeLoops(buildSegments(texts))).toEqual(
    buildSegments(expectedTexts),
  );
});

test('no loop remains after removal', () => {
  const line = fc
    .tuple(fc.constantFrom('yes ', 'go on ', '好', '. '), fc.nat(20))
    .map(([phrase, count]) => phrase.repeat(count));

  fc.assert(
    fc.property(fc.array(line, { maxLength: 6 }), texts => {
      expect(hasLoop(removeLoops(buildSegments(texts)))).toBe(false);
    }),
  );
});
