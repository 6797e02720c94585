import fc from 'fast-check';
import { countWords } from '../text/word-count';
import {
  parseGeneratedTitle,
  parseItems,
  removeIncompleteSentence,
  removeLoop,
} from './response-parser';

const noiseArbitrary = fc.string({
  unit: fc.constantFrom(
    'word',
    '预算',
    ' ',
    '\n',
    '- ',
    '|',
    '"',
    '**',
    ':',
    '.',
    '7',
    '\0',
  ),
  maxLength: 80,
  size: 'max',
});

describe('parseItems', () => {
  test('ignores the text around a list', () => {
    const text =
      'Sure! Here are the points:\n- **Budget** is set\n2. Venue is booked\n\nAnything else?';
    expect(parseItems({ text, finishReason: 'stop' })).toMatchObject([
      { text: 'Budget is set' },
      { text: 'Venue is booked' },
    ]);
  });

  test('reads the owner and the date', () => {
    const text =
      '- Send it | Owner: Kwame | Due: Friday.\n- Book it | Owner: ? | Due: ?';
    expect(parseItems({ text, finishReason: 'stop' })).toEqual([
      { text: 'Send it', owner: 'Kwame', date: 'Friday' },
      { text: 'Book it', owner: null, date: null },
    ]);
  });

  test('drops an item that the token limit cut short', () => {
    expect(
      parseItems({ text: '- Send it\n- Book th', finishReason: 'length' }),
    ).toHaveLength(1);
  });

  test('ends a rambling item on its last whole sentence', () => {
    const text = `- Send it. ${'and so on '.repeat(30)}`;
    expect(parseItems({ text, finishReason: 'stop' })).toMatchObject([
      { text: 'Send it.' },
    ]);
  });

  test('returns only trimmed single lines', () => {
    fc.assert(
      fc.property(noiseArbitrary, text => {
        for (const item of parseItems({
          text: `- ${text}`,
          finishReason: 'stop',
        })) {
          expect(item.text).toMatch(/^[^\p{Cc}|]+$/u);
          expect(item.text).toBe(item.text.trim());
        }
      }),
    );
  });
});

describe('parseGeneratedTitle', () => {
  test.each([
    '"Budget review"',
    '**Title:** Budget review.',
    'Here is a good title:\n\n# Budget review\nIt names the topic.',
  ])('extracts the title from %j', text => {
    expect(parseGeneratedTitle(text)).toBe('Budget review');
  });

  test('never exceeds 8 words', () => {
    fc.assert(
      fc.property(noiseArbitrary, text => {
        expect(countWords(parseGeneratedTitle(text))).toBeLessThanOrEqual(8);
      }),
    );
  });
});

test('removeLoop keeps one pass of a cycle', () => {
  expect(removeLoop(`Risks:\n${'- Late parts\n- High cost\n'.repeat(5)}`)).toBe(
    'Risks:\n- Late parts\n- High cost',
  );
});

test('removeIncompleteSentence keeps the earlier lines', () => {
  expect(removeIncompleteSentence('It is late.\n\nWe wait. And th')).toBe(
    'It is late.\n\nWe wait.',
  );
});
