import fc from 'fast-check';
import { extractFacts, Vocabulary } from './vocabulary';

test.each([
  ['en', 'It costs twenty-five euros.', [25]],
  [
    'en',
    'We sold two hundred and fifty thousand, then 50 million.',
    [250_000, 50_000_000],
  ],
  ['en', 'It costs twelve fifty, or 12.50.', [12, 50]],
  ['en', 'We meet at 3:00 PM on May 4th.', ['may', 3, 4]],
  ['en', 'That one takes a second.', []],
  [
    'en',
    'Kwame Osei will call NASA. Additionally, I will write.',
    ['kwame', 'osei', 'nasa'],
  ],
  ['en', 'Participants agreed. Email Anna: Tomorrow works.', ['anna']],
  [
    'de',
    'Wir schicken den neuen Bericht am Freitag an Jürgen, um drei.',
    ['freitag', 'jurgen', 3],
  ],
  ['zh', '十分重要的预算是300元', [300]],
])('extracts the facts of %s %j', (language, text, expected) => {
  expect(extractFacts(text, language)).toEqual(expected);
});

test('reads any integer with thousands separators', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom('en', 'de', 'fr'),
      (value, language) => {
        expect(extractFacts(value.toLocaleString(language), language)).toEqual([
          value,
        ]);
      },
    ),
  );
});

test.each([
  ['en', 'on the third of May', 'It is on May 3.', true],
  ['en', 'we asked Anna', 'We asked Anne.', false],
  ['ru', 'мы позвонили Анне', 'Ответит Анна.', true],
  ['zh', '下午三点开会', '下午3点开会', true],
])(
  'in %s, whether %j has the facts of %j is %s',
  (language, source, text, expected) => {
    expect(new Vocabulary(source, language).hasAllFacts(text)).toBe(expected);
  },
);
