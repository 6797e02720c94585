import { removeDisfluencies } from './disfluencies';

test.each([
  [
    'en',
    'Um, so I I think the the plan works, uh.',
    'So I think the plan works.',
  ],
  ['en', 'Hmm. Yes.', 'Yes.'],
  ['en', 'We ship the rest, uh, before noon.', 'We ship the rest before noon.'],
  ['de', 'Ähm, wir kommen äh um drei.', 'Wir kommen um drei.'],
])('cleans %s %j', (language, text, expected) => {
  expect(removeDisfluencies(text, language)).toBe(expected);
});

test.each([
  ['en', 'She had had a 5 mm umbrella in the theatre.'],
  ['pt', 'Comprei um carro.'],
  ['fr', 'Nous nous voyons demain.'],
])('leaves %s %j unchanged', (language, text) => {
  expect(removeDisfluencies(text, language)).toBe(text);
});
