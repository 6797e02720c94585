import { buildCorrectionEdits, detectNameCorrection } from './name-correction';

test.each([
  [
    "Read kwami o say's report.",
    "Read Kwame Osei's report.",
    'kwami o say',
    'Kwame Osei',
  ],
  ['Shivon called.', 'Siobhán called.', 'Shivon', 'Siobhán'],
  ['Ask Marc today.', 'Ask Mark today.', 'Marc', 'Mark'],
  ['Ask Emile.', 'Ask Émile.', 'Emile', 'Émile'],
  ['It is on github.', 'It is on GitHub.', 'github', 'GitHub'],
  ['Use see plus plus.', 'Use C++.', 'see plus plus', 'C++'],
  ['请章维发言', '请张伟发言', '章维', '张伟'],
])(
  '"%s" edited to "%s" is a name correction',
  (before, after, heardText, term) => {
    expect(detectNameCorrection(before, after)).toEqual({ heardText, term });
  },
);

test.each([
  ['no change', 'Ask Kwame.', 'Ask Kwame.'],
  ['punctuation', 'Ask Kwame.', 'Ask Kwame!'],
  ['an insertion', 'Ask today.', 'Ask Kwame today.'],
  ['a deletion', 'Ask Kwame today.', 'Ask today.'],
  ['a common word', 'Their it is.', 'There it is.'],
  ['a weekday', 'Due on Monday.', 'Due on Friday.'],
  ['a number', 'It costs 150.', 'It costs 250.'],
  ['a capital on a common word', 'Ask will now.', 'Ask Will now.'],
  ['a replaced function word', 'Ask and now.', 'Ask Anne now.'],
  ['a rewrite', 'We should all go home now.', 'Kwame left early.'],
])('%s is not a name correction', (_description, before, after) => {
  expect(detectNameCorrection(before, after)).toBeNull();
});

test('a German noun is not a name', () => {
  expect(
    detectNameCorrection('Der Fisch ist frei.', 'Der Tisch ist frei.', 'de'),
  ).toBeNull();
});

test('edits cover only the segments that hold the misheard name', () => {
  const segments = [
    'Ask Marc.',
    'Please mark the date.',
    "It is Mark's turn.",
  ].map((text, index) => ({ index, text, language: 'en' }));
  expect(
    buildCorrectionEdits(segments, { heardText: 'Mark', term: 'Marc' }),
  ).toEqual([{ index: 2, text: "It is Marc's turn." }]);
});
