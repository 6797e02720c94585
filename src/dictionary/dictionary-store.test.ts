import { createTestNotebook } from '../../test/support/test-notebook';
import { DictionaryStore, insertTerms } from './dictionary-store';
import { MAX_TERM_COUNT } from './term-input';

let database;
let dictionary;

beforeEach(async () => {
  ({ database } = await createTestNotebook());
  dictionary = new DictionaryStore(database);
});

async function addAndListTerms(terms) {
  for (const term of terms) {
    await dictionary.addTerm({ term });
  }
  return (await dictionary.listTerms()).map(entry => entry.term);
}

test('a term is trimmed and a blank hint becomes null', async () => {
  await dictionary.addTerm({ term: ' Kwame \n Osei ', soundsLike: ' ' });
  expect(await dictionary.listTerms()).toMatchObject([
    { term: 'Kwame Osei', soundsLike: null },
  ]);
});

test('terms are sorted without regard to case or accents', async () => {
  expect(await addAndListTerms(['Zoë', 'Émile', 'ada'])).toEqual([
    'ada',
    'Émile',
    'Zoë',
  ]);
});

test('symbols are stored as plain text', async () => {
  const terms = ['$&', "'); --", 'a.b', 'C++'];
  expect(await addAndListTerms(terms)).toEqual(terms);
});

test('the length limit counts characters, not UTF-16 units', async () => {
  expect(await addAndListTerms(['𠮷'.repeat(60)])).toHaveLength(1);
});

test.each([
  ['termEmpty', 'term', { term: ' ' }],
  ['termTooLong', 'term', { term: 'a'.repeat(61) }],
  [
    'soundsLikeTooLong',
    'soundsLike',
    { term: 'a', soundsLike: 'a'.repeat(121) },
  ],
])('%s is reported on the field %s', async (reason, field, input) => {
  await expect(dictionary.addTerm(input)).rejects.toMatchObject({
    field,
    textKey: `dictionary.error.${reason}`,
  });
});

test.each(['émile', 'E\u0301MILE'])('%s duplicates Émile', async term => {
  await dictionary.addTerm({ term: 'Émile' });
  await expect(dictionary.addTerm({ term })).rejects.toMatchObject({
    field: 'term',
    textKey: 'dictionary.error.duplicate',
  });
});

test('a full dictionary refuses another term', async () => {
  await insertTerms(
    database,
    Array.from({ length: MAX_TERM_COUNT }, (_, index) => ({
      id: `${index}`,
      term: `${index}`,
      soundsLike: null,
      createdAt: '',
    })),
  );
  await expect(dictionary.addTerm({ term: 'Kwame' })).rejects.toMatchObject({
    textKey: 'dictionary.error.full',
  });
});

test('an update may change only the case of a term', async () => {
  const entry = await dictionary.addTerm({ term: 'github' });
  await dictionary.updateTerm(entry.id, { term: 'GitHub' });
  expect(await dictionary.listTerms()).toEqual([{ ...entry, term: 'GitHub' }]);
});

test('an update may not duplicate another term', async () => {
  await dictionary.addTerm({ term: 'Kwame' });
  const { id } = await dictionary.addTerm({ term: 'Osei' });
  await expect(
    dictionary.updateTerm(id, { term: 'kwame' }),
  ).rejects.toMatchObject({ textKey: 'dictionary.error.duplicate' });
});

test('a deleted term cannot be updated', async () => {
  const { id } = await dictionary.addTerm({ term: 'Kwame' });
  await dictionary.deleteTerm(id);
  await expect(
    dictionary.updateTerm(id, { term: 'Osei' }),
  ).rejects.toMatchObject({ textKey: 'dictionary.error.termMissing' });
});
