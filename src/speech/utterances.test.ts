import fc from 'fast-check';
import { MAX_UTTERANCE_LENGTH, splitUtterances } from './utterances';

const longText = fc
  .array(
    fc.tuple(
      fc.constantFrom('word ', 'a', '𠮷', '预算，', 'Done. '),
      fc.nat(1200),
    ),
    { maxLength: 4 },
  )
  .map(runs => runs.map(([text, count]) => text.repeat(count)).join(''));

function listLetters(text) {
  return text.match(/\p{L}/gu) ?? [];
}

test('Markdown markers are not spoken', () => {
  expect(
    splitUtterances('## Plan\n- [x] Call **Kwame**\n• Pay -5\n---'),
  ).toEqual(['Plan', 'Call Kwame', 'Pay -5']);
});

test('no utterance exceeds the length limit', () => {
  fc.assert(
    fc.property(longText, text => {
      expect(
        splitUtterances(text).filter(
          utterance => utterance.length > MAX_UTTERANCE_LENGTH,
        ),
      ).toEqual([]);
    }),
  );
});

test('every letter is spoken whole and in order', () => {
  fc.assert(
    fc.property(longText, text => {
      expect(splitUtterances(text).flatMap(listLetters).join('')).toBe(
        listLetters(text).join(''),
      );
    }),
  );
});
