import fc from 'fast-check';
import { buildPromptHint, MAX_PROMPT_TOKEN_COUNT } from './prompt-hint';

async function countCharacters(texts) {
  return texts.map(text => text.length);
}

function buildTerms(names) {
  return names.map((term, index) => ({
    term,
    createdAt: new Date(index).toISOString(),
  }));
}

test('an empty dictionary gives no hint', async () => {
  expect(await buildPromptHint([], countCharacters)).toBe('');
});

test('terms are listed with the newest last', async () => {
  const terms = buildTerms(['Kwame Osei', 'C++']).reverse();
  expect(await buildPromptHint(terms, countCharacters)).toBe(
    'Kwame Osei, C++.',
  );
});

test('the oldest terms are omitted from a full prompt', async () => {
  const names = Array.from({ length: 2000 }, (_, index) => `Name${index}`);
  expect(await buildPromptHint(buildTerms(names), countCharacters)).toBe(
    `${names.slice(-22).join(', ')}.`,
  );
});

test('the hint never exceeds the token budget', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ minLength: 1, maxLength: 60 }), { size: 'medium' }),
      async names => {
        const hint = await buildPromptHint(buildTerms(names), countCharacters);
        expect(` ${hint}`.length).toBeLessThanOrEqual(MAX_PROMPT_TOKEN_COUNT);
      },
    ),
  ));
