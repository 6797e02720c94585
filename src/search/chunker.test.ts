import fc from 'fast-check';
import { countWords } from '../text/word-count';
import { buildChunks, MAX_CHUNK_WORD_COUNT } from './chunker';

const transcripts = fc.array(
  fc
    .tuple(
      fc.constantFrom('word ', 'One two. ', '预算。', '会', 'a会。', '预 - '),
      fc.nat(400),
    )
    .map(([unit, count]) => unit.repeat(count)),
  { maxLength: 3 },
);

function chunkTexts(texts) {
  return buildChunks(
    texts.map((text, index) => ({ index, text, language: 'en' })),
  );
}

test('no chunk exceeds the word limit', () => {
  fc.assert(
    fc.property(transcripts, texts => {
      const wordCounts = chunkTexts(texts).map(chunk => countWords(chunk.text));
      expect(Math.max(...wordCounts)).toBeLessThanOrEqual(MAX_CHUNK_WORD_COUNT);
    }),
  );
});

test('chunks hold the whole text once and in order', () => {
  fc.assert(
    fc.property(transcripts, texts => {
      const chunkedText = chunkTexts(texts)
        .map(chunk => chunk.text)
        .join('');
      expect(chunkedText.replace(/ /g, '')).toBe(
        texts.join('').replace(/ /g, ''),
      );
    }),
  );
});

test('a change of language starts a chunk', () => {
  const chunks = buildChunks([
    { index: 0, text: 'Hello.', language: 'en' },
    { index: 1, text: 'Welcome.', language: 'en' },
    { index: 2, text: 'Hallo.', language: 'de' },
  ]);
  expect(chunks.map(chunk => chunk.text)).toEqual([
    'Hello. Welcome.',
    'Hallo.',
  ]);
});
