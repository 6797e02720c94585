import fc from 'fast-check';
import { extractTerms, foldText, tokenizeText } from './normalizer';

test.each([
  ['Café ZOË', 'cafe zoe'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ＡＢＣ１', 'abc1'],
  ['مُحَمَّد', 'محمد'],
  ['がき', 'がき'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ["Don't POL-358", ['don', 't', 'pol', '358']],
  ['用iPhone开会', ['用', 'iphone', '开', '会']],
  ['किताब पढ़ो', ['किताब', 'पढो']],
  ['"*" 🎉', []],
])('splits %s', (text, expected) => {
  expect(extractTerms(text)).toEqual(expected);
});

test('a token is the folded text between its offsets', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      for (const { term, start, end } of tokenizeText(text)) {
        expect(foldText(text.slice(start, end))).toBe(term);
      }
    }),
  );
});

test('extractTerms agrees with tokenizeText on ASCII', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      const expected = tokenizeText(text).map(token => token.term);
      expect(extractTerms(text)).toEqual(expected);
    }),
  );
});
